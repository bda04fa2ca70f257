import { tokenizeText } from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { invalidateCache } from '../../events/process-cache';

/** Makes the listings searchable. Call it last in the transaction that writes them, once their stock rows exist. */
export async function indexProducts({ db }: Context, productIds: number[]): Promise<void> {
    const products = await db
        .selectFrom('products')
        .select(['id', 'name', 'sku'])
        .where('id', '=', sql<number>`any(${productIds})`)
        .execute();
    const lexemes = products.map(({ name, sku }) => tokenizeText(`${name} ${sku}`).join(' '));
    await sql`
        insert into search_documents (product_id, lexicon_version, rank, store_id, is_archived, kind, lexemes)
        select id, 0, get_search_rank(id, on_hand - reserved, sold_count), store_id, archived_at is not null, '', lexemes::tsvector
        from unnest(${products.map(({ id }) => id)}::integer[], ${lexemes}::text[]) as input (id, lexemes)
        join products using (id) join stock on product_id = id
        on conflict (product_id) do update set lexemes = excluded.lexemes, is_archived = excluded.is_archived`.execute(
        db
    );
}

/** Returns a condition on `products` that holds for the listings that match `text`, archived ones included. */
export async function buildProductTextCondition(_context: Context, text: string): Promise<Expression<SqlBool>> {
    return sql<SqlBool>`products.id in (select product_id from search_documents where lexemes @@ ${tokenizeText(text).join(' & ')}::tsquery)`;
}

/** Call after a brand, a model line or a model code changes. */
export async function invalidateSearchLexicon(context: Context): Promise<void> {
    invalidateCache(context, 'search-lexicon');
}
