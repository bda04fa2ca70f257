import { calculateGoodsValue, type Order } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { getSettings } from '../settings';
import { addVatAmounts, sumVatTotals, type UntaxedLine } from './invoice-amounts';
import { getSeller, insertInvoice, sumInvoicedAmounts } from './invoices.repository';

type InvoicedOrder = Pick<Order, 'id' | 'storeId' | 'vat' | 'shippingFee' | 'pointsUsed' | 'bankAccount'>;

async function buildShippingLines(context: Context, shippingFee: number): Promise<UntaxedLine[]> {
    if (shippingFee === 0) return [];
    const { defaultVatRate: vatRate } = await getSettings(context);
    return [{ partNo: null, name: 'Phí giao hàng', unit: 'Lần', qty: 1, unitPrice: shippingFee, vatRate }];
}

/**
 * Creates the invoice of a delivered batch if the order has a VAT request. The caller holds the order's lock.
 *
 * The first invoice takes the whole shipping fee, and each takes as many of the remaining points as its goods allow.
 * Unlike pro rata shares, these still add up to the order when units are closed after an invoice exists.
 */
export async function issueBatchInvoice(
    context: Context,
    order: InvoicedOrder,
    batch: { number: number; lines: UntaxedLine[] }
): Promise<void> {
    if (!order.vat) return;
    const { db, clock } = context;
    const invoiced = await sumInvoicedAmounts(db, order.id);
    const subtotal = calculateGoodsValue(batch.lines);
    const shippingFee = order.shippingFee - invoiced.shippingFee;
    const goodsLines = batch.lines.map(({ partNo, name, unit, qty, unitPrice, vatRate }) => ({
        partNo,
        name,
        unit,
        qty,
        unitPrice,
        vatRate
    }));
    const lines = addVatAmounts([...goodsLines, ...(await buildShippingLines(context, shippingFee))]);

    await insertInvoice(db, {
        id: createId(),
        orderId: order.id,
        batchNumber: batch.number,
        storeId: order.storeId,
        status: 'draft',
        seller: JSON.stringify({ ...(await getSeller(db, order.storeId)), bankAccount: order.bankAccount }),
        buyer: JSON.stringify(order.vat),
        lines: JSON.stringify(lines),
        subtotal,
        shippingFee,
        pointsUsed: Math.min(order.pointsUsed - invoiced.pointsUsed, subtotal),
        vatAmount: sumVatTotals(lines).vatAmount,
        createdAt: clock.now()
    });
}
