import { accountHandlers } from './account';
import { adminHandlers } from './admin';
import { authHandlers } from './auth.controller';
import { businessHandlers } from './business';
import { catalogHandlers } from './catalog';
import { chatHandlers } from './chat';
import { diagramsHandlers } from './diagrams';
import { importsHandlers } from './imports';
import { invoicesHandlers } from './invoices';
import { mediaHandlers } from './media.controller';
import { notificationsHandlers } from './notifications';
import { ordersHandlers } from './orders';
import { partnersHandlers } from './partners';
import { pointsHandlers } from './points.controller';
import type { RouteHandler } from './route-handler';
import { searchHandlers } from './search';
import { settingsHandlers } from './settings.controller';
import { storesHandlers } from './stores';

export const ROUTE_HANDLERS: RouteHandler[] = [
    ...accountHandlers,
    ...adminHandlers,
    ...authHandlers,
    ...businessHandlers,
    ...catalogHandlers,
    ...chatHandlers,
    ...diagramsHandlers,
    ...importsHandlers,
    ...invoicesHandlers,
    ...mediaHandlers,
    ...notificationsHandlers,
    ...ordersHandlers,
    ...partnersHandlers,
    ...pointsHandlers,
    ...searchHandlers,
    ...settingsHandlers,
    ...storesHandlers
];
