import { formatMoney, type ManagedStore } from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnStoreGate } from '../../components/stores/OwnStoreGate';
import { StoreIdentityCard } from '../../components/stores/StoreIdentityCard';
import { SuspensionNotice } from '../../components/stores/SuspensionNotice';
import { MenuCard, MenuRow, Notice, Screen, ScreenHeader, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function describeBankAccount({ bankAccount, latestBankChange }: ManagedStore, t: TFunction<'stores'>): string {
    const currentAccount = bankAccount ? `${bankAccount.bankName} · ${bankAccount.accountNumber}` : t('page.codOnly');
    const status = latestBankChange?.status;
    return status === 'pending' || status === 'rejected'
        ? `${currentAccount}\n${t(`settings.bankChange.${status}`)}`
        : currentAccount;
}

function SettingsMenu({ store, isOwner }: { store: ManagedStore; isOwner: boolean }): ReactNode {
    const { t } = useTranslation('stores');
    const navigation = useAppNavigation();
    const getOwnerAction = (screen: 'StorefrontEditor' | 'ShippingFees' | 'BankAccount'): (() => void) | undefined =>
        isOwner ? () => navigation.navigate(screen) : undefined;
    return (
        <MenuCard>
            <MenuRow
                icon="image-outline"
                title={t('storefront.title')}
                subtitle={t('settings.storefrontHint')}
                onPress={getOwnerAction('StorefrontEditor')}
            />
            <MenuRow
                icon="truck"
                tone="green"
                title={t('fees.title')}
                subtitle={t('settings.fees', {
                    sameProvinceFee: formatMoney(store.sameProvinceFee),
                    otherProvinceFee: formatMoney(store.otherProvinceFee)
                })}
                onPress={getOwnerAction('ShippingFees')}
            />
            <MenuRow
                icon="card-outline"
                tone="blue"
                title={t('bank.title')}
                subtitle={describeBankAccount(store, t)}
                onPress={getOwnerAction('BankAccount')}
            />
            <MenuRow
                icon="people-outline"
                tone="violet"
                title={t('team.title')}
                subtitle={t('settings.teamHint')}
                onPress={() => navigation.navigate('StoreTeam')}
            />
        </MenuCard>
    );
}

export function StoreSettingsScreen(): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <OwnStoreGate title={t('settings.title')}>
            {(store, isOwner) => (
                <Screen header={<ScreenHeader title={t('settings.title')} />}>
                    <SuspensionNotice store={store} />
                    {!isOwner && <Notice icon="lock-closed-outline" message={t('access.ownerOnly')} />}
                    <SettingsMenu store={store} isOwner={isOwner} />
                    <StoreIdentityCard store={store} canViewLicense={isOwner}>
                        <Text variant="caption" color="muted">
                            {t('settings.identityHint')}
                        </Text>
                    </StoreIdentityCard>
                </Screen>
            )}
        </OwnStoreGate>
    );
}
