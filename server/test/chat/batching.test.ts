import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@kho-zin/contract';
import { sendMessage } from '../../src/services/chat';
import { createStore, createUser, setUpTestServer, type TestStore, type TestUser } from '../support';

// Messages that are sent in one tick, beyond the first three, share a statement.
const CONVERSATION_COUNT = 10;

const server = setUpTestServer();
let store: TestStore;
let buyers: TestUser[];
let conversationIds: string[];

beforeAll(async () => {
    buyers = await Promise.all(Array.from({ length: CONVERSATION_COUNT }, () => createUser(server)));
});

beforeEach(async () => {
    store = await createStore(server);
    const conversations = await Promise.all(
        buyers.map((buyer) => buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } }))
    );
    conversationIds = conversations.map(({ id }) => id);
});

/** The text of the message is the id of its conversation. */
function sendReply(conversationId: string, { clientId = randomUUID() as string, sender = store.owner } = {}) {
    const message = { conversationId, clientId, text: conversationId, photoIds: [], card: null };
    return sendMessage(server.context, sender.sessionId, message);
}

const sendReplies = () => conversationIds.map((id) => sendReply(id));

test('each message notifies only its own recipient', async () => {
    const notifications: string[] = [];
    server.context.events.subscribe('notification.created', ({ userId, notification }) =>
        notifications.push(`${userId} ${notification.body}`)
    );
    await Promise.all(sendReplies());
    expect(notifications.sort()).toEqual(buyers.map(({ id }, index) => `${id} ${conversationIds[index]}`).sort());
});

test('messages to one conversation are all stored, without a gap', async () => {
    const messages = await Promise.all(conversationIds.map(() => sendReply(conversationIds[0]!)));
    expect(new Set(messages.map(({ seq }) => seq))).toEqual(new Set(conversationIds.map((_id, index) => index + 1)));
});

test('a repeated client id does not affect the other messages', async () => {
    const firstMessage = await sendReply(conversationIds[0]!, { clientId: 'repeated' });
    const messages = await Promise.all([...sendReplies(), sendReply(conversationIds[0]!, { clientId: 'repeated' })]);
    expect(messages.pop()).toEqual(firstMessage);
    expect(messages.map(({ seq }) => seq)).toEqual([2, ...Array(CONVERSATION_COUNT - 1).fill(1)]);
});

test("an outsider's message is refused among accepted ones", async () => {
    const replies = sendReplies();
    await expect(sendReply(conversationIds[0]!, { sender: buyers[1] })).rejects.toMatchObject({ code: 'forbidden' });
    expect((await Promise.all(replies)).map(({ senderId }) => senderId)).toEqual(
        Array(CONVERSATION_COUNT).fill(store.owner.id)
    );
});

test('locked conversations delay only their own messages', async () => {
    const [freeId, ...lockedIds] = conversationIds;
    const delayedReplies = await server.context.db.transaction().execute(async (db) => {
        await db.selectFrom('conversations').select('id').where('id', 'in', lockedIds).forUpdate().execute();
        const replies = lockedIds.slice(0, 5).map((id) => sendReply(id));
        expect(await sendReply(freeId!)).toMatchObject({ seq: 1 });
        return replies;
    });
    expect((await Promise.all(delayedReplies)).map(({ seq }) => seq)).toEqual([1, 1, 1, 1, 1]);
});
