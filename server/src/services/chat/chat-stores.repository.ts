import {
    foldText,
    type ChatMember,
    type Page,
    type PageQuery,
    type StoreStatus,
    type StoreSummary
} from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { buildContainsPattern, fetchPage, type Database, type Tables } from '../../db';
import type { Actor } from '../access';
import { selectStoreSummaries } from '../stores';
import type { SearchPageQuery } from './conversations.repository';

export async function findStoreStatus(db: Database, storeId: string): Promise<StoreStatus | undefined> {
    const store = await db.selectFrom('stores').select('status').where('id', '=', storeId).executeTakeFirst();
    return store?.status;
}

/** Lists the stores that `actor` has contacted, then the featured ones, then the rest by name. */
export function findChatStores(
    db: Database,
    actor: Actor,
    { q, ...page }: SearchPageQuery
): Promise<Page<StoreSummary>> {
    let query = selectStoreSummaries(db).where('stores.status', '=', 'verified');
    if (actor.store) query = query.where('stores.id', '!=', actor.store.id);
    if (q) query = query.where('stores.foldedName', 'like', buildContainsPattern(foldText(q)));
    const isUncontacted = sql`not exists (select from conversations where buyer_id = ${actor.userId} and store_id = stores.id)`;
    return fetchPage(query, page, {
        keys: [isUncontacted, sql`not stores.is_featured`, 'stores.foldedName', 'stores.id'],
        direction: 'asc'
    });
}

function selectStoreMembers(
    db: Database,
    storeId: string
): SelectQueryBuilder<Tables, 'storeMembers' | 'users', ChatMember> {
    return db
        .selectFrom('storeMembers')
        .innerJoin('users', 'users.id', 'storeMembers.userId')
        .select(['users.id', 'users.displayName'])
        .where('storeMembers.storeId', '=', storeId);
}

export function findChatAssignees(db: Database, storeId: string, page: PageQuery): Promise<Page<ChatMember>> {
    return fetchPage(selectStoreMembers(db, storeId), page, {
        keys: ['users.foldedName', 'users.id'],
        direction: 'asc'
    });
}

export function findStoreMember(db: Database, storeId: string, userId: string): Promise<ChatMember | undefined> {
    return selectStoreMembers(db, storeId).where('users.id', '=', userId).executeTakeFirst();
}

export async function findStoreMemberIds(db: Database, storeId: string): Promise<string[]> {
    const members = await selectStoreMembers(db, storeId).execute();
    return members.map((member) => member.id);
}
