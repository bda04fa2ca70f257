import { formatMoney, formatNumber, getVietnamDate, storeRoutes, type PlatformOverview } from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCartOutline, IoPeopleOutline, IoSparklesOutline, IoTrendingUpOutline } from 'react-icons/io5';
import { FigureCard } from '../../components';
import { useApiQuery, useDataChanged } from '../../hooks';

export function OverviewFigures({ overview }: { overview: PlatformOverview }): ReactElement {
    const { data: sales } = useApiQuery(storeRoutes.getAdminSales, { query: { days: 1 } });
    useDataChanged('queues', [storeRoutes.getAdminSales]);
    return (
        <SimpleGrid cols={{ base: 2, lg: 4 }}>
            <FigureCard
                label="Đặt hôm nay"
                icon={IoCartOutline}
                value={sales && formatMoney(sales.placedToday.amount)}
                hint={sales && `${formatNumber(sales.placedToday.orderCount)} đơn mới`}
                to={`/orders?from=${getVietnamDate(new Date())}`}
            />
            <FigureCard
                label="Doanh số tháng"
                icon={IoTrendingUpOutline}
                tone="green"
                value={sales && formatMoney(sales.month.amount)}
                hint={sales && `${formatNumber(sales.month.orderCount)} đơn đã giao`}
                to="/orders?status=delivered"
            />
            <FigureCard
                label="Điểm lưu hành"
                icon={IoSparklesOutline}
                tone="gold"
                value={overview.pointsOutstanding}
                hint="Kho Zin trả khi khách dùng điểm"
                to="/users?sort=pointsBalance"
            />
            <FigureCard
                label="Người dùng"
                icon={IoPeopleOutline}
                tone="blue"
                value={overview.userCount}
                hint={`${formatNumber(overview.pendingDeletionCount)} tài khoản chờ xóa`}
                to="/users"
            />
        </SimpleGrid>
    );
}
