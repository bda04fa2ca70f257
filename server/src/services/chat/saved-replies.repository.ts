import type { Page, PageQuery, SavedReply } from '@kho-zin/contract';
import { fetchPage, type Database, type Tables } from '../../db';

type SavedReplyRecord = Tables['savedReplies'];

export function findSavedReplies(db: Database, storeId: string, page: PageQuery): Promise<Page<SavedReply>> {
    const query = db.selectFrom('savedReplies').select(['id', 'text']).where('storeId', '=', storeId);
    return fetchPage(query, page, { keys: ['id'], direction: 'asc' });
}

export function lockSavedReply(db: Database, id: string): Promise<SavedReplyRecord | undefined> {
    return db.selectFrom('savedReplies').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

/** Locks the store, so that the count holds until the transaction ends. */
export async function countSavedReplies(db: Database, storeId: string): Promise<number> {
    await db.selectFrom('stores').select('id').where('id', '=', storeId).forNoKeyUpdate().execute();
    const { replyCount } = await db
        .selectFrom('savedReplies')
        .select((eb) => eb.fn.countAll<number>().as('replyCount'))
        .where('storeId', '=', storeId)
        .executeTakeFirstOrThrow();
    return replyCount;
}

export async function insertSavedReply(db: Database, reply: SavedReplyRecord): Promise<void> {
    await db.insertInto('savedReplies').values(reply).execute();
}

export async function updateSavedReplyText(db: Database, id: string, text: string): Promise<void> {
    await db.updateTable('savedReplies').set({ text }).where('id', '=', id).execute();
}

export async function deleteSavedReplyRecord(db: Database, id: string): Promise<void> {
    await db.deleteFrom('savedReplies').where('id', '=', id).execute();
}
