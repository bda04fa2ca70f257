import type { ChatMessage } from '@kho-zin/contract';
import type { Server } from 'socket.io';
import type { DomainEventOf } from '../events';
import { getViewerTier } from '../services/access';
import { announceTyping, sendMessage } from '../services/chat';
import { emitToAudience, getAudienceSockets } from './rooms';
import { handleSocketEvent, type RealtimeFeature } from './socket-handler';

/** A product card is emitted per socket, so that each reader receives only their own price. */
function emitMessage(io: Server, { audience, message, pricesByTier }: DomainEventOf<'message.created'>): void {
    if (message.card?.type !== 'product' || !pricesByTier) {
        emitToAudience(io, audience, 'message.new', message);
        return;
    }
    for (const socket of getAudienceSockets(io, audience)) {
        const card = { ...message.card, price: pricesByTier[getViewerTier(socket.data.actor)] };
        socket.emit('message.new', { ...message, card } satisfies ChatMessage);
    }
}

export const registerChatRealtime: RealtimeFeature = (context, io) => {
    context.events.subscribe('message.created', (event) => emitMessage(io, event));
    for (const name of ['conversation.read', 'conversation.typing', 'conversation.changed'] as const) {
        context.events.subscribe(name, ({ type, audience, ...payload }) => emitToAudience(io, audience, type, payload));
    }
    return [
        handleSocketEvent('message.send', ({ actor, payload }) => sendMessage(context, actor.sessionId, payload), {
            checksSession: true
        }),
        handleSocketEvent('typing.send', async ({ actor, payload }) => {
            await announceTyping(context, actor, payload.conversationId);
            return {};
        })
    ];
};
