import crypto from 'node:crypto';
import { formatVoucherCode, VOUCHER_CODE_CAPACITY, type VoucherStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { sendNotification } from '../notifications';
import { insertVouchers, updateVoucherStatus, voidIssuedVouchers } from './vouchers.repository';

const SECRET_BYTES = 16;
const MAX_DRAW_ATTEMPTS = 200;

interface VoucherOrder {
    id: string;
    code: string;
    buyerId: string | null;
}

async function insertWithUniqueCodes(context: Context, order: VoucherOrder, productIds: number[]): Promise<void> {
    let pendingProductIds = productIds;
    for (let attempt = 0; attempt < MAX_DRAW_ATTEMPTS; attempt++) {
        const insertedProductIds = await insertVouchers(
            context.db,
            pendingProductIds.map((productId) => ({
                id: createId(),
                code: formatVoucherCode(crypto.randomInt(VOUCHER_CODE_CAPACITY)),
                secret: crypto.randomBytes(SECRET_BYTES).toString('hex'),
                orderId: order.id,
                productId,
                buyerId: order.buyerId,
                status: 'issued',
                createdAt: context.clock.now()
            }))
        );
        pendingProductIds = pendingProductIds.filter((productId) => !insertedProductIds.includes(productId));
        if (pendingProductIds.length === 0) return;
    }
    throw new Error(`No unused voucher code was found in ${MAX_DRAW_ATTEMPTS} attempts.`);
}

function publishVoucherChange(context: Context, buyerId: string): void {
    context.events.publish({ type: 'data.changed', topic: 'vouchers', audience: { userIds: [buyerId] } });
}

/** Issues one installation voucher for each of the order's lines in `productIds`, and notifies the buyer. */
export async function issueVouchers(context: Context, order: VoucherOrder, productIds: number[]): Promise<void> {
    const voucherCount = productIds.length;
    if (!order.buyerId || voucherCount === 0) return;
    await insertWithUniqueCodes(context, order, productIds);
    await sendNotification(context, {
        recipients: { userIds: [order.buyerId] },
        kind: 'voucher',
        title: {
            vi: `Bạn có ${voucherCount} phiếu lắp đặt miễn phí`,
            en: `You have ${voucherCount} free installation ${voucherCount === 1 ? 'voucher' : 'vouchers'}`
        },
        body: {
            vi: `Mang phụ tùng của đơn ${order.code} đến điểm lắp đặt bất kỳ để được lắp miễn phí.`,
            en: `Take the parts of order ${order.code} to any service partner for free installation.`
        },
        target: { type: 'vouchers' }
    });
    publishVoucherChange(context, order.buyerId);
}

/** Voids the order's unused vouchers; redeemed ones stay as they are. */
export async function voidOrderVouchers(context: Context, order: VoucherOrder): Promise<void> {
    await voidIssuedVouchers(context.db, order.id);
    if (order.buyerId) publishVoucherChange(context, order.buyerId);
}

/** The caller must hold a lock that covers the voucher. */
export async function setVoucherStatus(
    context: Context,
    voucher: { id: string; buyerId: string | null },
    status: Exclude<VoucherStatus, 'issued'>
): Promise<void> {
    await updateVoucherStatus(context.db, voucher.id, status);
    if (voucher.buyerId) publishVoucherChange(context, voucher.buyerId);
}
