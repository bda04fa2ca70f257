import {
    calculateGoodsValue,
    isUnconfirmedStatus,
    type CartStore,
    type Order,
    type OrderAction,
    type OrderLine,
    type PaymentProof
} from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import { randomInt, randomUUID } from 'node:crypto';
import { CATALOG_STORE } from './fixtures/catalog';

export const DELIVERY_ADDRESS = {
    name: 'Khách thử',
    phone: '0900000001',
    province: '01',
    ward: '00004',
    street: '1 Đường Mẫu'
};

export function buildCartStore(overrides: Partial<CartStore> = {}): CartStore {
    return {
        ...CATALOG_STORE,
        sameProvinceFee: 30_000,
        otherProvinceFee: 45_000,
        freeShippingFrom: null,
        acceptsVietQr: true,
        isOwnStore: false,
        ...overrides
    };
}

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
    const sku = overrides.sku ?? '06455-K66-V01';
    const quantities = { qty: 2, batchedQty: 0, shippedQty: 0, deliveredQty: 0, closedQty: 0 };
    const part = { sku, partNo: sku, name: 'Bộ má phanh trước', unit: 'Bộ', imageUrl: null };
    return { ...part, ...quantities, unitPrice: 100_000, vatRate: 10, isVoucherEligible: false, ...overrides };
}

export function buildProof(overrides: Partial<PaymentProof> = {}): PaymentProof {
    return {
        id: randomUUID(),
        orderId: randomUUID(),
        kind: 'transfer',
        status: 'submitted',
        amount: 230_000,
        claimedAmount: null,
        imageUrl: null,
        rejectionReason: null,
        createdAt: new Date().toISOString(),
        actions: ['delete'],
        ...overrides
    };
}

/** Applies `changes` to `order` in place, and recalculates its amounts and its buyer's actions. */
export function updateOrder(order: Order, changes: Partial<Order> = {}): Order {
    const { status, items, shippingFee, pointsUsed, cashAccepted, payMethod } = Object.assign(order, changes);
    const subtotal = calculateGoodsValue(items);
    const total = subtotal + shippingFee - pointsUsed;
    const due = (status === 'cancelled' ? 0 : total) - cashAccepted;
    const actions: OrderAction[] = [];
    if (status === 'pending_payment') actions.push('pay');
    if (payMethod === 'vietqr' && (due > 0 || status === 'cancelled')) actions.push('upload_proof');
    if (status === 'delivered' && !order.review) actions.push('rate');
    if (isUnconfirmedStatus(status)) actions.push('cancel');
    const vietqr = status === 'pending_payment' ? `${order.code}:${due}` : null;
    return Object.assign(order, { subtotal, total, due, refundOwed: Math.max(0, -due), actions, vietqr });
}

/** Returns a VietQR order for 230,000 that awaits payment, unless `overrides` says otherwise. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
    const now = new Date().toISOString();
    const order: Order = {
        id: randomUUID(),
        code: `KZ${randomInt(100_000_000, 999_999_999)}`,
        buyerId: null,
        storeId: CATALOG_STORE.id,
        store: CATALOG_STORE,
        buyer: { displayName: DELIVERY_ADDRESS.name, tier: 'RETAIL', businessType: null },
        address: { ...DELIVERY_ADDRESS, provinceName: 'Hà Nội', wardName: 'Phường Ba Đình' },
        status: 'pending_payment',
        payMethod: 'vietqr',
        tier: 'RETAIL',
        items: [buildOrderLine()],
        subtotal: 0,
        shippingFee: 30_000,
        pointsUsed: 0,
        total: 0,
        due: 0,
        refundOwed: 0,
        codToCollect: 0,
        cashAccepted: 0,
        cashRefunded: 0,
        bankAccount: {
            bankBin: '000000',
            bankName: 'Ngân hàng Mẫu',
            accountNumber: '0000000099',
            accountHolder: 'DAI LY'
        },
        vietqr: null,
        vat: null,
        note: null,
        paymentDeadline: addHours(now, 24).toISOString(),
        nextAction: null,
        waitingSince: now,
        createdAt: now,
        serverTime: now,
        deliveredAt: null,
        proofs: [],
        batches: [],
        timeline: [],
        vouchers: [],
        review: null,
        actions: []
    };
    return updateOrder(order, overrides);
}
