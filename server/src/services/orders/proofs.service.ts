import {
    isUnconfirmedStatus,
    MAX_PROOF_REJECTIONS,
    PAYMENT_EXTENSION_HOURS,
    type ImageVariant,
    type Order
} from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { assertCanReadOrder, type Actor } from '../access';
import { deleteFiles, encodeImage, readPrivateFile, storeFile, type FileContent } from '../files';
import type { IdempotencyKey } from '../idempotency';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { authorizeOrderAction, authorizeProofAction } from './order-actions';
import { changeOrderAsActor } from './order-change.service';
import { getOrderRecord } from './order-detail.repository';
import { SYSTEM_AUTHOR, type EventAuthor } from './order-event';
import { applyOrderPoints } from './order-points';
import { requireProof, type OrderRecord } from './order-record';
import { applyOrderEvent } from './order-status.service';
import { postponeExpiry, updateOrder } from './orders.repository';
import { acceptPayment } from './payments.service';
import { insertProof, updateProof } from './proofs.repository';

const PROOF_UPLOAD_LIMIT: RateLimit = { name: 'proof-upload', limit: 60, windowSeconds: 600 };

/** The route parameters of a proof: `id` is the order's. */
interface ProofReference {
    id: string;
    proofId: string;
}

function extendPaymentWindow({ db, clock }: Context, orderId: string): Promise<void> {
    return postponeExpiry(db, orderId, addHours(clock.now(), PAYMENT_EXTENSION_HOURS));
}

export async function uploadProof(
    context: Context,
    actor: Actor,
    orderId: string,
    { photoBytes, amount }: { photoBytes: Buffer; amount: number },
    idempotencyKey: IdempotencyKey | null = null
): Promise<Order> {
    assertCanReadOrder(actor, await getOrderRecord(context.db, orderId));
    await consumeRateLimit(context, PROOF_UPLOAD_LIMIT, actor.userId);
    const photo = await encodeImage(photoBytes, { kind: 'photo' });
    return changeOrderAsActor(context, { actor, orderId, idempotencyKey }, async (context, order) => {
        const author = authorizeOrderAction(actor, order, 'upload_proof');
        await insertProof(context.db, {
            orderId,
            kind: 'transfer',
            status: 'submitted',
            amount,
            claimedAmount: amount,
            // No owner: the photo outlives an erased account until the order closes, and is then redacted with it.
            imageId: await storeFile(context, photo, { isPublic: false, ownerId: null }),
            createdAt: context.clock.now()
        });
        await applyOrderEvent(context, orderId, { ...author, type: 'proof_submitted', amount });
    });
}

export async function readProofImage(
    context: Context,
    actor: Actor,
    { id: orderId, proofId }: ProofReference,
    variant: ImageVariant
): Promise<FileContent> {
    const order = await getOrderRecord(context.db, orderId);
    assertCanReadOrder(actor, order);
    const { imageId } = requireProof(order, proofId);
    return readPrivateFile(context, requireFound(imageId, `The image of proof ${proofId}`), variant);
}

export function approveProof(
    context: Context,
    actor: Actor,
    { id: orderId, proofId }: ProofReference,
    amount: number
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        const author = authorizeProofAction(actor, order, requireProof(order, proofId), 'approve');
        await updateProof(context.db, proofId, { status: 'approved', amount });
        await acceptPayment(context, order, { ...author, type: 'proof_approved', amount });
    });
}

export function rejectProof(
    context: Context,
    actor: Actor,
    { id: orderId, proofId }: ProofReference,
    reason: string
): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        const author = authorizeProofAction(actor, order, requireProof(order, proofId), 'reject');
        await updateProof(context.db, proofId, { status: 'rejected', rejectionReason: reason });
        await extendPaymentWindow(context, orderId);
        const { status, due, proofs } = await applyOrderEvent(context, orderId, {
            ...author,
            type: 'proof_rejected',
            note: reason
        });
        const rejectionCount = proofs.filter((proof) => proof.status === 'rejected').length;
        if (isUnconfirmedStatus(status) && due > 0 && rejectionCount >= MAX_PROOF_REJECTIONS) {
            await applyOrderEvent(context, orderId, { ...SYSTEM_AUTHOR, type: 'rejection_limit_reached' });
        }
    });
}

async function refundPointsPayment(context: Context, order: OrderRecord, author: EventAuthor): Promise<void> {
    const { id, pointsUsed } = order;
    await updateOrder(context.db, id, { pointsUsed: 0 });
    await extendPaymentWindow(context, id);
    await applyOrderPoints(context, order, { delta: pointsUsed, reason: 'payment_delete_refund', refId: id });
    await applyOrderEvent(context, id, { ...author, type: 'points_payment_deleted', amount: pointsUsed });
}

/** Deletes an unreviewed photo or the points payment. Deleting it again succeeds and changes nothing. */
export function deleteProof(context: Context, actor: Actor, { id: orderId, proofId }: ProofReference): Promise<Order> {
    return changeOrderAsActor(context, { actor, orderId }, async (context, order) => {
        const proof = requireProof(order, proofId);
        if (proof.status === 'deleted') return;
        const author = authorizeProofAction(actor, order, proof, 'delete');
        await updateProof(context.db, proofId, { status: 'deleted' });
        if (proof.imageId) await deleteFiles(context, [proof.imageId]);
        if (proof.kind === 'points') await refundPointsPayment(context, order, author);
        else await applyOrderEvent(context, orderId, { ...author, type: 'proof_deleted' });
    });
}
