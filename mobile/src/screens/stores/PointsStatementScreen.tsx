import {
    formatDate,
    formatMoney,
    formatMonth,
    formatSignedNumber,
    getVietnamMonth,
    shiftMonth,
    storeRoutes,
    type PointsStatementEntry,
    type SalesTotals
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Card,
    EmptyState,
    GradientCard,
    IconButton,
    IconCircle,
    PagedList,
    Row,
    Screen,
    ScreenHeader,
    Stack,
    Text
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';

interface StatementSummaryProps {
    month: string;
    totals: SalesTotals | undefined;
    onChangeMonth: (month: string) => void;
}

function StatementSummary({ month, totals, onChangeMonth }: StatementSummaryProps): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <GradientCard tone="navy">
            <Row>
                <IconButton
                    icon="chevron-back"
                    variant="onBrand"
                    label={t('statement.previousMonth')}
                    onPress={() => onChangeMonth(shiftMonth(month, -1))}
                />
                <Text flex role="heading" variant="heading" color="onBrand" align="center">
                    {t('statement.month', { month: formatMonth(month) })}
                </Text>
                <IconButton
                    icon="chevron-forward"
                    variant="onBrand"
                    label={t('statement.nextMonth')}
                    isDisabled={month >= getVietnamMonth(Date.now())}
                    onPress={() => onChangeMonth(shiftMonth(month, 1))}
                />
            </Row>
            <Stack align="center">
                <Text variant="small" color="onBrandMuted">
                    {t('statement.owed')}
                </Text>
                <Text variant="display" color="goldOnBrand">
                    {totals ? formatMoney(totals.points) : '—'}
                </Text>
            </Stack>
            <Text variant="caption" color="onBrandMuted" align="center">
                {t('statement.explanation')}
            </Text>
        </GradientCard>
    );
}

function StatementRow({ entry }: { entry: PointsStatementEntry }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    return (
        <Card padding="md" onPress={() => navigation.navigate('DealerOrder', { orderId: entry.orderId })}>
            <Row gap="md">
                <IconCircle icon="receipt-outline" tone="gold" />
                <Stack flex>
                    <Text variant="subheading">{entry.orderCode}</Text>
                    <Text variant="caption" color="muted">
                        {t('statement.entry', {
                            date: formatDate(entry.deliveredAt),
                            amount: formatMoney(entry.subtotal)
                        })}
                    </Text>
                </Stack>
                <Text variant="subheading" color="success">
                    {formatSignedNumber(entry.pointsUsed)}
                </Text>
            </Row>
        </Card>
    );
}

export function PointsStatementScreen(): ReactNode {
    const { t } = useTranslation('stores');
    const [month, setMonth] = useState(() => getVietnamMonth(Date.now()));
    const statement = usePagedQuery(storeRoutes.getDealerPointsStatement, { query: { month } });
    return (
        <Screen header={<ScreenHeader title={t('statement.title')} />} isScrollable={false}>
            <PagedList
                query={statement}
                gap="sm"
                getKey={(entry) => entry.orderId}
                renderItem={(entry) => <StatementRow entry={entry} />}
                header={
                    <StatementSummary
                        month={month}
                        totals={statement.data?.pages[0]?.totals}
                        onChangeMonth={setMonth}
                    />
                }
                empty={
                    <EmptyState
                        icon="wallet-outline"
                        tone="gold"
                        title={t('statement.emptyTitle')}
                        message={t('statement.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
