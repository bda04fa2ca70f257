import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, idSchema, pageQuerySchema, searchTextSchema } from '../core';
import {
    assigneeChangeSchema,
    chatBuyerProfileSchema,
    chatMemberSchema,
    conversationSchema,
    INBOX_FILTERS,
    savedReplyInputSchema,
    savedReplySchema
} from './conversation.schemas';

export const inboxRoutes = {
    listInbox: defineRoute({
        method: 'GET',
        path: '/dealer/conversations',
        summary: 'List the store’s conversations, latest first',
        access: 'staff',
        query: pageQuerySchema.extend({ q: searchTextSchema.optional(), filter: z.enum(INBOX_FILTERS).default('all') }),
        response: createPageSchema(conversationSchema)
    }),
    openOrderConversation: defineRoute({
        method: 'POST',
        path: '/dealer/conversations',
        summary: 'Get or create the store’s conversation with the buyer of an order',
        access: 'staff',
        body: z.object({ orderId: idSchema }),
        response: conversationSchema
    }),
    assignConversation: defineRoute({
        method: 'PUT',
        path: '/dealer/conversations/:id/assignee',
        summary: 'Claim, hand over or release a conversation',
        access: 'staff',
        params: idParamsSchema,
        body: assigneeChangeSchema,
        response: conversationSchema
    }),
    getChatBuyerProfile: defineRoute({
        method: 'GET',
        path: '/dealer/conversations/:id/buyer',
        summary: 'Get the buyer’s business type, bikes and order totals with the store',
        access: 'staff',
        params: idParamsSchema,
        response: chatBuyerProfileSchema
    }),
    listChatAssignees: defineRoute({
        method: 'GET',
        path: '/dealer/chat-assignees',
        summary: 'List the members to whom a conversation can be handed over',
        access: 'staff',
        query: pageQuerySchema,
        response: createPageSchema(chatMemberSchema)
    }),
    listSavedReplies: defineRoute({
        method: 'GET',
        path: '/dealer/saved-replies',
        summary: 'List the store’s saved replies, oldest first',
        access: 'staff',
        query: pageQuerySchema,
        response: createPageSchema(savedReplySchema)
    }),
    createSavedReply: defineRoute({
        method: 'POST',
        path: '/dealer/saved-replies',
        summary: 'Add a saved reply',
        access: 'staff',
        body: savedReplyInputSchema,
        response: savedReplySchema
    }),
    updateSavedReply: defineRoute({
        method: 'PUT',
        path: '/dealer/saved-replies/:id',
        summary: 'Edit a saved reply',
        access: 'staff',
        params: idParamsSchema,
        body: savedReplyInputSchema,
        response: savedReplySchema
    }),
    deleteSavedReply: defineRoute({
        method: 'DELETE',
        path: '/dealer/saved-replies/:id',
        summary: 'Delete a saved reply',
        access: 'staff',
        params: idParamsSchema,
        response: 'empty'
    })
};
