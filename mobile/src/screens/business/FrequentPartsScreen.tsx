import { businessRoutes, formatNumber, type FrequentPart } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { ProductCard } from '../../components/product';
import { Chip, EmptyState, ItemList, ListSkeleton, Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function FrequentPartsScreen({ navigation }: ScreenProps<'FrequentParts'>): ReactNode {
    const { t } = useTranslation('business');
    const addToCart = useAddToCart();
    const query = useApiQuery(businessRoutes.listFrequentParts, {}, { persist: true, staleTime: 0 });

    function renderPart(product: FrequentPart): ReactNode {
        const { sku, orderCount, lastQty } = product;
        const history = t('frequent.history', { count: orderCount, qty: formatNumber(lastQty) });
        return (
            <ProductCard
                product={product}
                tags={<Chip shape="tag" label={history} />}
                onPress={() => navigation.navigate('Product', { sku })}
                onAdd={() => addToCart([{ product, qty: lastQty }])}
            />
        );
    }

    const hint = (
        <Notice
            icon="repeat"
            message={t('frequent.hint')}
            action={{ label: t('frequent.reorder'), onPress: () => navigation.navigate('Orders') }}
        />
    );
    const emptyState = (
        <EmptyState
            icon="repeat"
            title={t('frequent.emptyTitle')}
            message={t('frequent.emptyMessage')}
            action={{ label: t('frequent.search'), icon: 'search', onPress: () => navigation.navigate('Search') }}
        />
    );
    return (
        <Screen header={<ScreenHeader title={t('frequent.title')} right={<HeaderActions />} />} isScrollable={false}>
            <QueryView query={query} skeleton={<ListSkeleton shape="product" padding="lg" />}>
                {({ items }) => (
                    <ItemList
                        items={items}
                        gap="sm"
                        getKey={(product) => product.sku}
                        renderItem={renderPart}
                        header={items.length > 0 && hint}
                        placeholder={emptyState}
                        onRefresh={query.refetch}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
