import {
    buildRouteUrl,
    calculateGoodsValue,
    isOpenOrderStatus,
    orderRoutes,
    type Batch,
    type Order,
    type OrderVoucher,
    type PaymentProof
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { assertCanReadOrder, getParties, type Actor, type Party } from '../access';
import { listBatchActions, listOrderActions, listProofActions } from './order-actions';
import { getOrderRecord } from './order-detail.repository';
import { getBatchLines, type BatchRecord, type OrderRecord, type ProofRecord } from './order-record';
import { buildVietQr } from './vietqr';

export function buildProofImageUrl(orderId: string, proofId: string): string {
    return buildRouteUrl(orderRoutes.getProofImage, { id: orderId, proofId });
}

function buildProofView(order: OrderRecord, proof: ProofRecord, parties: Party[]): PaymentProof {
    const { imageId, ...fields } = proof;
    return {
        imageUrl: imageId && buildProofImageUrl(order.id, proof.id),
        actions: listProofActions(order, proof, parties),
        ...fields
    };
}

function buildBatchView(order: OrderRecord, batch: BatchRecord, parties: Party[]): Batch {
    const { handoverId, ...fields } = batch;
    const items = getBatchLines(order, batch).map(({ sku, partNo, name, unit, imageUrl, unitPrice, qty }) => ({
        sku,
        partNo,
        name,
        unit,
        imageUrl,
        unitPrice,
        qty
    }));
    return {
        ...fields,
        items,
        goodsValue: calculateGoodsValue(items),
        handoverUrl: handoverId && buildRouteUrl(orderRoutes.getHandoverFile, { id: batch.id, fileId: handoverId }),
        handoverDocumentUrl: handoverId && buildRouteUrl(orderRoutes.getHandover, { id: batch.id }),
        actions: listBatchActions(order, batch, parties)
    };
}

function buildVoucherViews(order: OrderRecord): OrderVoucher[] {
    const eligibleLines = order.items.filter((line) => line.isVoucherEligible && line.closedQty < line.qty);
    if (isOpenOrderStatus(order.status)) {
        return eligibleLines.map(({ sku, name }) => ({ sku, name, status: 'coming', code: null }));
    }
    return eligibleLines.flatMap(({ productId, sku, name }) =>
        order.vouchers
            .filter((voucher) => voucher.productId === productId)
            .map(({ status, code }) => ({ sku, name, status, code }))
    );
}

/** Returns the order as `actor` may see it. */
export async function getOrder(context: Context, actor: Actor, orderId: string): Promise<Order> {
    const order = await getOrderRecord(context.db, orderId);
    assertCanReadOrder(actor, order);
    const parties = getParties(actor, order);
    const isStoreSide = parties.some((party) => party !== 'buyer');
    return {
        serverTime: context.clock.now().toISOString(),
        actions: listOrderActions(order, parties),
        ...order,
        items: order.items.map(({ productId, ...line }) => line),
        proofs: order.proofs.map((proof) => buildProofView(order, proof, parties)),
        batches: order.batches.map((batch) => buildBatchView(order, batch, parties)),
        timeline: isStoreSide ? order.timeline : order.timeline.map((event) => ({ ...event, actorName: null })),
        vouchers: parties.includes('buyer') ? buildVoucherViews(order) : [],
        vietqr:
            order.status === 'pending_payment' && order.bankAccount
                ? buildVietQr(order.bankAccount, order.due, order.code)
                : null
    };
}
