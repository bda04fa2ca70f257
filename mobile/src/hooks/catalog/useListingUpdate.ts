import { catalogRoutes, searchRoutes, type Listing, type ListingSummary, type ListingUpdate } from '@kho-zin/contract';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { hasErrorCode } from '../../utils/ApiError';
import { useApiMutation } from '../useApiMutation';

/** The routes whose replies change when a listing is saved. */
export const LISTING_ROUTES = [
    catalogRoutes.listListings,
    catalogRoutes.getListing,
    catalogRoutes.listStockMovements,
    catalogRoutes.getProduct,
    searchRoutes.searchProducts
];

type ListingChanges = Omit<ListingUpdate, 'version' | 'stockVersion'>;

interface ListingUpdateControls {
    /** Sends only the values that differ from `initialValues`, so it cannot undo a change to any other field. */
    saveChanges: (values: ListingChanges, initialValues?: Record<string, unknown>) => Promise<void>;
    /** The listing as it stood when a save was refused as stale. The next save is based on it. */
    conflictingListing: Listing | undefined;
}

/** Saves against the versions that `listing` had when the form opened. */
export function useListingUpdate(listing: ListingSummary): ListingUpdateControls {
    const { api } = useServices();
    const update = useApiMutation(catalogRoutes.updateListing, { invalidates: LISTING_ROUTES, silentErrors: 'all' });
    const [baseListing, setBaseListing] = useState(listing);
    const [conflictingListing, setConflictingListing] = useState<Listing>();

    async function saveChanges(values: ListingChanges, initialValues: Record<string, unknown> = {}): Promise<void> {
        const { sku, version, stockVersion } = baseListing;
        const changes = Object.entries(values).filter(
            ([field, value]) => hashKey([value]) !== hashKey([initialValues[field]])
        );
        if (changes.length === 0) return;
        try {
            setBaseListing(
                await update.mutateAsync({
                    params: { sku },
                    body: { ...Object.fromEntries(changes), version, stockVersion }
                })
            );
            setConflictingListing(undefined);
        } catch (error) {
            if (hasErrorCode(error, 'stale_version')) {
                const latestListing = await api.call(catalogRoutes.getListing, { params: { sku } });
                setBaseListing(latestListing);
                setConflictingListing(latestListing);
            }
            throw error;
        }
    }

    return { saveChanges, conflictingListing };
}
