import type { RouteHandler } from '../route-handler';
import { batchHandlers } from './batches.controller';
import { orderListHandlers } from './order-lists.controller';
import { orderHandlers } from './orders.controller';
import { paymentHandlers } from './payments.controller';
import { reviewHandlers } from './reviews.controller';

export const ordersHandlers: RouteHandler[] = [
    ...orderHandlers,
    ...orderListHandlers,
    ...paymentHandlers,
    ...batchHandlers,
    ...reviewHandlers
];
