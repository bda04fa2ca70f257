import { sql } from 'kysely';
import type { Database } from '../../db';

/** Returns the stored spelling of each of `nameKeys` that is a known brand. */
export async function findBrandNames(db: Database, nameKeys: string[]): Promise<Map<string, string>> {
    const brands = await db
        .selectFrom('brands')
        .selectAll()
        .where('nameKey', '=', sql<string>`any(${nameKeys})`)
        .execute();
    return new Map(brands.map(({ nameKey, name }) => [nameKey, name]));
}

/** Returns the number of brands that were new. */
export async function insertMissingBrands(db: Database, namesByKey: Map<string, string>): Promise<number> {
    const { numAffectedRows } = await sql`
        insert into brands (name_key, name)
        select * from unnest(${[...namesByKey.keys()]}::text[], ${[...namesByKey.values()]}::text[]) order by 1
        on conflict do nothing`.execute(db);
    return Number(numAffectedRows);
}
