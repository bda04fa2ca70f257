import type { ManagedPartner } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportMenu } from '../../components/account/AccountMenus';
import { ModeSwitchCard } from '../../components/account/ModeSwitchCard';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { PartnerHeader } from '../../components/partners/PartnerHeader';
import { PartnerSuspensionNotice } from '../../components/partners/PartnerSuspensionNotice';
import { MenuCard, MenuRow, QueryView, Screen } from '../../components/ui';
import { useConfirmSignOut } from '../../hooks/account/useConfirmSignOut';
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
    const { t } = useTranslation('account');
    const query = useOwnPartner();
    const confirmSignOut = useConfirmSignOut();
    return (
        <Screen header={<PartnerHeader />} onRefresh={query.refetch}>
            <QueryView query={query}>{({ partner }) => partner && <ShopSection partner={partner} />}</QueryView>
            <ModeSwitchCard />
            <SupportMenu />
            <MenuCard>
                <MenuRow
                    icon="log-out-outline"
                    tone="red"
                    title={t('signOut.action')}
                    onPress={() => void confirmSignOut()}
                />
            </MenuCard>
        </Screen>
    );
}
