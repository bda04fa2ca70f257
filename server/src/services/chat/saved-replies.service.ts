import { MAX_SAVED_REPLIES, type SavedReply } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import { requireParty, type StaffActor } from '../access';
import { recordAudit, type AuditRecord } from '../audit';
import {
    countSavedReplies,
    deleteSavedReplyRecord,
    insertSavedReply,
    lockSavedReply,
    updateSavedReplyText
} from './saved-replies.repository';

async function loadSavedReply(context: Context, actor: StaffActor, id: string): Promise<SavedReply> {
    const reply = requireFound(await lockSavedReply(context.db, id), `Saved reply ${id}`);
    requireParty(actor, reply, ['staff']);
    return reply;
}

async function recordChange(
    context: Context,
    actor: StaffActor,
    { id, text }: SavedReply,
    change: Pick<AuditRecord, 'action' | 'before' | 'after'>
): Promise<void> {
    await recordAudit(context, { ...change, actorId: actor.userId, entityId: id, entityLabel: text });
    context.events.publish({ type: 'data.changed', topic: 'savedReplies', audience: { storeId: actor.store.id } });
}

export function createSavedReply(context: Context, actor: StaffActor, text: string): Promise<SavedReply> {
    return runInTransaction(context, async (context) => {
        const storeId = actor.store.id;
        if ((await countSavedReplies(context.db, storeId)) >= MAX_SAVED_REPLIES) {
            throw new AppError(
                'saved_reply_limit_reached',
                `Store ${storeId} has ${MAX_SAVED_REPLIES} saved replies.`,
                { limit: MAX_SAVED_REPLIES }
            );
        }
        const reply = { id: createId(), text };
        await insertSavedReply(context.db, { ...reply, storeId });
        await recordChange(context, actor, reply, { action: 'saved_reply.create' });
        return reply;
    });
}

export function updateSavedReply(context: Context, actor: StaffActor, reply: SavedReply): Promise<SavedReply> {
    return runInTransaction(context, async (context) => {
        const before = await loadSavedReply(context, actor, reply.id);
        await updateSavedReplyText(context.db, reply.id, reply.text);
        await recordChange(context, actor, reply, { action: 'saved_reply.update', before, after: reply });
        return reply;
    });
}

export function deleteSavedReply(context: Context, actor: StaffActor, id: string): Promise<void> {
    return runInTransaction(context, async (context) => {
        const reply = await loadSavedReply(context, actor, id);
        await deleteSavedReplyRecord(context.db, id);
        await recordChange(context, actor, reply, { action: 'saved_reply.delete' });
    });
}
