import type { ChatReport, ChatReportResolution, ChatReportStatus, Page, PageQuery } from '@kho-zin/contract';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

export type ChatReportRecord = ChatReport & { conversationId: string; lastSeq: number };

function selectChatReports(
    db: Database
): SelectQueryBuilder<Tables, 'chatReports' | 'conversations' | 'stores' | 'users', ChatReport> {
    return db
        .selectFrom('chatReports')
        .innerJoin('conversations', 'conversations.id', 'chatReports.conversationId')
        .innerJoin('stores', 'stores.id', 'conversations.storeId')
        .innerJoin('users', 'users.id', 'conversations.buyerId')
        .select([
            'chatReports.id',
            'chatReports.reporterSide',
            'chatReports.reason',
            'chatReports.status',
            'chatReports.resolutionNote',
            'chatReports.createdAt',
            'conversations.buyerId',
            'conversations.storeId',
            'users.displayName as buyerName',
            'stores.name as storeName'
        ]);
}

export function findChatReports(
    db: Database,
    { status, ...page }: PageQuery & { status?: ChatReportStatus }
): Promise<Page<ChatReport>> {
    let query = selectChatReports(db);
    if (status) query = query.where('chatReports.status', '=', status);
    return fetchPage(query, page, { keys: ['chatReports.id'], direction: 'desc' });
}

export function findChatReport(db: Database, id: string): Promise<ChatReportRecord | undefined> {
    return selectChatReports(db)
        .select(['chatReports.conversationId', 'chatReports.lastSeq'])
        .where('chatReports.id', '=', id)
        .executeTakeFirst();
}

export function countOpenReports(db: Database): Promise<{ chatCount: number; reviewCount: number }> {
    const rowCount = db.fn.countAll<number>().as('rowCount');
    const chats = db.selectFrom('chatReports').select(rowCount).where('status', '=', 'open');
    const reviews = db.selectFrom('reviews').select(rowCount).where('status', '=', 'reported');
    return db
        .selectNoFrom([chats.$asScalar().$notNull().as('chatCount'), reviews.$asScalar().$notNull().as('reviewCount')])
        .executeTakeFirstOrThrow();
}

/** Returns undefined when the same side already has an open report of the conversation. */
export function insertChatReport(
    db: Database,
    report: Insertable<Tables['chatReports']>
): Promise<{ id: string } | undefined> {
    return db
        .insertInto('chatReports')
        .values(report)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
}

/** Returns undefined when the report is not open. */
export function closeChatReport(
    db: Database,
    id: string,
    { status, note }: ChatReportResolution
): Promise<{ reporterId: string | null } | undefined> {
    return db
        .updateTable('chatReports')
        .set({ status, resolutionNote: note })
        .where('id', '=', id)
        .where('status', '=', 'open')
        .returning('reporterId')
        .executeTakeFirst();
}
