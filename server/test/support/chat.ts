import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { chatMessageSchema, chatRoutes, type ClientEventPayload } from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import { connectSocket } from './sockets';
import { createStore, createStoreMember } from './stores';
import { createUser, type TestUser } from './users';

type MessageFields = Partial<ClientEventPayload<'message.send'>>;

/** Returns `user` with a connected socket and the actions of one conversation. */
export async function joinConversation(server: { url: string }, user: TestUser, conversationId: string) {
    const connection = await connectSocket(server, user);
    const params = { id: conversationId };
    /** Returns the raw acknowledgement. */
    const emitMessage = (fields: MessageFields) =>
        connection.socket.emitWithAck('message.send', { conversationId, clientId: randomUUID(), ...fields });
    return {
        ...user,
        ...connection,
        emitMessage,
        /** Fails unless the acknowledgement is exactly a message. */
        async sendMessage(text: string, fields: MessageFields = {}) {
            const reply = await emitMessage({ text, ...fields });
            assert.equal(reply.error, undefined, JSON.stringify(reply));
            return chatMessageSchema.strict().parse(reply);
        },
        /** Resolves once every event that the server emitted before now has arrived. */
        flushEvents: () => connection.socket.emitWithAck('stock.watch', { skus: [] }),
        getConversation: () => user.call(chatRoutes.getConversation, { params }),
        listMessages: async (after?: number) =>
            (await user.call(chatRoutes.listMessages, { params, query: { after } })).items,
        markRead: (seq: number) => user.call(chatRoutes.markConversationRead, { params, body: { seq } })
    };
}

/** Creates an empty conversation between a buyer and a store with two members, all three connected. */
export async function createChatFixture(server: DevServer, buyerAttributes?: Parameters<typeof createUser>[1]) {
    const [store, buyerUser] = await Promise.all([createStore(server), createUser(server, buyerAttributes)]);
    const { id } = await buyerUser.call(chatRoutes.openConversation, { body: { storeId: store.id } });
    return {
        store,
        params: { id },
        buyer: await joinConversation(server, buyerUser, id),
        staff: await joinConversation(server, store.owner, id),
        colleague: await joinConversation(server, await createStoreMember(server, store.id), id)
    };
}
