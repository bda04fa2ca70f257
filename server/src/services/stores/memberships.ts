import type { StoreRole } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { revokeAllInvitations } from '../invitations';
import { findMembers, insertMember, type MemberRecord } from './members.repository';

type AccountState = Pick<MemberRecord, 'suspendedAt' | 'deletionRequestedAt'>;

function canBeOwner({ suspendedAt, deletionRequestedAt }: AccountState): boolean {
    return suspendedAt === null && deletionRequestedAt === null;
}

export function assertCanBeOwner(account: AccountState): void {
    if (!canBeOwner(account))
        throw new AppError('team_owner_unavailable', 'The account is suspended or has a pending deletion request.');
}

export async function findOwnerIds({ db }: Context, storeId: string): Promise<string[]> {
    const members = await findMembers(db, storeId);
    return members.filter((member) => member.role === 'owner').map((member) => member.userId);
}

export async function addMember(
    { db, clock }: Context,
    storeId: string,
    userId: string,
    role: StoreRole
): Promise<void> {
    if (!(await insertMember(db, { storeId, userId, role, createdAt: clock.now() })))
        throw new AppError('already_store_member', `User ${userId} already belongs to a store.`);
}

/** Checks that the store keeps a usable owner without `userId`, and revokes the codes that this owner could read. */
export async function releaseOwnership(context: Context, storeId: string, userId: string): Promise<void> {
    const members = await findMembers(context.db, storeId);
    if (!members.some((member) => member.userId !== userId && member.role === 'owner' && canBeOwner(member)))
        throw new AppError('team_needs_owner', `User ${userId} is the only active owner of store ${storeId}.`);
    await revokeAllInvitations(context, { teamType: 'store', teamId: storeId });
}
