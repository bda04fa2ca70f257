import type { RouteHandler } from '../route-handler';

export const businessHandlers: RouteHandler[] = [];
