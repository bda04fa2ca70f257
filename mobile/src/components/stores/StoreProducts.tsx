import { PRODUCT_SORTS, searchRoutes, type ProductSort, type ProductSummary } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ProductCard } from '../product';
import { ChipRow, EmptyState, FilterChip, ListSkeleton, PagedList } from '../ui';
import type { StoreSectionProps } from './storeSection';

export function StoreProducts({ store, header, onRefresh }: StoreSectionProps): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    const [sort, setSort] = useState<ProductSort>('relevance');
    const products = usePagedQuery(
        searchRoutes.searchProducts,
        { query: { storeId: store.id, sort } },
        { persist: true, placeholderData: keepPreviousData }
    );
    const openProduct = useCallback(({ sku }: ProductSummary) => navigation.push('Product', { sku }), [navigation]);
    const addProduct = useCallback((product: ProductSummary) => addToCart([{ product, qty: 1 }]), [addToCart]);

    const sortChips = (
        <ChipRow>
            {PRODUCT_SORTS.map((value) => (
                <FilterChip
                    key={value}
                    role="radio"
                    label={t(`page.sorts.${value}`)}
                    isSelected={value === sort}
                    onPress={() => setSort(value)}
                />
            ))}
        </ChipRow>
    );
    return (
        <PagedList
            query={products}
            getKey={(product) => product.sku}
            renderItem={(product) => <ProductCard product={product} onPress={openProduct} onAdd={addProduct} />}
            header={
                <>
                    {header}
                    {store.productCount > 1 && sortChips}
                </>
            }
            skeleton={<ListSkeleton shape="product" padding="none" />}
            empty={
                <EmptyState
                    icon="cube-outline"
                    title={t('page.noProductsTitle')}
                    message={t('page.noProductsMessage')}
                />
            }
            onRefresh={onRefresh}
        />
    );
}
