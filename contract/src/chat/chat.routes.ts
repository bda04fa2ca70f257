import { conversationRoutes } from './conversation.routes';
import { chatReportRoutes } from './chat-report.routes';
import { inboxRoutes } from './inbox.routes';

export const chatRoutes = { ...conversationRoutes, ...inboxRoutes, ...chatReportRoutes };
