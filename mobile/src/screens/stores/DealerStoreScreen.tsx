import { formatMoney, formatNumber, storeRoutes, type SalesSummary } from '@kho-zin/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DealerHeader } from '../../components/layout/DealerHeader';
import { DealerStoreMenu } from '../../components/stores/DealerStoreMenu';
import { SalesChartCard } from '../../components/stores/SalesChartCard';
import { SalesFigures } from '../../components/stores/SalesFigures';
import { SetupChecklist } from '../../components/stores/SetupChecklist';
import { SuspensionNotice } from '../../components/stores/SuspensionNotice';
import { MenuCard, MenuRow, QueryView, Screen } from '../../components/ui';
import { useOwnStore } from '../../hooks/stores/useOwnStore';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';

function SalesOverview({ sales: { days, placedToday } }: { sales: SalesSummary }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const count = placedToday.orderCount;
    return (
        <>
            <SalesChartCard days={days} />
            {count > 0 && (
                <MenuCard>
                    <MenuRow
                        icon="receipt-outline"
                        tone="violet"
                        title={t('sales.placedToday', { count, quantity: formatNumber(count) })}
                        subtitle={t('sales.placedAmount', { amount: formatMoney(placedToday.amount) })}
                        onPress={() => navigation.navigate('DealerOrders')}
                    />
                </MenuCard>
            )}
        </>
    );
}

export function DealerStoreScreen(): ReactNode {
    const isOwner = useCurrentUser()?.store?.role === 'owner';
    const ownStore = useOwnStore();
    const sales = useApiQuery(storeRoutes.getDealerSales, {});
    const { refetch: refetchStore } = ownStore;
    const { refetch: refetchSales } = sales;
    const refetchAll = useCallback(
        () => Promise.all([refetchStore({ cancelRefetch: false }), refetchSales({ cancelRefetch: false })]),
        [refetchStore, refetchSales]
    );
    // The tab stays mounted, while the day, the listing count and the rating change without an event.
    useFocusEffect(useCallback(() => void refetchAll(), [refetchAll]));

    const header = (
        <DealerHeader>
            <SalesFigures sales={sales.data} />
        </DealerHeader>
    );
    return (
        <Screen header={header} onRefresh={refetchAll}>
            <QueryView query={ownStore}>
                {({ store }) =>
                    store && (
                        <>
                            <SuspensionNotice store={store} />
                            {isOwner && <SetupChecklist store={store} />}
                            <QueryView query={sales}>{(summary) => <SalesOverview sales={summary} />}</QueryView>
                            <DealerStoreMenu store={store} sales={sales.data} />
                        </>
                    )
                }
            </QueryView>
        </Screen>
    );
}
