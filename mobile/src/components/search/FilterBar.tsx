import { storeRoutes, type ProductSearchPage } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SearchFilters } from '../../hooks/search/useSearchFilters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { ChipRow, FilterChip } from '../ui';
import { FacetSheet, type FacetName } from './FacetSheet';

interface FilterBarProps {
    query: string;
    filters: SearchFilters;
    firstPage: ProductSearchPage | undefined;
    onChangeQuery: (query: string) => void;
}

export function FilterBar({ query, filters, firstPage, onChangeQuery }: FilterBarProps): ReactNode {
    const { t } = useTranslation('search');
    const [openFacet, setOpenFacet] = useState<FacetName | null>(null);
    const { brand, modelLine, storeId, inStock, bike } = filters.criteria;
    const store = useApiQuery(
        storeRoutes.getStorefront,
        { params: { id: storeId ?? '' } },
        { enabled: Boolean(storeId), persist: true }
    );
    // A model in the query shows as the model filter, and choosing another takes it out of the query.
    const typedModel = firstPage?.chips.find((chip) => chip.type === 'model');
    const facetQuery = openFacet === 'modelLine' && typedModel ? typedModel.remainingQuery : query;
    const bikeName = bike && firstPage?.isBikeApplied !== false ? filters.primaryBike?.model.name : undefined;

    const renderFacetChip = (facet: FacetName, placeholder: string, selection: string | undefined) => (
        <FilterChip
            label={selection ?? placeholder}
            isSelected={selection !== undefined}
            trailingIcon="chevron-down"
            onPress={() => {
                Keyboard.dismiss();
                setOpenFacet(facet);
            }}
        />
    );
    const storeChip = renderFacetChip(
        'storeId',
        t('filters.storeId'),
        storeId && (store.data?.name ?? t('filters.storeId'))
    );
    return (
        <>
            <ChipRow>
                {storeId && storeChip}
                {renderFacetChip('brand', t('filters.anyBrand'), brand)}
                {renderFacetChip('modelLine', t('filters.modelLine'), modelLine ?? typedModel?.label ?? bikeName)}
                <FilterChip
                    role="checkbox"
                    label={t('filters.inStock')}
                    isSelected={inStock}
                    onPress={() => filters.updateFilters({ inStock: inStock ? undefined : true })}
                />
                {!storeId && storeChip}
            </ChipRow>
            {openFacet && (
                <FacetSheet
                    facet={openFacet}
                    query={facetQuery}
                    filters={filters}
                    onSelected={() => onChangeQuery(facetQuery)}
                    onClose={() => setOpenFacet(null)}
                />
            )}
        </>
    );
}
