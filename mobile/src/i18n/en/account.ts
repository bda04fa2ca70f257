import type { Translation } from '../translation';
import type { account as vietnamese } from '../vi/account';

export const account: Translation<typeof vietnamese> = {
    addressFields: { name: 'Recipient', phone: 'Phone number' },
    vatFields: {
        taxCode: 'Tax code',
        taxCodeHint: '10 digits, 13 for a branch, or a 12-digit personal ID',
        company: 'Company or business name',
        address: 'Invoice address'
    },
    addresses: { default: 'Default' }
};
