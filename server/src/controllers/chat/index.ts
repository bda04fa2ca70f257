import type { RouteHandler } from '../route-handler';
import { conversationHandlers } from './conversations.user.controller';
import { inboxHandlers } from './inbox.staff.controller';
import { reportHandlers } from './reports.admin.controller';

export const chatHandlers: RouteHandler[] = [...conversationHandlers, ...inboxHandlers, ...reportHandlers];
