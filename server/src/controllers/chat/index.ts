import type { RouteHandler } from '../route-handler';

export const chatHandlers: RouteHandler[] = [];
