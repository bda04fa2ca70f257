import type { RouteHandler } from '../route-handler';

export const storesHandlers: RouteHandler[] = [];
