import type { RouteHandler } from '../route-handler';

export const diagramsHandlers: RouteHandler[] = [];
