import {
    foldText,
    MESSAGE_PREVIEW_LENGTH,
    type ChatCounts,
    type ChatSide,
    type Conversation,
    type InboxFilter,
    type Page,
    type PageQuery
} from '@kho-zin/contract';
import {
    sql,
    type Insertable,
    type RawBuilder,
    type Selectable,
    type SelectQueryBuilder,
    type Updateable
} from 'kysely';
import { jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import {
    buildPhraseCondition,
    definePreparedQuery,
    fetchPage,
    selectMediaUrl,
    type Database,
    type ParamFactory,
    type Tables
} from '../../db';
import type { Actor, StaffActor } from '../access';

export type ConversationRecord = Selectable<Tables['conversations']>;
export type SearchPageQuery = PageQuery & { q?: string };
type ConversationQuery = SelectQueryBuilder<Tables, 'conversations' | 'stores' | 'users', Conversation>;

export const SIDE_COLUMNS = {
    buyer: { readSeq: 'buyerReadSeq', unreadCount: 'buyerUnreadCount', isBlocked: 'isBlockedByBuyer' },
    staff: { readSeq: 'staffReadSeq', unreadCount: 'staffUnreadCount', isBlocked: 'isBlockedByStaff' }
} as const;

export const selectConversationRecord = definePreparedQuery((db, param: ParamFactory<{ id: string }>) =>
    db.selectFrom('conversations').selectAll().where('id', '=', param('id'))
);

function selectIsMuted(userId: string): RawBuilder<boolean> {
    return sql`exists (select from conversation_mutes where user_id = ${userId} and conversation_id = conversations.id)`;
}

function selectConversations(db: Database, userId: string, side: ChatSide): ConversationQuery {
    const isStaff = side === 'staff';
    const ownColumns = SIDE_COLUMNS[side];
    const peerColumns = SIDE_COLUMNS[isStaff ? 'buyer' : 'staff'];
    return db
        .selectFrom('conversations')
        .innerJoin('stores', 'stores.id', 'conversations.storeId')
        .innerJoin('users', 'users.id', 'conversations.buyerId')
        .select(['conversations.id', 'storeId', 'buyerId', 'lastSeq'])
        .select(({ ref, lit, selectFrom }) => [
            sql.lit(side).as('side'),
            ref(ownColumns.readSeq).as('readSeq'),
            ref(ownColumns.unreadCount).as('unreadCount'),
            ref(ownColumns.isBlocked).as('isBlocked'),
            ref(peerColumns.readSeq).as('peerReadSeq'),
            ref(peerColumns.isBlocked).as('isBlockedByPeer'),
            selectIsMuted(userId).as('isMuted'),
            sql<boolean>`needs_reply and ${lit(isStaff)}`.as('needsReply'),
            jsonBuildObject({ displayName: ref('users.displayName'), tier: ref('users.tier') }).as('buyer'),
            jsonBuildObject({
                name: ref('stores.name'),
                logoUrl: selectMediaUrl(ref('stores.logoId')),
                verified: sql<boolean>`stores.status = 'verified'`,
                phone: ref('stores.phone'),
                openingHours: ref('stores.openingHours')
            }).as('store'),
            jsonObjectFrom(
                selectFrom('users as assignee')
                    .select(['assignee.id', 'assignee.displayName'])
                    .whereRef('assignee.id', '=', 'assigneeId')
                    .where(lit(isStaff))
            ).as('assignee'),
            jsonObjectFrom(
                selectFrom('messages')
                    .leftJoin('users as sender', 'sender.id', 'senderId')
                    .select(['side', 'senderId', 'sender.displayName as senderName', 'kind', 'messages.createdAt'])
                    .select(sql<string>`left(text, ${MESSAGE_PREVIEW_LENGTH})`.as('text'))
                    .whereRef('conversationId', '=', 'conversations.id')
                    .whereRef('seq', '=', 'lastSeq')
            ).as('lastMessage')
        ]);
}

export function findConversation(db: Database, id: string, userId: string, side: ChatSide): Promise<Conversation> {
    return selectConversations(db, userId, side).where('conversations.id', '=', id).executeTakeFirstOrThrow();
}

/** A conversation is listed from its first message on. */
function fetchConversationPage(
    query: ConversationQuery,
    peerNameColumn: 'stores.foldedName' | 'users.foldedName',
    { q, ...page }: SearchPageQuery
): Promise<Page<Conversation>> {
    const matches = q ? query.where(buildPhraseCondition(peerNameColumn, foldText(q))) : query;
    return fetchPage(matches.where('lastSeq', '>', 0), page, {
        keys: ['lastMessageAt', 'conversations.id'],
        direction: 'desc'
    });
}

export function findBuyerConversations(
    db: Database,
    userId: string,
    page: SearchPageQuery
): Promise<Page<Conversation>> {
    const query = selectConversations(db, userId, 'buyer').where('buyerId', '=', userId);
    return fetchConversationPage(query, 'stores.foldedName', page);
}

/** A member who wrote to the store before joining it stays the buyer of that conversation. */
export function findInboxConversations(
    db: Database,
    { userId, store }: StaffActor,
    { filter, ...page }: SearchPageQuery & { filter: InboxFilter }
): Promise<Page<Conversation>> {
    let query = selectConversations(db, userId, 'staff').where('storeId', '=', store.id).where('buyerId', '!=', userId);
    if (filter === 'needsReply') query = query.where('needsReply', '=', true);
    if (filter === 'mine') query = query.where('assigneeId', '=', userId);
    return fetchConversationPage(query, 'users.foldedName', page);
}

export function findChatCounts(db: Database, { userId, store }: Actor): Promise<ChatCounts> {
    return db
        .selectNoFrom([
            sql<number>`(
                select coalesce(sum(buyer_unread_count), 0) from conversations
                where buyer_id = ${userId} and not ${selectIsMuted(userId)}
            )`.as('unreadCount'),
            sql<number>`(
                select count(*) from conversations
                where store_id = ${store?.id ?? null} and needs_reply and buyer_id <> ${userId}
            )`.as('needsReplyCount')
        ])
        .executeTakeFirstOrThrow();
}

export async function findContactedStoreIds(db: Database, buyerId: string): Promise<string[]> {
    const rows = await db.selectFrom('conversations').select('storeId').where('buyerId', '=', buyerId).execute();
    return rows.map((row) => row.storeId);
}

/** Returns the id of the existing conversation of the same buyer and store, if there is one. */
export function upsertConversation(
    db: Database,
    conversation: Insertable<Tables['conversations']>
): Promise<{ id: string }> {
    return db
        .insertInto('conversations')
        .values(conversation)
        .onConflict((conflict) =>
            conflict.columns(['buyerId', 'storeId']).doUpdateSet((eb) => ({ lastSeq: eb.ref('conversations.lastSeq') }))
        )
        .returning('id')
        .executeTakeFirstOrThrow();
}

export function lockConversation(db: Database, id: string): Promise<ConversationRecord | undefined> {
    return db.selectFrom('conversations').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export async function updateConversationRecord(
    db: Database,
    id: string,
    changes: Updateable<Tables['conversations']>
): Promise<void> {
    await db.updateTable('conversations').set(changes).where('id', '=', id).execute();
}

export async function setConversationMuted(
    db: Database,
    mute: Tables['conversationMutes'],
    isMuted: boolean
): Promise<void> {
    const query = isMuted
        ? db
              .insertInto('conversationMutes')
              .values(mute)
              .onConflict((conflict) => conflict.doNothing())
        : db.deleteFrom('conversationMutes').where((eb) => eb.and(mute));
    await query.execute();
}
