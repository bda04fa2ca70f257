import { searchRoutes, type ProductSort, type ProductSummary } from '@kho-zin/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '../../hooks/search/useSearchFilters';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { addRecentSearch } from '../../stores/recentSearchStore';
import { ProductCard } from '../product';
import { ListSkeleton, Notice, PagedList } from '../ui';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { QueryReading } from './QueryReading';
import { DiagramLink, ResultSummary } from './ResultSummary';

/** Acting on a result shows that the query was a useful one, so it joins the recent searches. */
function useProductActions(query: string) {
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    const onPress = useCallback(
        ({ sku }: ProductSummary) => {
            addRecentSearch(query);
            navigation.push('Product', { sku });
        },
        [navigation, query]
    );
    const onAdd = useCallback(
        (product: ProductSummary) => {
            addRecentSearch(query);
            addToCart([{ product, qty: 1 }]);
        },
        [addToCart, query]
    );
    return { onPress, onAdd };
}

interface SearchResultsProps {
    query: string;
    filters: SearchFilters;
    onChangeQuery: (query: string) => void;
    onEditQuery: () => void;
}

export function SearchResults({ query, filters, onChangeQuery, onEditQuery }: SearchResultsProps): ReactNode {
    const { t } = useTranslation('search');
    const listRef = useRef<FlashListRef<ProductSummary>>(null);
    const [sort, setSort] = useState<ProductSort>('relevance');
    const criteria = { ...filters.criteria, q: query };
    const options = { persist: true, placeholderData: keepPreviousData };
    const results = usePagedQuery(searchRoutes.searchProducts, { query: { ...criteria, sort } }, options);
    const overview = useApiQuery(searchRoutes.getSearchOverview, { query: criteria }, options).data;
    const productActions = useProductActions(query);

    const searchKey = JSON.stringify([criteria, sort]);
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

    const firstPage = results.data?.pages[0];
    const { chips = [], ignoredWords = [], isBikeApplied } = firstPage ?? {};
    const hasResults = results.items.length > 0;
    const hasOwnFitment = chips.some(({ type }) => type === 'model' || type === 'partNumber');
    const isBikeIgnored =
        Boolean(criteria.bike) && hasResults && !results.isPlaceholderData && !isBikeApplied && !hasOwnFitment;
    return (
        <PagedList
            ref={listRef}
            query={results}
            getKey={(product) => product.sku}
            renderItem={(product) => <ProductCard product={product} {...productActions} />}
            skeleton={<ListSkeleton shape="product" padding="none" />}
            empty={<NoResults filters={filters} />}
            header={
                <>
                    <QueryReading chips={chips} onChangeQuery={onChangeQuery} onEdit={onEditQuery} />
                    <FilterBar query={query} filters={filters} firstPage={firstPage} onChangeQuery={onChangeQuery} />
                    {ignoredWords.length > 0 && (
                        <Notice tone="blue" message={t('reading.ignored', { words: ignoredWords.join(', ') })} />
                    )}
                    {isBikeIgnored && (
                        <Notice
                            tone="amber"
                            message={t('reading.bikeIgnored', { bike: filters.primaryBike?.model.name ?? '' })}
                        />
                    )}
                    {hasResults && <ResultSummary overview={overview} sort={sort} onChangeSort={setSort} />}
                    {hasResults && overview?.diagram && <DiagramLink callout={overview.diagram} />}
                </>
            }
        />
    );
}
