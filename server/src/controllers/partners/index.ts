import type { RouteHandler } from '../route-handler';
import { consultantHandlers } from './consultants.controller';
import { partnerAdminHandlers } from './partners.admin.controller';
import { partnerMemberHandlers } from './partners.partner.controller';
import { partnerUserHandlers } from './partners.user.controller';
import { voucherHandlers } from './vouchers.controller';

export const partnersHandlers: RouteHandler[] = [
    ...partnerUserHandlers,
    ...partnerMemberHandlers,
    ...partnerAdminHandlers,
    ...voucherHandlers,
    ...consultantHandlers
];
