import { orderRoutes, partnerRoutes } from '@kho-zin/contract';
import { useInvalidateRoutes } from '../useInvalidateRoutes';
import { useReconnect, useServerEvent } from '../useRealtime';
import { PARTNER_ROUTES } from './useOwnPartner';

const VOUCHER_ROUTES = [partnerRoutes.listVouchers, partnerRoutes.getVoucher];

export function usePartnerSync(): void {
    const invalidateRoutes = useInvalidateRoutes();
    useServerEvent('data.changed', ({ topic }) => {
        if (topic === 'vouchers') invalidateRoutes([...VOUCHER_ROUTES, orderRoutes.getOrder]);
        if (topic === 'account') invalidateRoutes(PARTNER_ROUTES);
    });
    useReconnect(() => invalidateRoutes([...VOUCHER_ROUTES, ...PARTNER_ROUTES]));
}
