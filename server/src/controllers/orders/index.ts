import type { RouteHandler } from '../route-handler';

export const ordersHandlers: RouteHandler[] = [];
