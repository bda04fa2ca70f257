import { storeRoutes } from '@kho-zin/contract';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { useReconnect, useServerEvent } from '../useRealtime';

const STAFF_ROUTES = [storeRoutes.getStoreTeam, storeRoutes.getDealerSales, storeRoutes.getDealerPointsStatement];

export function useStoreSync(): void {
    const invalidateRoutes = useInvalidateRoutes();
    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'account') invalidateRoutes([storeRoutes.getOwnStore]);
        if (topic === 'queues') invalidateRoutes(STAFF_ROUTES);
    });
    useReconnect(() => invalidateRoutes([storeRoutes.getOwnStore]));
}
