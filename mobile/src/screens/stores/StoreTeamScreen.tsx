import { storeRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnStoreGate } from '../../components/stores/OwnStoreGate';
import { InvitationsCard, LeaveTeamCard, MemberList } from '../../components/team';
import { Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppMode } from '../../hooks/useAppMode';

function StoreTeam({ storeName, isOwner }: { storeName: string; isOwner: boolean }): ReactNode {
    const { t } = useTranslation('stores');
    const { switchMode } = useAppMode();
    const team = useApiQuery(storeRoutes.getStoreTeam, {}, { staleTime: 0 });
    const invalidates = [storeRoutes.getStoreTeam];
    const invite = useApiMutation(storeRoutes.createStoreInvitation, { invalidates });
    const revoke = useApiMutation(storeRoutes.revokeStoreInvitation, { invalidates });
    const setRole = useApiMutation(storeRoutes.setStoreMemberRole, {
        invalidates,
        successMessage: t('team.roleChanged')
    });
    const remove = useApiMutation(storeRoutes.removeStoreMember, { invalidates, successMessage: t('team.removed') });
    const leave = useApiMutation(storeRoutes.leaveStore, {
        invalidates: OWN_STORE_ROUTES,
        successMessage: t('team.left'),
        onSuccess: () => switchMode('buyer')
    });

    return (
        <Screen header={<ScreenHeader title={t('team.title')} subtitle={storeName} />} onRefresh={team.refetch}>
            <QueryView query={team}>
                {({ members, invitations }) => (
                    <>
                        {isOwner && (
                            <InvitationsCard
                                teamName={storeName}
                                invitations={invitations}
                                isCreating={invite.isPending}
                                onCreate={() => invite.mutate({})}
                                onRevoke={({ id }) => revoke.mutate({ params: { id } })}
                            />
                        )}
                        <MemberList
                            members={members}
                            canManage={isOwner}
                            onSetOwner={({ userId }, becomesOwner) =>
                                setRole.mutate({ params: { userId }, body: { role: becomesOwner ? 'owner' : 'staff' } })
                            }
                            onRemove={({ userId }) => remove.mutate({ params: { userId } })}
                        />
                        <Notice tone="neutral" message={t('team.rolesNotice')} />
                        <LeaveTeamCard teamName={storeName} onLeave={() => leave.mutate({})} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}

export function StoreTeamScreen(): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <OwnStoreGate title={t('team.title')}>
            {(store, isOwner) => <StoreTeam storeName={store.name} isOwner={isOwner} />}
        </OwnStoreGate>
    );
}
