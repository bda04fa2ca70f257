import { z } from 'zod';
import {
    createPageSchema,
    defineRoute,
    idParamsSchema,
    idSchema,
    imageQuerySchema,
    pageQuerySchema,
    reasonBodySchema
} from '../core';
import {
    chatReportDetailSchema,
    chatReportResolutionSchema,
    chatReportSchema,
    chatReportStatusSchema
} from './chat-report.schemas';

export const chatReportRoutes = {
    reportConversation: defineRoute({
        method: 'POST',
        path: '/conversations/:id/reports',
        summary: 'Report a conversation, which shows its latest messages to admins',
        access: 'user',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: z.object({ id: idSchema })
    }),
    listChatReports: defineRoute({
        method: 'GET',
        path: '/admin/chat-reports',
        summary: 'List reported conversations, latest first',
        access: 'admin',
        query: pageQuerySchema.extend({ status: chatReportStatusSchema.optional() }),
        response: createPageSchema(chatReportSchema)
    }),
    getOpenReportCounts: defineRoute({
        method: 'GET',
        path: '/admin/open-report-counts',
        summary: 'Count the reported conversations and reviews that wait for an admin',
        access: 'admin',
        response: z.object({ chatCount: z.int(), reviewCount: z.int() })
    }),
    getChatReport: defineRoute({
        method: 'GET',
        path: '/admin/chat-reports/:id',
        summary: 'Get a report with the messages that it discloses',
        access: 'admin',
        params: idParamsSchema,
        response: chatReportDetailSchema
    }),
    getChatReportPhoto: defineRoute({
        method: 'GET',
        path: '/admin/chat-reports/:id/photos/:photoId',
        summary: 'Download a photo of a reported message',
        access: 'admin',
        params: idParamsSchema.extend({ photoId: idSchema }),
        query: imageQuerySchema,
        response: 'file'
    }),
    resolveChatReport: defineRoute({
        method: 'POST',
        path: '/admin/chat-reports/:id/resolution',
        summary: 'Uphold or dismiss a report',
        access: 'admin',
        params: idParamsSchema,
        body: chatReportResolutionSchema,
        response: 'empty'
    })
};
