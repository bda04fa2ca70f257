import { systemAdminHandlers } from './system.admin.controller';
import { userAdminHandlers } from './users.admin.controller';

export const adminHandlers = [...systemAdminHandlers, ...userAdminHandlers];
