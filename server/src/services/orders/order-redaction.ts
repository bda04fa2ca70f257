import { isOpenOrderStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { deleteDocument } from '../documents';
import { deleteFiles } from '../files';
import { clearReviewText } from '../reviews';
import { hasWaitingProof, type OrderRecord } from './order-record';
import { clearOrderPersonalData } from './orders.repository';

/**
 * Removes an erased buyer's contact, invoice request, photos, handover records and typed text; amounts stay.
 * An order that is under way, or has a proof or refund unsettled, keeps them until it closes.
 */
export async function redactOrderIfClosed(context: Context, order: OrderRecord): Promise<void> {
    if (isOpenOrderStatus(order.status) || hasWaitingProof(order) || order.refundOwed > 0) return;
    await clearOrderPersonalData(context.db, order.id);
    await clearReviewText(context.db, order.id);
    await deleteFiles(
        context,
        order.proofs.flatMap((proof) => proof.imageId ?? [])
    );
    for (const { handoverId } of order.batches) {
        if (handoverId) await deleteDocument(context, handoverId);
    }
}
