import { partnerRoutes, type Page, type ServiceVoucher, type VoucherStatus } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../useApiQuery';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useVouchers(status: VoucherStatus): PagedQueryResult<Page<ServiceVoucher>> {
    return usePagedQuery(partnerRoutes.listVouchers, { query: { status } }, { persist: true });
}

/** Falls back to the list's copy, so that a voucher that was never opened still shows its QR code offline. */
export function useVoucher(code: string): Pick<UseQueryResult<ServiceVoucher>, 'data' | 'error' | 'refetch'> {
    const { data, error, refetch } = useApiQuery(partnerRoutes.getVoucher, { params: { code } }, { persist: true });
    const listedVoucher = useVouchers('issued').items.find((voucher) => voucher.code === code);
    return { data: data ?? listedVoucher, error, refetch };
}
