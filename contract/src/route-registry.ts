import { accountRoutes } from './account';
import { adminRoutes } from './admin';
import { authRoutes } from './auth';
import { businessRoutes } from './business';
import { catalogRoutes } from './catalog';
import { chatRoutes } from './chat';
import { mediaRoutes, type RouteDefinition } from './core';
import { diagramAdminRoutes, diagramRoutes, referenceRoutes, vehicleAdminRoutes, vehicleRoutes } from './diagrams';
import { importRoutes } from './imports';
import { invoiceRoutes } from './invoices';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { partnerRoutes } from './partners';
import { pointsRoutes } from './points';
import { searchRoutes } from './search';
import { settingsRoutes } from './settings';
import { storeRoutes } from './stores';

/** Every route of the API, by OpenAPI tag. */
export const ROUTE_GROUPS: Record<string, Record<string, RouteDefinition>> = {
    auth: authRoutes,
    account: accountRoutes,
    search: searchRoutes,
    catalog: catalogRoutes,
    vehicles: { ...vehicleRoutes, ...vehicleAdminRoutes },
    diagrams: { ...diagramRoutes, ...diagramAdminRoutes },
    reference: referenceRoutes,
    stores: storeRoutes,
    orders: orderRoutes,
    points: pointsRoutes,
    invoices: invoiceRoutes,
    business: businessRoutes,
    partners: partnerRoutes,
    chat: chatRoutes,
    notifications: notificationRoutes,
    media: mediaRoutes,
    imports: importRoutes,
    settings: settingsRoutes,
    admin: adminRoutes
};
