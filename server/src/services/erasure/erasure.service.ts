import { runInTransaction, type Context } from '../../context';
import { endSessions } from '../auth';
import { deleteFiles } from '../files';
import { releaseBuyerOrders } from '../orders';
import { releasePartnerMembership } from '../partners';
import { redactReversalReasons } from '../redemptions';
import { deleteMissesNamingUser } from '../search';
import { releaseStoreMembership } from '../stores';
import { getErasureCutoff, isPastDeletionGrace, lockUserRecord } from '../users';
import { voidOrderVouchers } from '../vouchers';
import {
    deleteUserRecord,
    findBuyerConversations,
    findDueUserIds,
    findOrdersWithUnusedVouchers,
    lockOwnedFileIds
} from './erasure.repository';

/** Needs a transaction. */
async function eraseAccount(context: Context, userId: string): Promise<void> {
    const { db, events } = context;
    const user = await lockUserRecord(db, userId);
    // A cancellation that began just before the deadline may have committed since the account was listed.
    if (!user || !isPastDeletionGrace(context, user.deletionRequestedAt)) return;

    await endSessions(context, { userId });
    await deleteMissesNamingUser(db, user);
    await releaseStoreMembership(context, userId);
    await releasePartnerMembership(context, userId);
    await redactReversalReasons(db, userId);
    await releaseBuyerOrders(context, userId);
    for (const order of await findOrdersWithUnusedVouchers(db, userId)) await voidOrderVouchers(context, order);
    for (const { id, storeId } of await findBuyerConversations(db, userId)) {
        events.publish({ type: 'conversation.changed', conversationId: id, audience: { storeId } });
    }
    await deleteFiles(context, await lockOwnedFileIds(db, userId));
    await deleteUserRecord(db, userId);
    events.publish({ type: 'data.changed', topic: 'queues', audience: { admins: true } });
}

/**
 * Erases every account whose grace period has ended, and returns their number.
 * Each has its own transaction, so a failure is reported only after the others are erased.
 */
export async function eraseDueAccounts(context: Context): Promise<number> {
    const userIds = await findDueUserIds(context.db, getErasureCutoff(context));
    let failureCount = 0;
    for (const userId of userIds) {
        try {
            await runInTransaction(context, (context) => eraseAccount(context, userId));
        } catch (error) {
            context.logger.error({ error, userId }, 'Account erasure failed');
            failureCount++;
        }
    }
    if (failureCount > 0)
        throw new Error(`${failureCount} of ${userIds.length} accounts failed; the log has their ids.`);
    return userIds.length;
}
