import { formatInVietnamTime, formatMoney, formatNumber, storeRoutes, type DailySales } from '@kho-zin/contract';
import { AreaChart, BarChart } from '@mantine/charts';
import { SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoBarChartOutline } from 'react-icons/io5';
import { EmptyState, QueryView, SectionCard } from '../../components';
import { useApiQuery } from '../../hooks';

const PERIOD_OPTIONS = ['7', '30', '90'].map((days) => ({ value: days, label: `${days} ngày` }));
const CHART_PROPS = { h: 220, dataKey: 'day', tickLine: 'none', xAxisProps: { minTickGap: 24 } } as const;
const compactNumberFormat = new Intl.NumberFormat('vi-VN', { notation: 'compact' });

function DailyCharts({ dailySales }: { dailySales: DailySales[] }): ReactElement {
    const data = dailySales.map((sales) => ({ ...sales, day: formatInVietnamTime(sales.date, 'dd/MM') }));
    const totalAmount = data.reduce((total, day) => total + day.amount, 0);
    const totalOrderCount = data.reduce((total, day) => total + day.orderCount, 0);
    if (totalOrderCount === 0) {
        return (
            <EmptyState
                icon={IoBarChartOutline}
                title="Chưa có đơn đã giao"
                description="Biểu đồ sẽ hiện khi có đơn giao xong trong khoảng thời gian này."
            />
        );
    }
    return (
        <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="xl">
            <Stack gap="sm">
                <Text fw={700}>Doanh số · {formatMoney(totalAmount)}</Text>
                <AreaChart
                    {...CHART_PROPS}
                    data={data}
                    series={[{ name: 'amount', label: 'Doanh số', color: 'brand.6' }]}
                    withDots={false}
                    valueFormatter={formatMoney}
                    yAxisProps={{ tickFormatter: compactNumberFormat.format, width: 52 }}
                />
            </Stack>
            <Stack gap="sm">
                <Text fw={700}>Đơn đã giao · {formatNumber(totalOrderCount)}</Text>
                <BarChart
                    {...CHART_PROPS}
                    data={data}
                    series={[{ name: 'orderCount', label: 'Đơn đã giao', color: 'var(--kz-gold-hue)' }]}
                    barProps={{ radius: 3 }}
                    valueFormatter={formatNumber}
                    yAxisProps={{ allowDecimals: false, width: 44 }}
                />
            </Stack>
        </SimpleGrid>
    );
}

export function SalesCharts(): ReactElement {
    const [days, setDays] = useState('30');
    const salesQuery = useApiQuery(
        storeRoutes.getAdminSales,
        { query: { days: Number(days) } },
        { keepsPreviousData: true }
    );
    return (
        <SectionCard
            title="Doanh số và đơn hàng"
            description="Tiền hàng của các đơn đã giao, tính theo ngày giao."
            actions={
                <SegmentedControl aria-label="Khoảng thời gian" data={PERIOD_OPTIONS} value={days} onChange={setDays} />
            }
        >
            <QueryView query={salesQuery}>{(sales) => <DailyCharts dailySales={sales.days} />}</QueryView>
        </SectionCard>
    );
}
