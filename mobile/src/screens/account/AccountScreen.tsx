import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    AccountCard,
    AccountNotice,
    BusinessMenu,
    GuestCard,
    MembershipMenu,
    ModeSwitchCard,
    SettingsMenu,
    ShoppingMenu,
    SignOutMenu,
    SupportMenu
} from '../../components/account';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { QueryView, Screen, Skeleton, SkeletonGroup, TabHeader } from '../../components/ui';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useSessionStore } from '../../stores/sessionStore';

const CARD_SKELETON = (
    <SkeletonGroup>
        <Skeleton height={248} radius="leadCard" />
    </SkeletonGroup>
);

export function AccountScreen(): ReactNode {
    const { t } = useTranslation();
    const isGuest = useSessionStore((state) => state.userId === null);
    const userQuery = useCurrentUserQuery();
    const user = userQuery.data;
    return (
        <Screen
            header={<TabHeader title={t('tabs.Account')} right={<HeaderActions />} />}
            onRefresh={isGuest ? undefined : userQuery.refetch}
        >
            {user && <AccountNotice user={user} />}
            {isGuest ? (
                <GuestCard />
            ) : (
                <QueryView query={userQuery} skeleton={CARD_SKELETON}>
                    {(user) => <AccountCard user={user} />}
                </QueryView>
            )}
            <ModeSwitchCard />
            <ShoppingMenu isGuest={isGuest} />
            {user && <BusinessMenu user={user} />}
            <SupportMenu />
            {user && <MembershipMenu user={user} />}
            <SettingsMenu isGuest={isGuest} />
            {!isGuest && <SignOutMenu />}
        </Screen>
    );
}
