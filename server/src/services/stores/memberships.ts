import type { StoreRole } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { revokeAllInvitations } from '../invitations';
import { assertHasOtherOwner, getOwnerIds } from '../teams';
import { findMembers, insertMember } from './members.repository';

export async function findOwnerIds({ db }: Context, storeId: string): Promise<string[]> {
    return getOwnerIds(await findMembers(db, storeId));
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
    assertHasOtherOwner(await findMembers(context.db, storeId), userId);
    await revokeAllInvitations(context, { teamType: 'store', teamId: storeId });
}
