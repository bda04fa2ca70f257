import { formatMoney, formatNumber, storeRoutes, type ManagedStore } from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCubeOutline, IoReceiptOutline, IoStarOutline, IoTrendingUpOutline } from 'react-icons/io5';
import { FigureCard } from '../../components';
import { useApiQuery } from '../../hooks';

export function StoreFigures({
    store: { id, productCount, rating, ratingCount }
}: {
    store: ManagedStore;
}): ReactElement {
    const { data: sales, isError } = useApiQuery(storeRoutes.getAdminSales, { query: { storeId: id, days: 1 } });
    const missingValue = isError ? '—' : undefined;
    return (
        <SimpleGrid cols={{ base: 2, lg: 4 }}>
            <FigureCard
                label="Doanh số tháng này"
                icon={IoTrendingUpOutline}
                value={sales ? formatMoney(sales.month.amount) : missingValue}
                hint={sales && `${formatNumber(sales.month.orderCount)} đơn đã giao`}
            />
            <FigureCard
                label="Đơn mới hôm nay"
                icon={IoReceiptOutline}
                tone="violet"
                value={sales?.placedToday.orderCount ?? missingValue}
                hint="Xem tất cả đơn hàng"
                to={`/orders?storeId=${id}`}
            />
            <FigureCard
                label="Mã hàng"
                icon={IoCubeOutline}
                tone="blue"
                value={productCount}
                hint="Xem sản phẩm và tồn kho"
                to={`/products?storeId=${id}`}
            />
            <FigureCard
                label="Đánh giá"
                icon={IoStarOutline}
                tone="gold"
                value={rating === null ? '—' : `${rating.toLocaleString('vi', { minimumFractionDigits: 1 })} / 5`}
                hint={`${formatNumber(ratingCount)} lượt đánh giá`}
            />
        </SimpleGrid>
    );
}
