import { z } from 'zod';
import type { LocalizedText } from '../core';
import type { Tone } from '../design';

export const ORDER_STATUSES = [
    'pending_payment',
    'awaiting_confirmation',
    'confirmed',
    'shipping',
    'delivered',
    'cancelled'
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.output<typeof orderStatusSchema>;

export const ORDER_STATUS_LABELS: Record<OrderStatus, LocalizedText> = {
    pending_payment: { vi: 'Chờ thanh toán', en: 'Awaiting payment' },
    awaiting_confirmation: { vi: 'Chờ xác nhận', en: 'Awaiting confirmation' },
    confirmed: { vi: 'Đã xác nhận', en: 'Confirmed' },
    shipping: { vi: 'Đang giao', en: 'Shipping' },
    delivered: { vi: 'Đã giao', en: 'Delivered' },
    cancelled: { vi: 'Đã hủy', en: 'Cancelled' }
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
    pending_payment: 'amber',
    awaiting_confirmation: 'violet',
    confirmed: 'blue',
    shipping: 'green',
    delivered: 'cyan',
    cancelled: 'red'
};

const ORDER_TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
    pending_payment: ['awaiting_confirmation', 'cancelled'],
    awaiting_confirmation: ['pending_payment', 'confirmed', 'cancelled'],
    confirmed: ['shipping', 'cancelled'],
    // An order is confirmed again when every shipped batch has been returned.
    shipping: ['confirmed', 'delivered'],
    // Only as an admin's return.
    delivered: ['cancelled'],
    cancelled: []
};

export function isLegalOrderTransition(from: OrderStatus, to: OrderStatus): boolean {
    return ORDER_TRANSITIONS[from].includes(to);
}

export function isUnconfirmedStatus(status: OrderStatus): boolean {
    return status === 'pending_payment' || status === 'awaiting_confirmation';
}

export function isFulfillmentStatus(status: OrderStatus): boolean {
    return status === 'confirmed' || status === 'shipping';
}

export function isOpenOrderStatus(status: OrderStatus): boolean {
    return isUnconfirmedStatus(status) || isFulfillmentStatus(status);
}
