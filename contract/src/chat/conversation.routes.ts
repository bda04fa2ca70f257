import { z } from 'zod';
import {
    createPageSchema,
    defineRoute,
    idParamsSchema,
    idSchema,
    imageQuerySchema,
    MAX_IMAGE_BYTES,
    MAX_PAGE_SIZE,
    pageQuerySchema,
    searchTextSchema
} from '../core';
import { storeSummarySchema } from '../stores';
import { chatCountsSchema, conversationChangesSchema, conversationSchema } from './conversation.schemas';
import {
    cardReferenceSchema,
    chatCardSchema,
    chatMessageSchema,
    chatPhotoSchema,
    orderChatCardSchema
} from './message.schemas';

const searchQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.optional() });

export const conversationRoutes = {
    openConversation: defineRoute({
        method: 'POST',
        path: '/conversations',
        summary: 'Get or create the caller’s conversation with a store',
        access: 'user',
        body: z.object({ storeId: idSchema }),
        response: conversationSchema
    }),
    listConversations: defineRoute({
        method: 'GET',
        path: '/conversations',
        summary: 'List the caller’s conversations as a buyer, latest first',
        access: 'user',
        query: searchQuerySchema,
        response: createPageSchema(conversationSchema)
    }),
    getChatCounts: defineRoute({
        method: 'GET',
        path: '/chat/counts',
        summary: 'Get the badge counts of the chat tabs',
        access: 'user',
        response: chatCountsSchema
    }),
    listChatStores: defineRoute({
        method: 'GET',
        path: '/chat/stores',
        summary: 'List the stores that the caller can ask, those already contacted first',
        access: 'user',
        query: searchQuerySchema,
        response: createPageSchema(storeSummarySchema)
    }),
    getConversation: defineRoute({
        method: 'GET',
        path: '/conversations/:id',
        summary: 'Get a conversation',
        access: 'user',
        params: idParamsSchema,
        response: conversationSchema
    }),
    updateConversation: defineRoute({
        method: 'PATCH',
        path: '/conversations/:id',
        summary: 'Mute or block a conversation; staff can also set whether it needs a reply',
        access: 'user',
        params: idParamsSchema,
        body: conversationChangesSchema,
        response: conversationSchema
    }),
    listMessages: defineRoute({
        method: 'GET',
        path: '/conversations/:id/messages',
        summary: 'List the messages after a sequence number, oldest first',
        access: 'user',
        params: idParamsSchema,
        query: pageQuerySchema.extend({
            limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
            after: z.coerce.number<number>().pipe(z.int32().min(0)).default(0)
        }),
        response: createPageSchema(chatMessageSchema)
    }),
    markConversationRead: defineRoute({
        method: 'POST',
        path: '/conversations/:id/read',
        summary: 'Mark the messages up to a sequence number as read by the caller’s side',
        access: 'user',
        params: idParamsSchema,
        body: z.object({ seq: z.int32().min(0) }),
        response: 'empty'
    }),
    uploadChatPhoto: defineRoute({
        method: 'POST',
        path: '/conversations/:id/photos',
        summary: 'Upload a photo, whose id a message then carries in photoIds',
        access: 'user',
        params: idParamsSchema,
        upload: { maxBytes: MAX_IMAGE_BYTES },
        response: chatPhotoSchema
    }),
    getChatPhoto: defineRoute({
        method: 'GET',
        path: '/conversations/:id/photos/:photoId',
        summary: 'Download a photo of a conversation',
        access: 'user',
        params: idParamsSchema.extend({ photoId: idSchema }),
        query: imageQuerySchema,
        response: 'file'
    }),
    previewChatCard: defineRoute({
        method: 'POST',
        path: '/conversations/:id/card-preview',
        summary: 'Resolve a product, diagram or order card without sending it',
        access: 'user',
        params: idParamsSchema,
        body: z.object({ card: cardReferenceSchema }),
        response: chatCardSchema
    }),
    listConversationOrders: defineRoute({
        method: 'GET',
        path: '/conversations/:id/orders',
        summary: 'List the orders between the conversation’s buyer and store, latest first',
        access: 'user',
        params: idParamsSchema,
        query: pageQuerySchema,
        response: createPageSchema(orderChatCardSchema)
    })
};
