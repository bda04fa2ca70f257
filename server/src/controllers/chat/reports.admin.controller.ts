import { chatRoutes } from '@kho-zin/contract';
import {
    countOpenReports,
    findChatReports,
    getChatReport,
    readReportedPhoto,
    resolveChatReport
} from '../../services/chat';
import { handleRoute } from '../route-handler';

export const reportHandlers = [
    handleRoute(chatRoutes.listChatReports, ({ context, query }) => findChatReports(context.db, query)),
    handleRoute(chatRoutes.getOpenReportCounts, ({ context }) => countOpenReports(context.db)),
    handleRoute(chatRoutes.getChatReport, ({ context, actor, params }) => getChatReport(context, actor, params.id)),
    handleRoute(chatRoutes.getChatReportPhoto, ({ context, params, query }) =>
        readReportedPhoto(context, params, query.variant)
    ),
    handleRoute(chatRoutes.resolveChatReport, ({ context, actor, params, body }) =>
        resolveChatReport(context, actor, params.id, body)
    )
];
