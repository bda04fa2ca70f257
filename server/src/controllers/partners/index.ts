import type { RouteHandler } from '../route-handler';

export const partnersHandlers: RouteHandler[] = [];
