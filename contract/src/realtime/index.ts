import { z } from 'zod';
import { chatClientEvents, chatServerEvents } from '../chat';
import { idSchema, type ClientEventDefinitions, type ServerEventDefinitions } from '../core';
import { notificationSchema } from '../notifications';
import { orderStatusSchema } from '../orders';
import { listingOfferSchema, skuSchema } from '../products';

export const MAX_WATCHED_SKUS = 1000;

/**
 * Server data that changed without an event of its own; the client refetches it.
 * `account` is the reply of GET /me, `queues` the staff and admin work queues, `catalog` the listings in the panel.
 */
const dataTopicSchema = z.enum(['account', 'vouchers', 'queues', 'catalog', 'notifications', 'savedReplies']);
export type DataTopic = z.output<typeof dataTopicSchema>;

export const serverEvents = {
    'order.status': z.object({ orderId: idSchema, status: orderStatusSchema }),
    'stock.update': listingOfferSchema,
    'notification.new': notificationSchema,
    'data.changed': z.object({ topic: dataTopicSchema }),
    ...chatServerEvents
} satisfies ServerEventDefinitions;

export const clientEvents = {
    /** Replaces the set of SKUs for which this socket receives `stock.update`. `offers` covers the added SKUs. */
    'stock.watch': {
        access: 'public',
        payload: z.object({ skus: z.array(skuSchema).max(MAX_WATCHED_SKUS) }),
        response: z.object({ offers: z.array(listingOfferSchema) })
    },
    ...chatClientEvents
} satisfies ClientEventDefinitions;

export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;

export type ClientEventName = keyof typeof clientEvents;
export type ClientEventPayload<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]['payload']>;
export type ClientEventResponse<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['response']>;
