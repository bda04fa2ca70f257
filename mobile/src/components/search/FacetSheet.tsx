import { searchRoutes, type SearchFacets } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchFilters } from '../../hooks/search/useSearchFilters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { OptionSheet, QueryView, type Option } from '../ui';

export type FacetName = 'brand' | 'modelLine' | 'storeId';

// Neither can be the name of a brand or a model line, which has a letter or a digit.
const ANY_VALUE = '';
const MY_BIKE_VALUE = '*';

function listFacetOptions(facet: FacetName, { brands, modelLines, stores }: SearchFacets): Option<string>[] {
    if (facet === 'storeId') return stores.map(({ id, name }) => ({ value: id, label: name }));
    return (facet === 'brand' ? brands : modelLines).map((name) => ({ value: name, label: name }));
}

interface FacetSheetProps {
    facet: FacetName;
    query: string;
    filters: SearchFilters;
    onSelected: () => void;
    onClose: () => void;
}

/** Offers the values that have results for the query and the other filters. */
export function FacetSheet({ facet, query, filters, onSelected, onClose }: FacetSheetProps): ReactNode {
    const { t } = useTranslation('search');
    const { criteria, primaryBike, updateFilters } = filters;
    const isModelFacet = facet === 'modelLine';
    const facets = useApiQuery(searchRoutes.getSearchFacets, {
        query: { ...criteria, q: query, bike: isModelFacet ? undefined : criteria.bike, [facet]: undefined }
    });

    const options: Option<string>[] = [{ value: ANY_VALUE, label: t(`filters.all.${facet}`) }];
    if (isModelFacet && primaryBike)
        options.push({ value: MY_BIKE_VALUE, label: t('filters.myBike'), description: primaryBike.model.name });
    if (facets.data) options.push(...listFacetOptions(facet, facets.data));

    function selectValue(value: string): void {
        const usesBike = value === MY_BIKE_VALUE;
        updateFilters({ [facet]: usesBike ? undefined : value || undefined, ...(isModelFacet && { usesBike }) });
        onSelected();
    }

    return (
        <OptionSheet
            isOpen
            title={t(`filters.${facet}`)}
            options={options}
            value={isModelFacet && criteria.bike ? MY_BIKE_VALUE : (criteria[facet] ?? ANY_VALUE)}
            listFooter={<QueryView query={facets}>{() => null}</QueryView>}
            onSelect={selectValue}
            onClose={onClose}
        />
    );
}
