import { randomUUID } from 'node:crypto';
import type { CardReference, Conversation } from '@kho-zin/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { requireFound } from '../../../../server/src/errors';
import type { Actor } from '../../../../server/src/services/access';
import { deleteSessions, insertSession } from '../../../../server/src/services/auth/sessions.repository';
import {
    assignConversation,
    createSavedReply,
    markConversationRead,
    openConversation,
    reportConversation,
    sendMessage,
    uploadChatPhoto
} from '../../../../server/src/services/chat';
import type { SampleContext } from '../sample-context';
import { SAMPLE_THREADS, SAVED_REPLIES, type SampleMessage, type SampleThread } from './threads';
import { drawWornPartPhoto } from './worn-part-photo';

/** The Air Blade of the sample garage. */
const PREFERRED_MODEL_CODE = 'K66';

async function findCard(
    { db }: SampleContext,
    { buyerId, storeId }: Conversation,
    { productPrefix, calloutPrefix, attachesOrder }: SampleMessage
): Promise<CardReference | undefined> {
    if (productPrefix) {
        const product = await db
            .selectFrom('products')
            .select('sku')
            .where('storeId', '=', storeId)
            .where('sku', 'like', `${productPrefix}%`)
            .orderBy(sql`${PREFERRED_MODEL_CODE} = any(model_codes)`, 'desc')
            .orderBy('sku')
            .limit(1)
            .executeTakeFirst();
        return product && { type: 'product', ...product };
    }
    if (calloutPrefix) {
        const callout = await db
            .selectFrom('diagramRows')
            .select(['diagramId', 'calloutNo'])
            .where('partKey', 'like', `${calloutPrefix}%`)
            .orderBy('partKey')
            .limit(1)
            .executeTakeFirst();
        return callout && { type: 'diagram', ...callout };
    }
    if (!attachesOrder) return undefined;
    const order = await db
        .selectFrom('orders')
        .select('id as orderId')
        .where((eb) => eb.and({ buyerId, storeId }))
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
    return order && { type: 'order', ...order };
}

async function sendSampleMessage(
    context: SampleContext,
    conversation: Conversation,
    sender: Actor,
    message: SampleMessage
): Promise<void> {
    const conversationId = conversation.id;
    context.clock.set(subMinutes(new Date(), message.minutesAgo));
    await markConversationRead(context, sender, conversationId, Infinity);
    const photoIds: string[] = [];
    for (const artPath of message.photos ?? []) {
        const photo = await uploadChatPhoto(context, sender, conversationId, await drawWornPartPhoto(artPath));
        photoIds.push(photo.id);
    }
    const card = (await findCard(context, conversation, message)) ?? null;
    const now = context.clock.now();
    const session = await insertSession(context.db, {
        id: randomUUID(),
        userId: sender.userId,
        createdAt: now,
        refreshedAt: now
    });
    await sendMessage(context, session.id, {
        conversationId,
        clientId: randomUUID(),
        text: message.text ?? '',
        photoIds,
        card
    });
    await deleteSessions(context.db, { sessionId: session.id });
}

async function seedThread(context: SampleContext, thread: SampleThread): Promise<void> {
    const { actors, otherBuyers, stores } = context;
    const { id: storeId, owner } = requireFound(stores[thread.storeIndex], `Sample store ${thread.storeIndex}`);
    const buyer =
        typeof thread.buyer === 'string'
            ? actors[thread.buyer]
            : requireFound(otherBuyers[thread.buyer], `Sample buyer ${thread.buyer}`);
    const participants = { buyer, owner, colleague: { ...actors.colleague, store: owner.store } };
    const conversation = await openConversation(context, buyer, storeId);

    if (thread.assignee) {
        const assignee = participants[thread.assignee];
        await assignConversation(context, assignee, conversation.id, {
            assigneeId: assignee.userId,
            expectedAssigneeId: null
        });
    }
    for (const message of thread.messages)
        await sendSampleMessage(context, conversation, participants[message.from], message);
    if (thread.isRead) {
        for (const reader of [buyer, owner]) await markConversationRead(context, reader, conversation.id, Infinity);
    }
    if (thread.report)
        await reportConversation(context, participants[thread.report.from], conversation.id, thread.report.reason);
}

export async function seedChat(context: SampleContext): Promise<void> {
    for (const { owner } of context.stores.slice(0, 2)) {
        for (const text of SAVED_REPLIES) await createSavedReply(context, owner, text);
    }
    for (const thread of SAMPLE_THREADS) await seedThread(context, thread);
}
