import type { RouteHandler } from '../route-handler';

export const searchHandlers: RouteHandler[] = [];
