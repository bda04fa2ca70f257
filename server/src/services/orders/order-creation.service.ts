import {
    formatInVietnamTime,
    getProvinceName,
    getWardName,
    PAYMENT_WINDOW_HOURS,
    type BankAccount,
    type CheckoutRequest,
    type OrderAmounts
} from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import { createId } from '../../db';
import { requireFound } from '../../errors';
import type { Actor } from '../access';
import { insertOrder } from './order-creation.repository';
import { notifyOrderEvent, publishOrderChange } from './order-notifications';
import { applyOrderPoints } from './order-points';
import type { LineRecord } from './order-record';
import { buildSearchText } from './order-search';
import { reserveUnits } from './order-stock';

export type NewOrderLine = Pick<
    LineRecord,
    'productId' | 'sku' | 'partNo' | 'name' | 'unit' | 'unitPrice' | 'vatRate' | 'isVoucherEligible' | 'qty'
>;

export interface OrderDraft extends OrderAmounts {
    store: { id: string; bankAccount: BankAccount | null };
    lines: NewOrderLine[];
}

/** Creates one store's order and returns its id. The caller's transaction must hold the stock rows of the lines. */
export async function createOrder(
    context: Context,
    buyer: Actor,
    { payMethod, address, vat, note }: CheckoutRequest,
    { store, lines, ...amounts }: OrderDraft
): Promise<string> {
    const createdAt = context.clock.now();
    const isVietQr = payMethod === 'vietqr';
    const status = isVietQr && amounts.total > 0 ? 'pending_payment' : 'awaiting_confirmation';
    const identity = { id: createId(), buyerId: buyer.userId, storeId: store.id, status } as const;
    const [insertedRow] = await insertOrder(context.db, {
        codePrefix: `KZ${formatInVietnamTime(createdAt, 'yyMMdd')}`,
        nextAction: status === 'awaiting_confirmation' ? 'confirm' : null,
        payMethod,
        tier: buyer.tier,
        address: {
            ...address,
            provinceName: getProvinceName(address.province),
            wardName: getWardName(address.province, address.ward)
        },
        vat: vat ?? null,
        note: note || null,
        bankAccount: isVietQr ? store.bankAccount : null,
        searchText: buildSearchText([buyer.displayName, address.name, address.phone]),
        linesJson: JSON.stringify(lines.map((line, index) => ({ lineNumber: index + 1, ...line }))),
        expiresAt: isVietQr ? addHours(createdAt, PAYMENT_WINDOW_HOURS) : null,
        createdAt,
        ...identity,
        ...amounts
    });
    const order = { code: requireFound(insertedRow, `Order ${identity.id}`).code, due: amounts.total, ...identity };

    await reserveUnits(context, order.id, buyer.userId, lines);
    await applyOrderPoints(context, order, { delta: -amounts.pointsUsed, reason: 'order_spend', refId: order.id });
    await notifyOrderEvent(context, order, {
        type: 'placed',
        party: 'buyer',
        actorId: buyer.userId,
        amount: amounts.total
    });
    publishOrderChange(context, order);
    return order.id;
}
