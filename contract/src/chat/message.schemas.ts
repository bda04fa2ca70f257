import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema, type LocalizedText } from '../core';
import { calloutSummarySchema } from '../diagrams';
import { orderStatusSchema } from '../orders';
import { productSummarySchema, skuSchema } from '../products';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_PHOTOS = 6;
export const MESSAGE_PREVIEW_LENGTH = 140;
const MAX_CLIENT_ID_LENGTH = 100;

/** The two ends of a conversation. All members of the store share the `staff` side. */
export const chatSideSchema = z.enum(['buyer', 'staff']);
export type ChatSide = z.output<typeof chatSideSchema>;

/** What a message stores of a card. The server resolves it for each reader. */
export const cardReferenceSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('product'), sku: skuSchema }),
    z.object({ type: z.literal('diagram'), diagramId: idSchema, calloutNo: z.int32().min(1) }),
    z.object({ type: z.literal('order'), orderId: idSchema })
]);
export type CardReference = z.output<typeof cardReferenceSchema>;

const productChatCardSchema = productSummarySchema.extend({ type: z.literal('product') });
export type ProductChatCard = z.output<typeof productChatCardSchema>;

const diagramChatCardSchema = calloutSummarySchema.extend({ type: z.literal('diagram') });
export type DiagramChatCard = z.output<typeof diagramChatCardSchema>;

export const orderChatCardSchema = z.object({
    type: z.literal('order'),
    orderId: idSchema,
    code: z.string(),
    status: orderStatusSchema,
    total: z.int(),
    lineCount: z.int(),
    firstLineName: z.string(),
    imageUrl: z.string().nullable(),
    createdAt: timestampSchema
});
export type OrderChatCard = z.output<typeof orderChatCardSchema>;

/** Each card has the fields of its reference, so it can be sent as one. */
export const chatCardSchema = z.discriminatedUnion('type', [
    productChatCardSchema,
    diagramChatCardSchema,
    orderChatCardSchema
]);
export type ChatCard = z.output<typeof chatCardSchema>;

export const chatPhotoSchema = z.object({ id: idSchema, url: z.string(), width: z.int(), height: z.int() });
export type ChatPhoto = z.output<typeof chatPhotoSchema>;

const messageKindSchema = z.enum(['text', 'photo', 'product', 'diagram', 'order']);
export type MessageKind = z.output<typeof messageKindSchema>;

/** Stands for a message without text in lists and notifications. */
export const MESSAGE_KIND_LABELS: Record<MessageKind, LocalizedText> = {
    text: { vi: 'Tin nhắn', en: 'Message' },
    photo: { vi: 'Đã gửi ảnh', en: 'Sent a photo' },
    product: { vi: 'Đã gửi một sản phẩm', en: 'Sent a product' },
    diagram: { vi: 'Đã gửi một sơ đồ', en: 'Sent a diagram' },
    order: { vi: 'Đã gửi một đơn hàng', en: 'Sent an order' }
};

export const chatMessageSchema = z.object({
    conversationId: idSchema,
    /** Counts from 1 in each conversation, without gaps. */
    seq: z.int(),
    clientId: z.string(),
    side: chatSideSchema,
    /** Null, like `senderName`, after the sender's account was erased. */
    senderId: idSchema.nullable(),
    senderName: z.string().nullable(),
    kind: messageKindSchema,
    text: z.string(),
    photos: z.array(chatPhotoSchema),
    /** Null also when the record behind the card is no longer available. */
    card: chatCardSchema.nullable(),
    createdAt: timestampSchema
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const newMessageSchema = z
    .object({
        conversationId: idSchema,
        /** Chosen by the sender. Sending it again returns the message that was stored first. */
        clientId: z.string().min(1).max(MAX_CLIENT_ID_LENGTH),
        text: createTextSchema(MAX_MESSAGE_LENGTH, 0).default(''),
        photoIds: z.array(idSchema).max(MAX_MESSAGE_PHOTOS).default([]),
        card: cardReferenceSchema.nullable().default(null)
    })
    .refine(({ text, photoIds, card }) => text !== '' || photoIds.length > 0 || card !== null, {
        path: ['text'],
        message: 'A message needs text, photoIds or a card'
    });
export type NewMessage = z.output<typeof newMessageSchema>;
