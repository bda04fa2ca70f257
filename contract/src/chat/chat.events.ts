import { z } from 'zod';
import { idSchema, type ClientEventDefinitions, type ServerEventDefinitions } from '../core';
import { chatMessageSchema, chatSideSchema, newMessageSchema } from './message.schemas';

const conversationEventSchema = z.object({ conversationId: idSchema });

export const chatServerEvents = {
    'message.new': chatMessageSchema,
    /** `side` has read every message up to `seq`. */
    'conversation.read': conversationEventSchema.extend({ side: chatSideSchema, seq: z.int() }),
    'conversation.typing': conversationEventSchema.extend({ userId: idSchema, displayName: z.string() }),
    /** Its assignee, block, mute or "needs reply" state changed; the client refetches it. */
    'conversation.changed': conversationEventSchema,
    'presence.update': z.object({ storeId: idSchema, isOnline: z.boolean() })
} satisfies ServerEventDefinitions;

export const chatClientEvents = {
    'message.send': { access: 'user', payload: newMessageSchema, response: chatMessageSchema },
    'typing.send': { access: 'user', payload: conversationEventSchema, response: z.object({}) },
    /** Subscribes the socket to `presence.update` of the stores with which the caller has a conversation. */
    'presence.watch': {
        access: 'user',
        payload: z.object({}),
        response: z.object({ onlineStoreIds: z.array(idSchema) })
    }
} satisfies ClientEventDefinitions;
