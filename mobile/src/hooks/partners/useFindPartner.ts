import type { ServiceVoucher } from '@kho-zin/contract';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that opens the directory at the ward to which a voucher's part was delivered. */
export function useFindPartner(): (voucher: ServiceVoucher) => void {
    const navigation = useAppNavigation();
    return ({ province, ward }) => navigation.navigate('Partners', province && ward ? { province, ward } : undefined);
}
