import type { ProductSearchCriteria, SavedBike } from '@kho-zin/contract';
import { useState } from 'react';
import { usePrimaryBike } from '../useSavedBikes';

type FilterValues = Pick<ProductSearchCriteria, 'brand' | 'modelLine' | 'storeId' | 'inStock'>;
type FilterState = FilterValues & { usesBike: boolean };

export interface SearchFilters {
    /** What to send with the query. */
    criteria: FilterValues & { bike?: string };
    primaryBike: SavedBike | null;
    /** The primary bike does not count, because the server gives it up when nothing fits. */
    hasFilters: boolean;
    updateFilters: (changes: Partial<FilterState>) => void;
    clearFilters: () => void;
}

/** The filters start as `initialValues` and the buyer's primary bike. */
export function useSearchFilters(initialValues: FilterValues): SearchFilters {
    const primaryBike = usePrimaryBike();
    const [{ usesBike, ...values }, setState] = useState<FilterState>({
        ...initialValues,
        usesBike: !initialValues.modelLine
    });
    return {
        criteria: { ...values, bike: usesBike ? primaryBike?.model.code : undefined },
        primaryBike,
        hasFilters: Object.values(values).some(Boolean),
        updateFilters: (changes) => setState((state) => ({ ...state, ...changes })),
        clearFilters: () => setState({ usesBike: false })
    };
}
