import { createBatchQueue } from '../../batch-queue';
import type { Context } from '../../context';
import { isConstraintViolation, type Database } from '../../db';
import { getErasureCutoff } from '../users';
import {
    CLIENT_ID_CONSTRAINT,
    insertMessages,
    type InsertedMessage,
    type MessageDraft
} from './send-message.repository';

type MessageQueue = (draft: MessageDraft) => Promise<InsertedMessage | undefined>;

// Under load, messages share a statement and a commit, and leave the pool's other connections to requests.
const QUEUE_LIMITS = { maxConcurrency: 4, maxBatchSize: 50 };
// Far below PostgreSQL's deadlock_timeout, so that a batch neither delays the queue nor aborts another transaction.
const BATCH_LOCK_TIMEOUT_MS = 100;

const queuesByDatabase = new WeakMap<Database, MessageQueue>();

async function insertDrafts(
    context: Context,
    drafts: MessageDraft[],
    lockTimeoutMs: number
): Promise<(InsertedMessage | undefined)[]> {
    const rows = await insertMessages(context.db, {
        draftsJson: JSON.stringify(drafts),
        erasureCutoff: getErasureCutoff(context),
        lockTimeoutMs
    });
    return drafts.map((_draft, index) => rows.find((row) => row.draftIndex === index));
}

function getMessageQueue(context: Context): MessageQueue {
    let queue = queuesByDatabase.get(context.db);
    if (!queue) {
        queue = createBatchQueue((drafts) => insertDrafts(context, drafts, BATCH_LOCK_TIMEOUT_MS), QUEUE_LIMITS);
        queuesByDatabase.set(context.db, queue);
    }
    return queue;
}

async function insertDraftAlone(context: Context, draft: MessageDraft): Promise<InsertedMessage | undefined> {
    try {
        const [inserted] = await insertDrafts(context, [draft], 0);
        return inserted;
    } catch (error) {
        if (isConstraintViolation(error, CLIENT_ID_CONSTRAINT)) return undefined;
        throw error;
    }
}

/** Commits a message. Returns undefined when it is refused or its client id is already stored. */
export async function writeMessage(context: Context, draft: MessageDraft): Promise<InsertedMessage | undefined> {
    if (context.transaction) return insertDraftAlone(context, draft);
    // Another draft of the batch may be the cause of a failure, so only the attempt alone decides.
    const inserted = await getMessageQueue(context)(draft).catch(() => undefined);
    return inserted ?? insertDraftAlone(context, draft);
}
