import type { RouteHandler } from '../route-handler';

export const accountHandlers: RouteHandler[] = [];
