import type { AreaDefinition } from '../types';

export type AccountParamList = {
    Account: undefined;
    Profile: undefined;
    Addresses: undefined;
    AddressEditor: { addressId?: string } | undefined;
    InvoiceDetails: undefined;
    ChangePassword: undefined;
    Devices: undefined;
    Preferences: undefined;
    Terms: undefined;
    Privacy: undefined;
    AccountDeletion: undefined;
};

export const accountArea: AreaDefinition = { screens: [] };
