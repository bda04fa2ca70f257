import type { Language } from '../core';
import { formatMoney } from '../text';
import type { Batch } from './batch.schemas';
import type { OrderHeader } from './order.schemas';
import { paymentRoutes } from './payment.routes';

/** The route of each action that records money moved outside the app. */
export const PAYMENT_RECORD_ROUTES = {
    record_transfer: paymentRoutes.recordTransfer,
    record_cash: paymentRoutes.recordCash,
    pay_refund: paymentRoutes.recordRefund
};
export type PaymentRecordAction = keyof typeof PAYMENT_RECORD_ROUTES;

/** Returns the amount that settles `action`. `batch` limits COD cash to one batch. */
export function getSettlingAmount(action: PaymentRecordAction, order: OrderHeader, batch?: Batch): number {
    if (action === 'pay_refund') return order.refundOwed;
    if (action === 'record_cash') return batch?.codAmount ?? order.codToCollect;
    return Math.max(order.due, 0);
}

/** Returns the warning to confirm before `amount` is booked, or null when it equals `expectedAmount`. */
export function describeAmountMismatch(amount: number, expectedAmount: number, language: Language): string | null {
    if (amount === expectedAmount) return null;
    const difference = formatMoney(Math.abs(amount - expectedAmount));
    const expected = formatMoney(expectedAmount);
    const shortfall = {
        vi: `Còn thiếu ${difference} so với ${expected}. Số tiền đã ghi nhận không sửa lại được.`,
        en: `This is ${difference} short of ${expected}. A recorded amount cannot be changed.`
    };
    const excess = {
        vi: `Dư ${difference} so với ${expected}; cửa hàng phải hoàn phần khách trả thừa cho đơn. Số tiền đã ghi nhận không sửa lại được.`,
        en: `This is ${difference} over ${expected}; the store must refund any overpayment of the order. A recorded amount cannot be changed.`
    };
    return (amount < expectedAmount ? shortfall : excess)[language];
}
