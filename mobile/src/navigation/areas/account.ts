import type { LoginKind } from '@kho-zin/contract';
import { useLanguageSync } from '../../hooks/account/useLanguageSync';
import { usePendingDeletionPrompt } from '../../hooks/account/usePendingDeletionPrompt';
import { AccountDeletionScreen } from '../../screens/account/AccountDeletionScreen';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { AddressEditorScreen } from '../../screens/account/AddressEditorScreen';
import { AddressesScreen } from '../../screens/account/AddressesScreen';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { DevicesScreen } from '../../screens/account/DevicesScreen';
import { InvoiceDetailsScreen } from '../../screens/account/InvoiceDetailsScreen';
import { PrivacyScreen, TermsScreen } from '../../screens/account/LegalScreens';
import { LoginEditorScreen } from '../../screens/account/LoginEditorScreen';
import { PreferencesScreen } from '../../screens/account/PreferencesScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import type { AreaDefinition } from '../types';

export type AccountParamList = {
    Account: undefined;
    Profile: undefined;
    LoginEditor: { kind: LoginKind };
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

function useAccountTasks(): void {
    useLanguageSync();
    usePendingDeletionPrompt();
}

export const accountArea: AreaDefinition = {
    screens: [
        { name: 'Profile', component: ProfileScreen, path: 'account/profile', requiresSignIn: true },
        {
            name: 'LoginEditor',
            component: LoginEditorScreen,
            path: 'account/logins/:kind',
            parse: { kind: (text) => (text === 'phone' ? 'phone' : 'email') },
            requiresSignIn: true
        },
        { name: 'Addresses', component: AddressesScreen, path: 'account/addresses', requiresSignIn: true },
        { name: 'AddressEditor', component: AddressEditorScreen, path: 'account/addresses/edit', requiresSignIn: true },
        { name: 'InvoiceDetails', component: InvoiceDetailsScreen, path: 'account/invoice', requiresSignIn: true },
        { name: 'ChangePassword', component: ChangePasswordScreen, path: 'account/password', requiresSignIn: true },
        { name: 'Devices', component: DevicesScreen, path: 'account/devices', requiresSignIn: true },
        { name: 'AccountDeletion', component: AccountDeletionScreen, path: 'account/deletion', requiresSignIn: true },
        { name: 'Preferences', component: PreferencesScreen, path: 'preferences' },
        { name: 'Terms', component: TermsScreen, path: 'terms' },
        { name: 'Privacy', component: PrivacyScreen, path: 'privacy' }
    ],
    tabs: [{ name: 'Account', component: AccountScreen, path: 'account', mode: 'buyer', order: 5, icon: 'person' }],
    useBackgroundSync: useAccountTasks
};
