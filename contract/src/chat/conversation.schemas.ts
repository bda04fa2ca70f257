import { z } from 'zod';
import { businessTypeSchema } from '../auth';
import { createTextSchema, idSchema, tierSchema } from '../core';
import { chatMessageSchema, chatSideSchema } from './message.schemas';

export const MAX_SAVED_REPLIES = 50;
const MAX_SAVED_REPLY_LENGTH = 500;

export const chatMemberSchema = z.object({ id: idSchema, displayName: z.string() });
export type ChatMember = z.output<typeof chatMemberSchema>;

/** A conversation as one of its sides sees it. */
export const conversationSchema = z.object({
    id: idSchema,
    /** The viewer's side. */
    side: chatSideSchema,
    storeId: idSchema,
    store: z.object({
        name: z.string(),
        logoUrl: z.string().nullable(),
        verified: z.boolean(),
        phone: z.string(),
        openingHours: z.string()
    }),
    buyerId: idSchema,
    buyer: z.object({ displayName: z.string(), tier: tierSchema }),
    lastSeq: z.int(),
    /** Its `text` is cut to a preview. */
    lastMessage: chatMessageSchema
        .pick({ side: true, senderId: true, senderName: true, kind: true, text: true, createdAt: true })
        .nullable(),
    readSeq: z.int(),
    peerReadSeq: z.int(),
    unreadCount: z.int(),
    isMuted: z.boolean(),
    isBlocked: z.boolean(),
    isBlockedByPeer: z.boolean(),
    /** Always false for the buyer. */
    needsReply: z.boolean(),
    /** Always null for the buyer. */
    assignee: chatMemberSchema.nullable()
});
export type Conversation = z.output<typeof conversationSchema>;

export const INBOX_FILTERS = ['needsReply', 'mine', 'all'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export const conversationChangesSchema = z
    .object({ isMuted: z.boolean(), isBlocked: z.boolean(), needsReply: z.boolean() })
    .partial();
export type ConversationChanges = z.output<typeof conversationChangesSchema>;

export const assigneeChangeSchema = z.object({
    assigneeId: idSchema.nullable(),
    /** The assignee that the caller saw. Of two concurrent claims, only the first matches it. */
    expectedAssigneeId: idSchema.nullable().default(null)
});
export type AssigneeChange = z.output<typeof assigneeChangeSchema>;

export const chatCountsSchema = z.object({
    /** Messages that the caller has not read as a buyer, outside muted conversations. */
    unreadCount: z.int(),
    /** Conversations that wait for the caller's store. */
    needsReplyCount: z.int()
});
export type ChatCounts = z.output<typeof chatCountsSchema>;

export const chatBuyerProfileSchema = z.object({
    businessType: businessTypeSchema.nullable(),
    bikes: z.array(z.object({ id: idSchema, modelCode: z.string(), name: z.string(), year: z.int().nullable() })),
    /** With the caller's store only, like `deliveredTotal`. */
    orderCount: z.int(),
    deliveredTotal: z.int()
});
export type ChatBuyerProfile = z.output<typeof chatBuyerProfileSchema>;

export const savedReplyInputSchema = z.object({ text: createTextSchema(MAX_SAVED_REPLY_LENGTH) });
export const savedReplySchema = z.object({ id: idSchema, text: z.string() });
export type SavedReply = z.output<typeof savedReplySchema>;
