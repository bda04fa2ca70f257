import type { ManagedReview, ReviewInput, ReviewStatus } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import { assertCanManageStore, type Actor } from '../access';
import { recordAudit } from '../audit';
import { addToStoreRating } from '../stores';
import { insertReview, lockReview, updateReview } from './reviews.repository';

type ModerationAction = 'report' | 'dismiss_report' | 'hide';

const MODERATION_TRANSITIONS: Record<ModerationAction, { from: ReviewStatus[]; to: ReviewStatus }> = {
    report: { from: ['published'], to: 'reported' },
    dismiss_report: { from: ['reported'], to: 'kept' },
    hide: { from: ['published', 'reported', 'kept'], to: 'hidden' }
};

export async function addReview(
    { db, clock }: Context,
    { id: orderId, storeId }: { id: string; storeId: string },
    input: ReviewInput
): Promise<void> {
    await insertReview(db, { ...input, id: createId(), orderId, storeId, status: 'published', createdAt: clock.now() });
    await addToStoreRating(db, storeId, input.rating, 1);
}

async function saveReviewStatus(context: Context, review: ManagedReview): Promise<void> {
    const { id, storeId, status, reportReason } = review;
    await updateReview(context.db, id, { status, reportReason });
    if (status === 'hidden') await addToStoreRating(context.db, storeId, -review.rating, -1);
    context.events.publish({ type: 'data.changed', topic: 'queues', audience: { storeId, admins: true } });
}

/** Hides the review of an order that is no longer delivered, if it has one. */
export async function withdrawOrderReview(context: Context, orderId: string): Promise<void> {
    const review = await lockReview(context.db, 'orderId', orderId);
    if (review && review.status !== 'hidden') await saveReviewStatus(context, { ...review, status: 'hidden' });
}

export function moderateReview(
    context: Context,
    actor: Actor,
    reviewId: string,
    { action, reason }: { action: ModerationAction; reason?: string }
): Promise<ManagedReview> {
    return runInTransaction(context, async (context) => {
        const review = requireFound(await lockReview(context.db, 'id', reviewId), `Review ${reviewId}`);
        assertCanManageStore(actor, review.storeId);
        const { from, to } = MODERATION_TRANSITIONS[action];
        if (!from.includes(review.status)) {
            throw new AppError('review_state_conflict', `Cannot ${action} a review with status ${review.status}.`);
        }
        const moderatedReview = { ...review, status: to, reportReason: reason ?? review.reportReason };
        await saveReviewStatus(context, moderatedReview);
        await recordAudit(context, {
            actorId: actor.userId,
            action: `review.${action}`,
            entityId: reviewId,
            entityLabel: review.orderCode,
            before: { status: review.status },
            after: { status: to }
        });
        return moderatedReview;
    });
}
