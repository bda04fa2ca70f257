import type { RouteHandler } from '../route-handler';

export const adminHandlers: RouteHandler[] = [];
