import type { Translation } from '../translation';
import type { orders as vietnamese } from '../vi/orders';

export const orders: Translation<typeof vietnamese> = {};
