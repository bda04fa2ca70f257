import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db';
import { IS_DOCUMENT_ON_SALE, matchDocument } from './document-conditions';

/**
 * Returns the part keys, by product id, of the first `limit` of `productIds` that meet `condition` and are the
 * best-ranked match of their part. So a part appears once, however its sellers fall across pages.
 */
export async function findLeadingListings(
    db: Database,
    productIds: number[],
    { tsquery, condition = sql`true`, limit }: { tsquery: string; condition?: Expression<SqlBool>; limit: number }
): Promise<Map<number, string>> {
    const leadingId = sql`(
        select product_id from search_documents
        where product_id = any(array(select id from products as siblings where part_key = products.part_key))
            and ${matchDocument(tsquery)} and ${IS_DOCUMENT_ON_SALE}
        order by rank + 0 limit 1
    )`;
    const { rows } = await sql<{ id: number; partKey: string }>`
        select listing.* from unnest(${productIds}::integer[]) as input (id), lateral (
            select id, part_key from products
            where id = input.id and case when ${condition} then id = ${leadingId} end limit 1
        ) as listing
        limit ${limit}`.execute(db);
    return new Map(rows.map(({ id, partKey }) => [id, partKey]));
}
