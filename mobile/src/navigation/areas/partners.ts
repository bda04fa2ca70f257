import type { AreaDefinition } from '../types';

export type PartnersParamList = {
    Vouchers: undefined;
    Voucher: { code: string };
    Partners: { province?: string; ward?: string } | undefined;
    PartnerApplication: undefined;
    Consultants: undefined;
    PartnerRedeem: undefined;
    PartnerHistory: undefined;
    PartnerAccount: undefined;
};

export const partnersArea: AreaDefinition = { screens: [] };
