import type { DeliveryAddress, User, VatDetails } from '@kho-zin/contract';

/** Returns the values of an empty address form, with the user as the recipient. */
export function getInitialAddress(user: User | null): DeliveryAddress {
    return { name: user?.displayName ?? '', phone: user?.phone ?? '', province: '', ward: '', street: '' };
}

export function getInitialVatDetails(user: User | null): VatDetails {
    return user?.vat ?? { taxCode: '', company: '', address: '' };
}
