import type { RouteHandler } from '../route-handler';
import { salesHandlers } from './sales.controller';
import { storeAdminHandlers } from './stores.admin.controller';
import { storeDealerHandlers } from './stores.dealer.controller';
import { storeUserHandlers } from './stores.user.controller';

export const storesHandlers: RouteHandler[] = [
    ...storeUserHandlers,
    ...storeDealerHandlers,
    ...storeAdminHandlers,
    ...salesHandlers
];
