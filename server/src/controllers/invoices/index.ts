import type { RouteHandler } from '../route-handler';

export const invoicesHandlers: RouteHandler[] = [];
