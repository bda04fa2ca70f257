import { authRoutes, partnerRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationsCard, LeaveTeamCard, MemberList } from '../../components/team';
import { Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppMode } from '../../hooks/useAppMode';
import { useCurrentUser } from '../../hooks/useCurrentUser';

export function PartnerTeamScreen(): ReactNode {
    const { t } = useTranslation(['partners', 'stores']);
    const { switchMode } = useAppMode();
    const { name = '', role } = useCurrentUser()?.partner ?? {};
    const team = useApiQuery(partnerRoutes.getPartnerTeam, {}, { staleTime: 0 });
    const invalidates = [partnerRoutes.getPartnerTeam];
    const invite = useApiMutation(partnerRoutes.createPartnerInvitation, { invalidates });
    const revoke = useApiMutation(partnerRoutes.revokePartnerInvitation, { invalidates });
    const setRole = useApiMutation(partnerRoutes.setPartnerMemberRole, {
        invalidates,
        successMessage: t('stores:team.roleChanged')
    });
    const remove = useApiMutation(partnerRoutes.removePartnerMember, {
        invalidates,
        successMessage: t('stores:team.removed')
    });
    const leave = useApiMutation(partnerRoutes.leavePartner, {
        invalidates: [partnerRoutes.getOwnPartner, authRoutes.getCurrentUser],
        successMessage: t('stores:team.left'),
        onSuccess: () => switchMode('buyer')
    });

    return (
        <Screen header={<ScreenHeader title={t('team.title')} subtitle={name} />} onRefresh={team.refetch}>
            <QueryView query={team}>
                {({ members, invitations }) => (
                    <>
                        {role === 'owner' && (
                            <InvitationsCard
                                teamName={name}
                                invitations={invitations}
                                isCreating={invite.isPending}
                                onCreate={() => invite.mutate({})}
                                onRevoke={({ id }) => revoke.mutate({ params: { id } })}
                            />
                        )}
                        <MemberList
                            members={members}
                            canManage={role === 'owner'}
                            onSetOwner={({ userId }, isOwner) =>
                                setRole.mutate({ params: { userId }, body: { role: isOwner ? 'owner' : 'mechanic' } })
                            }
                            onRemove={({ userId }) => remove.mutate({ params: { userId } })}
                        />
                        <Notice tone="neutral" message={t('team.rolesNotice')} />
                        <LeaveTeamCard teamName={name} onLeave={() => leave.mutate({})} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
