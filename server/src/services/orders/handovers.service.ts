import { buildRouteUrl, orderRoutes, type Batch, type PagedDocument } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { assertCanReadOrder, type Actor } from '../access';
import { deleteDocument, describeDocument, prepareDocument, readDocumentFile, storeDocument } from '../documents';
import type { FileContent } from '../files';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { getBatchOrderId, getStoreLocation, updateBatchRow } from './batches.repository';
import { changeBatch } from './batches.service';
import { createHandoverForm } from './handover-form';
import { authorizeBatchAction } from './order-actions';
import { getOrderRecord } from './order-detail.repository';
import { requireBatch, type BatchRecord, type OrderRecord } from './order-record';

const HANDOVER_LIMIT: RateLimit = { name: 'handover', limit: 120, windowSeconds: 600 };

async function getReadableBatch(
    { db }: Context,
    actor: Actor,
    batchId: string
): Promise<{ order: OrderRecord; batch: BatchRecord }> {
    const order = await getOrderRecord(db, await getBatchOrderId(db, batchId));
    assertCanReadOrder(actor, order);
    return { order, batch: requireBatch(order, batchId) };
}

async function getHandoverId(context: Context, actor: Actor, batchId: string): Promise<string> {
    const { batch } = await getReadableBatch(context, actor, batchId);
    return requireFound(batch.handoverId, `The handover record of batch ${batchId}`);
}

function buildBaseName(order: OrderRecord, batch: BatchRecord): string {
    return `bien-ban-${order.code}-dot-${batch.number}`;
}

export async function attachHandover(context: Context, actor: Actor, batchId: string, bytes: Buffer): Promise<Batch> {
    // Authorized before the rendering, which is expensive, and again under the lock.
    const current = await getReadableBatch(context, actor, batchId);
    authorizeBatchAction(actor, current.order, current.batch, 'attach_handover');
    await consumeRateLimit(context, HANDOVER_LIMIT, actor.userId);
    const document = await prepareDocument(bytes);

    const request = { actor, batchId, action: 'attach_handover' } as const;
    const order = await changeBatch(context, request, async (context, batch, order) => {
        const handoverId = await storeDocument(context, document, buildBaseName(order, batch));
        await updateBatchRow(context.db, batchId, { handoverId });
        if (batch.handoverId) await deleteDocument(context, batch.handoverId);
        return { type: 'handover_attached' };
    });
    return requireBatch(order, batchId);
}

export async function describeHandover(context: Context, actor: Actor, batchId: string): Promise<PagedDocument> {
    return describeDocument(context, await getHandoverId(context, actor, batchId), (fileId) =>
        buildRouteUrl(orderRoutes.getHandoverFile, { id: batchId, fileId })
    );
}

export async function readHandoverFile(
    context: Context,
    actor: Actor,
    batchId: string,
    fileId: string
): Promise<FileContent> {
    return readDocumentFile(context, await getHandoverId(context, actor, batchId), fileId);
}

export async function printHandoverForm(
    context: Context,
    actor: Actor,
    batchId: string
): Promise<FileContent & { content: Buffer }> {
    const { order, batch } = await getReadableBatch(context, actor, batchId);
    authorizeBatchAction(actor, order, batch, 'print_handover');
    await consumeRateLimit(context, HANDOVER_LIMIT, actor.userId);
    const content = await createHandoverForm({
        order,
        batch,
        recipient: requireFound(order.address, `The address of order ${order.code}`),
        storeLocation: await getStoreLocation(context.db, order.storeId),
        date: batch.shippedAt ?? context.clock.now()
    });
    return { content, contentType: 'application/pdf', name: `${buildBaseName(order, batch)}.pdf` };
}
