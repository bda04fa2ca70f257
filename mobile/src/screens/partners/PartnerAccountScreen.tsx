import type { ManagedPartner } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsMenu, SignOutMenu, SupportMenu } from '../../components/account/AccountMenus';
import { ModeSwitchCard } from '../../components/account/ModeSwitchCard';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { PartnerHeader } from '../../components/partners/PartnerHeader';
import { PartnerSuspensionNotice } from '../../components/partners/PartnerSuspensionNotice';
import { MenuCard, MenuRow, QueryView, Screen } from '../../components/ui';
import { useOwnPartner } from '../../hooks/partners/useOwnPartner';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';

function ShopSection({ partner }: { partner: ManagedPartner }): ReactNode {
    const { t } = useTranslation('partners');
    const { navigate } = useAppNavigation();
    const isOwner = useCurrentUser()?.partner?.role === 'owner';
    return (
        <>
            <PartnerSuspensionNotice />
            <PartnerCard partner={partner} isOwn />
            <MenuCard>
                {isOwner && (
                    <MenuRow
                        icon="create-outline"
                        title={t('account.editListing')}
                        subtitle={t('account.editListingHint')}
                        onPress={() => navigate('PartnerListing')}
                    />
                )}
                <MenuRow
                    icon="people-outline"
                    title={t('team.title')}
                    subtitle={isOwner ? t('team.hint') : undefined}
                    onPress={() => navigate('PartnerTeam')}
                />
            </MenuCard>
        </>
    );
}

export function PartnerAccountScreen(): ReactNode {
    const query = useOwnPartner();
    return (
        <Screen header={<PartnerHeader />} onRefresh={query.refetch}>
            <QueryView query={query}>{({ partner }) => partner && <ShopSection partner={partner} />}</QueryView>
            <ModeSwitchCard />
            <SupportMenu />
            <SettingsMenu isGuest={false} />
            <SignOutMenu />
        </Screen>
    );
}
