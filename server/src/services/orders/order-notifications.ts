import {
    formatMoney,
    formatOrderEventTitle,
    type Language,
    type LocalizedText,
    type OrderEventType
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { sendNotification } from '../notifications';
import type { NewOrderEvent } from './order-event';
import type { OrderRecord } from './order-record';

type NotifiedOrder = Pick<OrderRecord, 'id' | 'code' | 'buyerId' | 'storeId' | 'status' | 'due'> &
    Partial<Pick<OrderRecord, 'batches'>>;

/** The events that change what a store has to do, with their titles for staff. Its own staff's actions are not news. */
const STORE_TITLES: Partial<Record<OrderEventType, LocalizedText>> = {
    placed: { vi: 'Đơn mới cần xác nhận', en: 'New order to confirm' },
    proof_submitted: { vi: 'Có ảnh chuyển khoản cần duyệt', en: 'Transfer photo to review' },
    points_payment_deleted: { vi: 'Tổng tiền đơn hàng đã thay đổi', en: 'An order total has changed' },
    proof_approved: { vi: 'Kho Zin đã duyệt chuyển khoản', en: 'Kho Zin approved a transfer' },
    confirmed: { vi: 'Đơn đã xác nhận, cần tạo đợt giao', en: 'Confirmed order to ship' },
    units_closed: { vi: 'Kho Zin đã bớt hàng trong đơn', en: 'Kho Zin removed units from an order' },
    batch_delivered: { vi: 'Khách đã nhận hàng', en: 'The buyer received a batch' },
    cancelled: { vi: 'Đơn hàng đã bị hủy', en: 'An order was cancelled' },
    returned: { vi: 'Đơn hàng đã được trả lại', en: 'An order was returned' }
};

function describeBalance({ status, due }: NotifiedOrder): LocalizedText | undefined {
    if (due < 0) return { vi: `Cửa hàng cần hoàn ${formatMoney(-due)}`, en: `Refund owed: ${formatMoney(-due)}` };
    if (status !== 'pending_payment') return undefined;
    return { vi: `Cần chuyển ${formatMoney(due)}`, en: `To transfer: ${formatMoney(due)}` };
}

function formatBody(order: NotifiedOrder, event: NewOrderEvent, language: Language): string {
    const batch = order.batches?.find((candidate) => candidate.number === event.batchNumber);
    const balance = describeBalance(order)?.[language];
    const isAmountRepeated = balance !== undefined && event.amount === Math.abs(order.due);
    const amount = event.amount && !isAmountRepeated ? formatMoney(event.amount) : undefined;
    return [order.code, amount, batch?.carrier, batch?.trackingNo, event.note, balance].filter(Boolean).join(' · ');
}

/** Notifies the buyer of every event, and the store of those that need its action. */
export async function notifyOrderEvent(context: Context, order: NotifiedOrder, event: NewOrderEvent): Promise<void> {
    if (order.buyerId) {
        await sendNotification(context, {
            recipients: { userIds: [order.buyerId] },
            kind: 'order',
            title: { vi: formatOrderEventTitle(event, 'vi'), en: formatOrderEventTitle(event, 'en') },
            body: { vi: formatBody(order, event, 'vi'), en: formatBody(order, event, 'en') },
            target: { type: 'order', orderId: order.id }
        });
    }
    const storeTitle = STORE_TITLES[event.type];
    if (storeTitle && event.party !== 'staff' && order.status !== 'pending_payment') {
        // Typed text stays out of staff inboxes, which outlive the buyer's account.
        const eventWithoutNote = { ...event, note: undefined };
        await sendNotification(context, {
            recipients: { storeId: order.storeId },
            kind: 'store',
            title: storeTitle,
            body: { vi: formatBody(order, eventWithoutNote, 'vi'), en: formatBody(order, eventWithoutNote, 'en') },
            target: { type: 'dealerOrder', orderId: order.id }
        });
    }
}

export function publishOrderChange(context: Context, { id, buyerId, storeId, status }: NotifiedOrder): void {
    context.events.publish({ type: 'order.changed', orderId: id, buyerId, storeId, status });
}
