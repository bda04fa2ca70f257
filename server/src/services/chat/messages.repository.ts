import type { ChatSide, Page, PageQuery } from '@kho-zin/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

export type MessageRecord = Selectable<Tables['messages']> & { senderName: string | null };
export type MessagePageQuery = PageQuery & { after: number };

function selectMessages(db: Database, conversationId: string): SelectQueryBuilder<Tables, 'messages', MessageRecord> {
    return db
        .selectFrom('messages')
        .selectAll()
        .select((eb) =>
            eb.selectFrom('users').select('displayName').whereRef('users.id', '=', 'senderId').as('senderName')
        )
        .where('conversationId', '=', conversationId);
}

export function findMessages(
    db: Database,
    conversationId: string,
    { after, ...page }: MessagePageQuery
): Promise<Page<MessageRecord>> {
    return fetchPage(selectMessages(db, conversationId).where('seq', '>', after), page, {
        keys: ['seq'],
        direction: 'asc'
    });
}

export function findMessageByClientId(
    db: Database,
    conversationId: string,
    senderId: string,
    clientId: string
): Promise<MessageRecord | undefined> {
    return selectMessages(db, conversationId)
        .where('senderId', '=', senderId)
        .where('clientId', '=', clientId)
        .executeTakeFirst();
}

export async function countPeerMessagesAfter(
    db: Database,
    conversationId: string,
    side: ChatSide,
    seq: number
): Promise<number> {
    const { messageCount } = await db
        .selectFrom('messages')
        .select((eb) => eb.fn.countAll<number>().as('messageCount'))
        .where('conversationId', '=', conversationId)
        .where('seq', '>', seq)
        .where('side', '!=', side)
        .executeTakeFirstOrThrow();
    return messageCount;
}
