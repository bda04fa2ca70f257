import type { RouteHandler } from '../route-handler';

export const notificationsHandlers: RouteHandler[] = [];
