import type { RouteHandler } from '../route-handler';

export const catalogHandlers: RouteHandler[] = [];
