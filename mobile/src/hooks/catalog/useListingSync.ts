import { catalogRoutes } from '@kho-zin/contract';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { useReconnect, useServerEvent } from '../useRealtime';

const STAFF_ROUTES = [catalogRoutes.listListings, catalogRoutes.getListing, catalogRoutes.listStockMovements];

/** Keeps dealer mode's stock screens in step with sales and with colleagues' edits. */
export function useListingSync(): void {
    const invalidateRoutes = useInvalidateRoutes();
    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'catalog') invalidateRoutes(STAFF_ROUTES);
    });
    useReconnect(() => invalidateRoutes(STAFF_ROUTES));
}
