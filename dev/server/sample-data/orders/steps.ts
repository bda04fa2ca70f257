import { formatInVietnamTime, getRemainingQty, MAX_PAGE_SIZE, type Order, type ReviewInput } from '@kho-zin/contract';
import { requireFound } from '../../../../server/src/errors';
import type { Actor } from '../../../../server/src/services/access';
import { listOrderInvoices, recordSignedInvoice } from '../../../../server/src/services/invoices';
import * as orders from '../../../../server/src/services/orders';
import type { SampleContext } from '../sample-context';
import { drawBankReceipt, drawSignedHandover, drawSignedInvoice } from './pictures';

const CARRIERS = ['Chuyển phát Mẫu', 'Nhà xe Tuyến Mẫu'];

interface StepInput {
    context: SampleContext;
    order: Order;
    buyer: Actor;
    staff: Actor;
}

export interface Step {
    /** The usual time since the previous step. */
    delayHours: number;
    run(input: StepInput): Promise<unknown>;
}

function getLastProof(order: Order): { id: string; proofId: string; amount: number } {
    const { id: proofId, amount } = requireFound(order.proofs.at(-1), `A proof of order ${order.code}`);
    return { id: order.id, proofId, amount };
}

function getLastBatch(order: Order) {
    return requireFound(order.batches.at(-1), `A batch of order ${order.code}`);
}

/** Uploads a receipt for `ratio` of the total. */
export function uploadReceipt(ratio = 1): Step {
    return {
        delayHours: 0.2,
        async run({ context, order, buyer }) {
            const amount = Math.round(order.total * ratio);
            const photoBytes = await drawBankReceipt(order, amount, context.clock.now());
            await orders.uploadProof(context, buyer, order.id, { photoBytes, amount });
        }
    };
}

/** Creates a batch from `ratio` of the lines that have units remaining. */
export function packLines(ratio = 1): Step {
    return {
        delayHours: 1,
        run({ context, order, staff }) {
            const items = order.items
                .map((line) => ({ sku: line.sku, qty: getRemainingQty(line) }))
                .filter((item) => item.qty > 0);
            return orders.createBatch(context, staff, order.id, {
                items: items.slice(0, Math.ceil(items.length * ratio)),
                carrier: CARRIERS[order.tier === 'RETAIL' ? 0 : 1],
                trackingNo: `VD${order.code.slice(2)}${order.batches.length + 1}`
            });
        }
    };
}

export function rateStore(rating: ReviewInput['rating'], comment: string): Step {
    return {
        delayHours: 4,
        run: ({ context, order, buyer }) => orders.rateOrder(context, buyer, order.id, { rating, comment })
    };
}

export const APPROVE: Step = {
    delayHours: 0.4,
    run: ({ context, order, staff }) =>
        orders.approveProof(context, staff, getLastProof(order), getLastProof(order).amount)
};
export const REJECT: Step = {
    delayHours: 1,
    run: ({ context, order, staff }) =>
        orders.rejectProof(context, staff, getLastProof(order), 'Chưa thấy tiền về tài khoản')
};
export const RECORD_TRANSFER: Step = {
    delayHours: 0.5,
    run: ({ context, order, staff }) => orders.recordTransfer(context, staff, order.id, { amount: order.due })
};
export const CONFIRM: Step = {
    delayHours: 0.4,
    run: ({ context, order, staff }) => orders.confirmOrder(context, staff, order.id)
};
export const SHIP: Step = {
    delayHours: 2,
    run: ({ context, order, staff }) => orders.shipBatch(context, staff, getLastBatch(order).id, {})
};
export const ATTACH_HANDOVER: Step = {
    delayHours: 0.1,
    async run({ context, order, staff }) {
        const batch = getLastBatch(order);
        await orders.attachHandover(context, staff, batch.id, await drawSignedHandover(order, batch));
    }
};
export const DELIVER: Step = {
    delayHours: 21,
    run: ({ context, order, staff }) => orders.deliverBatch(context, staff, getLastBatch(order).id)
};
export const SIGN_INVOICES: Step = {
    delayHours: 0.2,
    async run({ context, order, staff }) {
        const { items } = await listOrderInvoices(context, staff, order.id, { limit: MAX_PAGE_SIZE });
        for (const invoice of items) {
            const numbering = {
                series: `1C${formatInVietnamTime(invoice.createdAt, 'yy')}TKZ`,
                number: `${order.code.slice(-3)}${invoice.batchNumber}`.padStart(8, '0')
            };
            const bytes = await drawSignedInvoice(order, invoice, numbering);
            await recordSignedInvoice(context, staff, invoice.id, { ...numbering, bytes });
        }
    }
};
export const RETURN_PARCEL: Step = {
    delayHours: 45,
    run: ({ context, order, staff }) =>
        orders.returnBatch(context, staff, getLastBatch(order).id, 'Không liên lạc được người nhận')
};
export const RECORD_CASH: Step = {
    delayHours: 2,
    run: ({ context, order, staff }) => orders.recordCash(context, staff, order.id, { amount: order.codToCollect })
};
export const CLOSE_LAST_LINE: Step = {
    delayHours: 1,
    run: ({ context, order, staff }) =>
        orders.closeUnits(context, staff, order.id, { items: order.items.slice(-1), reason: 'Hãng tạm hết hàng' })
};
export const CANCEL: Step = {
    delayHours: 0.3,
    run: ({ context, order, buyer }) => orders.cancelOrder(context, buyer, order.id, 'Đặt nhầm đời xe')
};
export const DECLINE: Step = {
    delayHours: 1,
    run: ({ context, order, staff }) => orders.cancelOrder(context, staff, order.id, 'Hàng trong kho bị móp vỏ hộp')
};
export const RETURN_ORDER: Step = {
    delayHours: 24,
    run: ({ context, order }) =>
        orders.cancelOrder(context, context.actors.admin, order.id, 'Giao sai mã, khách đã trả hàng')
};
export const PAY_REFUND: Step = {
    delayHours: 2,
    run: ({ context, order, staff }) => orders.recordRefund(context, staff, order.id, { amount: order.refundOwed })
};
export const EXPIRE: Step = { delayHours: 24.1, run: ({ context }) => orders.expireUnpaidOrders(context) };
