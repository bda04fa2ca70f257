import pLimit from 'p-limit';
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

type MessageWriter = (draft: MessageDraft) => Promise<InsertedMessage | undefined>;

// Under load, messages share a statement and a commit, and leave the pool's other connections to requests.
const QUEUE_LIMITS = { maxConcurrency: 3, maxBatchSize: 50 };
// Far below PostgreSQL's deadlock_timeout, so that a batch neither delays the queue nor aborts another transaction.
const BATCH_LOCK_TIMEOUT_MS = 100;
const MAX_CONCURRENT_RETRIES = 6;

const writersByDatabase = new WeakMap<Database, MessageWriter>();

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

async function insertDraftAlone(context: Context, draft: MessageDraft): Promise<InsertedMessage | undefined> {
    try {
        const [inserted] = await insertDrafts(context, [draft], 0);
        return inserted;
    } catch (error) {
        if (isConstraintViolation(error, CLIENT_ID_CONSTRAINT)) return undefined;
        throw error;
    }
}

function createMessageWriter(context: Context): MessageWriter {
    const limitRetries = pLimit(MAX_CONCURRENT_RETRIES);
    const insertInBatch = createBatchQueue(
        (drafts: MessageDraft[]) =>
            insertDrafts(context, drafts, BATCH_LOCK_TIMEOUT_MS).catch((error: unknown) => {
                if (!isConstraintViolation(error, CLIENT_ID_CONSTRAINT)) {
                    context.logger.warn({ error }, 'Message batch failed and will be retried per message');
                }
                return [];
            }),
        QUEUE_LIMITS
    );
    // Another draft of the batch may be the cause of a failure, so only the attempt alone decides.
    return async (draft) => (await insertInBatch(draft)) ?? limitRetries(() => insertDraftAlone(context, draft));
}

/** Commits a message. Returns undefined when it is refused or its client id is already stored. */
export function writeMessage(context: Context, draft: MessageDraft): Promise<InsertedMessage | undefined> {
    if (context.transaction) return insertDraftAlone(context, draft);
    const write = writersByDatabase.get(context.db) ?? createMessageWriter(context);
    writersByDatabase.set(context.db, write);
    return write(draft);
}
