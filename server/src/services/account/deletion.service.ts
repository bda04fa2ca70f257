import type { DeletionBlocker, DeletionPreview, User } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { assertCurrentPassword } from '../auth';
import { getUser, updateUser } from '../users';
import {
    countUnusedVouchers,
    findOpenOrders,
    findRemainingPartnerMembers,
    findRemainingStoreMembers,
    hasRemainingAdmin,
    lockDeletionRequests
} from './deletion.repository';

function hasOwner(members: { role: string }[]): boolean {
    return members.some(({ role }) => role === 'owner');
}

async function findBlockers({ db }: Context, { userId, isAdmin, store, partner }: Actor): Promise<DeletionBlocker[]> {
    const blockers: DeletionBlocker[] = [];
    if (isAdmin && !(await hasRemainingAdmin(db, userId))) blockers.push('last_admin');
    if (store?.role === 'owner' && !hasOwner(await findRemainingStoreMembers(db, userId, store.id))) {
        blockers.push('store_owner');
    }
    if (partner?.role === 'owner') {
        const members = await findRemainingPartnerMembers(db, userId, partner.id);
        // Unlike a store, a partner has no orders to finish, so a one-person shop closes with its account.
        if (members.length > 0 && !hasOwner(members)) blockers.push('partner_owner');
    }
    return blockers;
}

export async function previewDeletion(context: Context, actor: Actor): Promise<DeletionPreview> {
    return {
        ...(await findOpenOrders(context.db, actor.userId)),
        pointsBalance: (await getUser(context, actor.userId)).pointsBalance,
        unusedVoucherCount: await countUnusedVouchers(context.db, actor.userId),
        blockers: await findBlockers(context, actor)
    };
}

export async function requestDeletion(context: Context, actor: Actor, password: string): Promise<User> {
    await assertCurrentPassword(context, actor.userId, password);
    if (!actor.isDeletionPending) {
        await runInTransaction(context, async (context) => {
            await lockDeletionRequests(context.db);
            const blockers = await findBlockers(context, actor);
            if (blockers.length > 0) {
                throw new AppError(
                    'role_handover_required',
                    `The caller must first hand over: ${blockers.join(', ')}.`
                );
            }
            await updateUser(context, actor.userId, { deletionRequestedAt: context.clock.now() });
        });
    }
    return getUser(context, actor.userId);
}

export async function cancelDeletion(context: Context, userId: string): Promise<User> {
    await updateUser(context, userId, { deletionRequestedAt: null });
    return getUser(context, userId);
}
