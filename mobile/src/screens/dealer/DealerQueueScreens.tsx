import {
    MAX_ORDER_QUEUE_COUNT,
    ORDER_QUEUE_LABELS,
    orderRoutes,
    searchTextSchema,
    spacing,
    type OrderQueue,
    type OrderSummary,
    type PaymentRecordAction
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DealerOrderCard } from '../../components/dealer/DealerOrderCard';
import { PaymentQueueCard } from '../../components/dealer/PaymentQueueCard';
import { PaymentRecordSheet } from '../../components/dealer/PaymentRecordSheet';
import { DealerHeader } from '../../components/layout/DealerHeader';
import { ChipTabs, EmptyState, ListSkeleton, PagedList, Screen, SearchField, type IconName } from '../../components/ui';
import { useDealerOrderCounts } from '../../hooks/orders/useDealerOrderCounts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { usePagedQuery } from '../../hooks/usePagedQuery';

type DealerQueue = Exclude<OrderQueue, 'overdue'>;

const ORDER_QUEUES = ['needsAction', 'shipping', 'delivered', 'awaitingPayment', 'cancelled'] as const;
const PAYMENT_QUEUES = ['proofsToReview', 'codToCollect', 'refundsOwed'] as const;
const UNCOUNTED_QUEUES: DealerQueue[] = ['delivered', 'cancelled'];

function useQueueTabs<Queue extends DealerQueue>(
    queues: readonly Queue[]
): { value: Queue; label: string; count?: number }[] {
    const language = useLanguage();
    const counts = useDealerOrderCounts();
    return queues.map((value) => {
        const label = ORDER_QUEUE_LABELS[value][language];
        const count = counts && !UNCOUNTED_QUEUES.includes(value) ? counts[value] : 0;
        return count < MAX_ORDER_QUEUE_COUNT
            ? { value, label, count }
            : { value, label: `${label} · ${MAX_ORDER_QUEUE_COUNT - 1}+` };
    });
}

interface QueueScreenProps<Queue> {
    queues: readonly [Queue, ...Queue[]];
    searchPlaceholder: string;
    emptyIcon: IconName;
    renderOrder: (order: OrderSummary, queue: Queue) => ReactNode;
}

/** A search covers every order of the store, because staff rarely know which queue an order is in. */
function QueueScreen<Queue extends DealerQueue>({
    queues,
    searchPlaceholder,
    emptyIcon,
    renderOrder
}: QueueScreenProps<Queue>): ReactNode {
    const { t } = useTranslation('dealer');
    const tabs = useQueueTabs(queues);
    const [queue, setQueue] = useState(queues[0]);
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim());
    const isSearching = q !== '';
    const orders = usePagedQuery(
        orderRoutes.listDealerOrders,
        { query: isSearching ? { q } : { queue } },
        { persist: !isSearching }
    );

    const header = (
        <DealerHeader>
            <SearchField
                variant="surface"
                value={searchText}
                onChangeText={setSearchText}
                placeholder={searchPlaceholder}
                maxLength={searchTextSchema.maxLength ?? undefined}
            />
        </DealerHeader>
    );
    const emptyState = isSearching ? (
        <EmptyState
            icon="search-outline"
            title={t('search.noMatchTitle')}
            message={t('search.noMatchMessage')}
            action={{ label: t('search.clear'), onPress: () => setSearchText('') }}
        />
    ) : (
        <EmptyQueue queue={queue} icon={emptyIcon} />
    );
    return (
        <Screen header={header} isScrollable={false}>
            {!isSearching && (
                <View style={styles.tabs}>
                    <ChipTabs tabs={tabs} value={queue} onChange={setQueue} />
                </View>
            )}
            <PagedList
                key={`${queue}/${q}`}
                query={orders}
                getKey={(order) => order.id}
                renderItem={(order) => (isSearching ? <DealerOrderCard order={order} /> : renderOrder(order, queue))}
                skeleton={<ListSkeleton shape="card" count={4} padding="none" />}
                empty={emptyState}
            />
        </Screen>
    );
}

function EmptyQueue({ queue, icon }: { queue: DealerQueue; icon: IconName }): ReactNode {
    const { t } = useTranslation('dealer');
    return <EmptyState icon={icon} title={t(`empty.${queue}.title`)} message={t(`empty.${queue}.message`)} />;
}

export function DealerOrdersScreen(): ReactNode {
    const { t } = useTranslation('dealer');
    return (
        <QueueScreen
            queues={ORDER_QUEUES}
            searchPlaceholder={t('search.orders')}
            emptyIcon="receipt-outline"
            renderOrder={(order) => <DealerOrderCard order={order} />}
        />
    );
}

export function DealerPaymentsScreen(): ReactNode {
    const { t } = useTranslation('dealer');
    // The sheet is outside the list, so that a recycled row cannot unmount it.
    const [payment, setPayment] = useState<{ order: OrderSummary; action: PaymentRecordAction }>();
    return (
        <>
            <QueueScreen
                queues={PAYMENT_QUEUES}
                searchPlaceholder={t('search.payments')}
                emptyIcon="wallet-outline"
                renderOrder={(order, queue) => (
                    <PaymentQueueCard
                        order={order}
                        queue={queue}
                        onRecord={(action) => setPayment({ order, action })}
                    />
                )}
            />
            {payment && <PaymentRecordSheet {...payment} onClose={() => setPayment(undefined)} />}
        </>
    );
}

const styles = StyleSheet.create({
    tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, marginBottom: -spacing.xs, zIndex: 1 }
});
