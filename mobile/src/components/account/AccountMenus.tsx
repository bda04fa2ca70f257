import {
    BUSINESS_TYPE_LABELS,
    formatPhoneNumber,
    isActivePartnerStatus,
    isActiveStoreStatus,
    type User
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmSignOut } from '../../hooks/account/useConfirmSignOut';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { MenuCard, MenuRow } from '../ui';

export function ShoppingMenu({ isGuest }: { isGuest: boolean }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    return (
        <MenuCard title={t('menu.shopping')}>
            <MenuRow icon="speedometer-outline" title={t('menu.bikes')} onPress={() => navigate('MyBikes')} />
            <MenuRow
                icon="list-outline"
                title={t('menu.referenceTables')}
                onPress={() => navigate('ReferenceTables')}
            />
            {!isGuest && (
                <MenuRow icon="ticket-outline" title={t('menu.vouchers')} onPress={() => navigate('Vouchers')} />
            )}
            {!isGuest && (
                <MenuRow
                    icon="repeat-outline"
                    title={t('menu.frequentParts')}
                    onPress={() => navigate('FrequentParts')}
                />
            )}
            {!isGuest && (
                <MenuRow icon="location-outline" title={t('addresses.title')} onPress={() => navigate('Addresses')} />
            )}
        </MenuCard>
    );
}

export function BusinessMenu({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const language = useLanguage();
    return (
        <MenuCard title={t('menu.business')}>
            <MenuRow
                icon="briefcase-outline"
                title={t('menu.businessType')}
                subtitle={user.businessType ? BUSINESS_TYPE_LABELS[user.businessType][language] : undefined}
                onPress={() => navigate('BusinessType')}
            />
            <MenuRow icon="flash-outline" title={t('menu.quickOrder')} onPress={() => navigate('QuickOrder')} />
            <MenuRow
                icon="receipt-outline"
                title={t('invoiceDetails.title')}
                onPress={() => navigate('InvoiceDetails')}
            />
            <MenuRow icon="download-outline" title={t('menu.exports')} onPress={() => navigate('Exports')} />
        </MenuCard>
    );
}

export function SupportMenu(): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    return (
        <MenuCard title={t('menu.support')}>
            <MenuRow icon="construct-outline" title={t('menu.partners')} onPress={() => navigate('Partners')} />
            <MenuRow icon="ribbon-outline" title={t('menu.consultants')} onPress={() => navigate('Consultants')} />
            {hotline ? (
                <MenuRow
                    icon="headset-outline"
                    title={t('menu.hotline')}
                    subtitle={formatPhoneNumber(hotline)}
                    onPress={() => callPhone(hotline)}
                />
            ) : null}
        </MenuCard>
    );
}

/** Offers the memberships that the user does not have yet. */
export function MembershipMenu({ user: { store, partner } }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const isStaff = isActiveStoreStatus(store?.status);
    const isPartner = isActivePartnerStatus(partner?.status);
    if (isStaff && isPartner) return null;
    return (
        <MenuCard title={t('menu.membership')}>
            {!isStaff && (
                <MenuRow
                    icon="storefront-outline"
                    title={t('menu.storeApplication')}
                    subtitle={store ? t('menu.followApplication', { name: store.name }) : undefined}
                    onPress={() => navigate('StoreApplication')}
                />
            )}
            {!isPartner && (
                <MenuRow
                    icon="build-outline"
                    title={t('menu.partnerApplication')}
                    subtitle={partner ? t('menu.followApplication', { name: partner.name }) : undefined}
                    onPress={() => navigate('PartnerApplication')}
                />
            )}
        </MenuCard>
    );
}

export function SettingsMenu({ isGuest }: { isGuest: boolean }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    return (
        <MenuCard title={t('menu.settings')}>
            {!isGuest && (
                <MenuRow icon="person-outline" title={t('profile.title')} onPress={() => navigate('Profile')} />
            )}
            {!isGuest && (
                <MenuRow
                    icon="notifications-outline"
                    title={t('menu.notifications')}
                    onPress={() => navigate('NotificationSettings')}
                />
            )}
            <MenuRow icon="language-outline" title={t('preferences.title')} onPress={() => navigate('Preferences')} />
            <MenuRow icon="document-text-outline" title={t('terms.title')} onPress={() => navigate('Terms')} />
            <MenuRow icon="shield-checkmark-outline" title={t('privacy.title')} onPress={() => navigate('Privacy')} />
        </MenuCard>
    );
}

export function SignOutMenu(): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const confirmSignOut = useConfirmSignOut();
    return (
        <MenuCard>
            <MenuRow icon="log-out-outline" tone="red" title={t('signOut.action')} onPress={confirmSignOut} />
            <MenuRow
                icon="trash-outline"
                tone="red"
                title={t('deletion.title')}
                onPress={() => navigate('AccountDeletion')}
            />
        </MenuCard>
    );
}
