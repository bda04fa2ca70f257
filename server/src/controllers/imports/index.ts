import type { RouteHandler } from '../route-handler';

export const importsHandlers: RouteHandler[] = [];
