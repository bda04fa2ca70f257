import { sql } from 'kysely';
import type { Database } from '../../db';
import type { IndexedListing } from './analysis';

export interface SearchDocument {
    id: number;
    kind: string;
    lexemes: string;
}

export function findIndexedListings(db: Database, productIds: number[]): Promise<(IndexedListing & { id: number })[]> {
    return db
        .selectFrom('products')
        .select(['id', 'sku', 'partNo', 'name', 'brand', 'barcodeKey', 'storeId', 'modelLineIds', 'modelCodes'])
        .where('id', '=', sql<number>`any(${productIds})`)
        .orderBy('id')
        .execute();
}

/** The rank is set on insert only. From then on the trigger on `stock` owns it. */
export async function upsertSearchDocuments(
    db: Database,
    documents: SearchDocument[],
    lexiconVersion: number
): Promise<void> {
    await sql`
        insert into search_documents as existing (product_id, lexicon_version, rank, store_id, is_archived, kind, lexemes)
        select id, ${lexiconVersion}, listing.*, kind, lexemes
        from json_to_recordset(${JSON.stringify(documents)}) as input (id integer, kind text, lexemes tsvector),
        lateral (
            select get_search_rank(id, on_hand - reserved, sold_count), store_id, archived_at is not null
            from products join stock on product_id = id where id = input.id limit 1
        ) as listing
        on conflict (product_id) do update
        set (lexicon_version, is_archived, kind, lexemes) =
            (excluded.lexicon_version, excluded.is_archived, excluded.kind, excluded.lexemes)
        where (existing.lexicon_version, existing.is_archived, existing.lexemes) <>
            (excluded.lexicon_version, excluded.is_archived, excluded.lexemes)`.execute(db);
}

/** Marks the matching documents as stale. Rows are locked in id order, as imports lock them. */
export async function markDocumentsStale(db: Database, tsquery: string): Promise<void> {
    await sql`
        update search_documents set lexicon_version = -1 where product_id in (
            select product_id from search_documents where lexemes @@ ${tsquery}::tsquery order by product_id for update
        )`.execute(db);
}

/** Locks up to `limit` documents of another lexicon version, and their listings. Rows being written are skipped. */
export async function lockStaleProductIds(db: Database, lexiconVersion: number, limit: number): Promise<number[]> {
    const rows = await db
        .selectFrom('searchDocuments')
        .innerJoin('products', 'products.id', 'productId')
        .select('productId')
        .where((where) => where('lexiconVersion', '<', lexiconVersion).or('lexiconVersion', '>', lexiconVersion))
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
    return rows.map((row) => row.productId);
}
