import { formatInVietnamTime, formatMoney, formatNumber, type DailySales } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, FilterChip, Row, Stack, Text } from '../ui';

const WEEK_DAY_COUNT = 7;

export function SalesChartCard({ days }: { days: DailySales[] }): ReactNode {
    const { t } = useTranslation('stores');
    const [dayCount, setDayCount] = useState(days.length);
    const shownDays = days.slice(-dayCount);
    const amount = shownDays.reduce((sum, day) => sum + day.amount, 0);
    const orderCount = shownDays.reduce((sum, day) => sum + day.orderCount, 0);
    // Seven full dates do not fit under the bars on a narrow phone.
    const labelPattern = dayCount === WEEK_DAY_COUNT ? 'dd' : 'dd/MM';
    return (
        <Card gap="sm">
            <Row wrap justify="space-between">
                <Text role="heading" variant="heading">
                    {t('sales.title')}
                </Text>
                <Row role="radiogroup" aria-label={t('sales.period')}>
                    {[WEEK_DAY_COUNT, days.length].map((count) => (
                        <FilterChip
                            key={count}
                            role="radio"
                            label={t('sales.days', { count })}
                            isSelected={count === dayCount}
                            onPress={() => setDayCount(count)}
                        />
                    ))}
                </Row>
            </Row>
            <Stack>
                <Text variant="headline" color="brand">
                    {formatMoney(amount)}
                </Text>
                <Text variant="caption" color="muted">
                    {orderCount > 0
                        ? t('sales.basis', { count: orderCount, quantity: formatNumber(orderCount) })
                        : t('sales.empty')}
                </Text>
            </Stack>
            {orderCount > 0 && (
                <BarChart
                    height={88}
                    bars={shownDays.map((day) => ({
                        label: formatInVietnamTime(day.date, labelPattern),
                        value: day.amount
                    }))}
                    formatValue={formatMoney}
                />
            )}
        </Card>
    );
}
