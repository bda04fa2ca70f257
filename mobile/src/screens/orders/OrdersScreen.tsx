import { ORDER_STATUS_LABELS, ORDER_STATUSES, orderRoutes, type OrderStatus } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { SignInPrompt } from '../../components/layout/SignInPrompt';
import { OrderSummaryCard } from '../../components/orders';
import { ChipTabs, EmptyState, ListSkeleton, PagedList, Screen, SearchField, TabHeader } from '../../components/ui';
import { useUnpaidOrderCount } from '../../hooks/orders/useUnpaidOrderCount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { usePagedQuery } from '../../hooks/usePagedQuery';

type StatusFilter = OrderStatus | 'all';

interface OrderListProps {
    status: OrderStatus | undefined;
    q: string | undefined;
    onClearFilters: () => void;
}

function OrderList({ status, q, onClearFilters }: OrderListProps): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    const query = usePagedQuery(orderRoutes.listOrders, { query: { status, q } }, { persist: q === undefined });
    const emptyState =
        status || q ? (
            <EmptyState
                icon="search-outline"
                title={t('list.noMatchTitle')}
                message={t('list.noMatchMessage')}
                action={{ label: t('list.showAll'), onPress: onClearFilters }}
            />
        ) : (
            <EmptyState
                icon="receipt-outline"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{ label: t('cart.search'), icon: 'search', onPress: () => navigation.navigate('Search') }}
            />
        );
    return (
        <PagedList
            query={query}
            getKey={(order) => order.id}
            renderItem={(order) => <OrderSummaryCard order={order} />}
            skeleton={<ListSkeleton shape="card" count={4} padding="none" />}
            empty={emptyState}
        />
    );
}

function BuyerOrders(): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const unpaidCount = useUnpaidOrderCount();
    const [filter, setFilter] = useState<StatusFilter>('all');
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim()) || undefined;
    const statusTabs = ORDER_STATUSES.map((status) => ({
        value: status,
        label: ORDER_STATUS_LABELS[status][language],
        count: status === 'pending_payment' && unpaidCount > 0 ? unpaidCount : undefined
    }));

    function clearFilters(): void {
        setFilter('all');
        setSearchText('');
    }

    const header = (
        <TabHeader title={t('list.title')} right={<HeaderActions />}>
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('list.search')} />
            <ChipTabs<StatusFilter>
                tabs={[{ value: 'all', label: t('list.all') }, ...statusTabs]}
                value={filter}
                onChange={setFilter}
            />
        </TabHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <OrderList
                key={filter}
                status={filter === 'all' ? undefined : filter}
                q={q}
                onClearFilters={clearFilters}
            />
        </Screen>
    );
}

export function OrdersScreen(): ReactNode {
    const { t } = useTranslation('orders');
    if (useCurrentUser()) return <BuyerOrders />;
    return (
        <Screen header={<TabHeader title={t('list.title')} right={<HeaderActions />} />}>
            <SignInPrompt icon="receipt-outline" title={t('list.signInTitle')} message={t('list.signInMessage')} />
        </Screen>
    );
}
