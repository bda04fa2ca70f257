import { usePartnerSync } from '../../hooks/partners/usePartnerSync';
import { ConsultantsScreen } from '../../screens/partners/ConsultantsScreen';
import { PartnerAccountScreen } from '../../screens/partners/PartnerAccountScreen';
import { PartnerApplicationFormScreen } from '../../screens/partners/PartnerApplicationFormScreen';
import { PartnerApplicationScreen } from '../../screens/partners/PartnerApplicationScreen';
import { PartnerHistoryScreen } from '../../screens/partners/PartnerHistoryScreen';
import { PartnerListingScreen } from '../../screens/partners/PartnerListingScreen';
import { PartnerRedeemScreen } from '../../screens/partners/PartnerRedeemScreen';
import { PartnersScreen } from '../../screens/partners/PartnersScreen';
import { PartnerTeamScreen } from '../../screens/partners/PartnerTeamScreen';
import { VoucherScreen } from '../../screens/partners/VoucherScreen';
import { VouchersScreen } from '../../screens/partners/VouchersScreen';
import type { AreaDefinition } from '../types';

export type PartnersParamList = {
    Vouchers: undefined;
    Voucher: { code: string };
    Partners: { province?: string; ward?: string } | undefined;
    PartnerApplication: undefined;
    PartnerApplicationForm: undefined;
    Consultants: undefined;
    PartnerRedeem: undefined;
    PartnerHistory: undefined;
    PartnerAccount: undefined;
    PartnerListing: undefined;
    PartnerTeam: undefined;
};

export const partnersArea: AreaDefinition = {
    screens: [
        { name: 'Vouchers', component: VouchersScreen, path: 'vouchers', requiresSignIn: true },
        { name: 'Voucher', component: VoucherScreen, path: 'vouchers/:code', requiresSignIn: true },
        { name: 'Partners', component: PartnersScreen, path: 'partners' },
        { name: 'Consultants', component: ConsultantsScreen, path: 'consultants' },
        {
            name: 'PartnerApplication',
            component: PartnerApplicationScreen,
            path: 'partner-application',
            requiresSignIn: true
        },
        {
            name: 'PartnerApplicationForm',
            component: PartnerApplicationFormScreen,
            path: 'partner-application/form',
            requiresSignIn: true
        },
        { name: 'PartnerListing', component: PartnerListingScreen, path: 'partner/listing', requiresSignIn: true },
        { name: 'PartnerTeam', component: PartnerTeamScreen, path: 'partner/team', requiresSignIn: true }
    ],
    tabs: [
        {
            name: 'PartnerRedeem',
            component: PartnerRedeemScreen,
            path: 'partner/redeem',
            mode: 'partner',
            order: 1,
            icon: 'ticket'
        },
        {
            name: 'PartnerHistory',
            component: PartnerHistoryScreen,
            path: 'partner/history',
            mode: 'partner',
            order: 2,
            icon: 'time'
        },
        {
            name: 'PartnerAccount',
            component: PartnerAccountScreen,
            path: 'partner/account',
            mode: 'partner',
            order: 3,
            icon: 'person'
        }
    ],
    useBackgroundSync: usePartnerSync
};
