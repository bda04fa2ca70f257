import { MAX_TEAM_SIZE, type TeamMember } from '@kho-zin/contract';
import { AppError } from '../../errors';

// The membership rules that stores and service partners share.

export interface AccountState {
    suspendedAt: string | null;
    deletionRequestedAt: string | null;
}

export function canBeOwner({ suspendedAt, deletionRequestedAt }: AccountState): boolean {
    return suspendedAt === null && deletionRequestedAt === null;
}

export function assertCanBeOwner(account: AccountState): void {
    if (!canBeOwner(account))
        throw new AppError('team_owner_unavailable', 'The account is suspended or has a pending deletion request.');
}

export function assertHasOtherOwner(members: (TeamMember & AccountState)[], userId: string): void {
    if (!members.some((member) => member.userId !== userId && member.role === 'owner' && canBeOwner(member)))
        throw new AppError('team_needs_owner', `User ${userId} is the team's only active owner.`);
}

export function assertBelowMaxTeamSize(members: TeamMember[]): void {
    if (members.length >= MAX_TEAM_SIZE)
        throw new AppError('team_full', `The team has ${MAX_TEAM_SIZE} members.`, { maxCount: MAX_TEAM_SIZE });
}

export function getOwnerIds(members: TeamMember[]): string[] {
    return members.filter((member) => member.role === 'owner').map((member) => member.userId);
}
