import type { RouteHandler } from '../route-handler';
import { catalogAdminHandlers } from './catalog.admin.controller';
import { listingHandlers } from './listings.staff.controller';
import { productHandlers } from './products.public.controller';

export const catalogHandlers: RouteHandler[] = [...productHandlers, ...listingHandlers, ...catalogAdminHandlers];
