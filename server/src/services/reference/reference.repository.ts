import { getPartKey, type Page, type PageQuery, type ReferencePrefix, type ReferenceQuery } from '@kho-zin/contract';
import { sql, type SqlBool } from 'kysely';
import { buildPrefixPattern, fetchPage, seekPage, type Database, type PageOrder, type Tables } from '../../db';
import { buildWordCondition } from '../diagrams';
import { IS_ON_SALE } from '../listings';

export type Substitution = Tables['partSubstitutes'];

/** True when the `products` row supersedes another part number. */
export const IS_SUBSTITUTE = sql<SqlBool>`products.part_key in (select substitute_key from part_substitutes)`;

/** A whole part number finds its own prefix. */
export function findPrefixPage(db: Database, { q, ...page }: ReferenceQuery): Promise<Page<ReferencePrefix>> {
    const partKey = getPartKey(q);
    const query = db
        .selectFrom('partPrefixes')
        .select(['prefix', 'maker', 'name'])
        .where((eb) =>
            eb.or([
                buildWordCondition(sql`lower(prefix || ' ' || maker) || ' ' || folded_name`, q),
                sql<SqlBool>`starts_with(${partKey}, prefix)`
            ])
        );
    return fetchPage(query, page, { keys: ['prefix'], direction: 'asc' });
}

export async function findPrefixName(db: Database, prefix: string): Promise<string | null> {
    const row = await db.selectFrom('partPrefixes').select('name').where('prefix', '=', prefix).executeTakeFirst();
    return row?.name ?? null;
}

export async function isKnownKeyPrefix(db: Database, keyPrefix: string): Promise<boolean> {
    const pattern = buildPrefixPattern(keyPrefix);
    const { rows } = await sql`
        select from products where part_key like ${pattern}
        union all select from part_substitutes where part_key like ${pattern} or substitute_key like ${pattern}
        limit 1`.execute(db);
    return rows.length > 0;
}

export function findPartKeyPage(db: Database, keyPrefix: string, page: PageQuery): Promise<Page<{ partKey: string }>> {
    const query = db
        .selectFrom('products')
        .innerJoin('stores', 'stores.id', 'products.storeId')
        .select('products.partKey')
        .where(IS_ON_SALE)
        .where('products.partKey', 'like', buildPrefixPattern(keyPrefix))
        .groupBy('products.partKey');
    return fetchPage(query, page, { keys: ['products.partKey'], direction: 'asc' });
}

/** Pages through the substitutions in which either number starts with `keyPrefix`. */
export function findSubstitutionPage(db: Database, keyPrefix: string, page: PageQuery): Promise<Page<Substitution>> {
    const pattern = buildPrefixPattern(keyPrefix);
    const order: PageOrder<Tables, 'partSubstitutes'> = { keys: ['partKey', 'substituteKey'], direction: 'asc' };
    const substitutions = db.selectFrom('partSubstitutes').selectAll();
    if (keyPrefix === '') return fetchPage(substitutions, page, order);
    // With OR, the planner walks the whole table in page order; each branch of a union reads its own index range.
    const firstOldNumbers = seekPage(substitutions.where('partKey', 'like', pattern), page.cursor, order).limit(
        page.limit + 1
    );
    const matches = substitutions.where('substituteKey', 'like', pattern).union(sql<Substitution>`${firstOldNumbers}`);
    return fetchPage(db.selectFrom(matches.as('partSubstitutes')).selectAll(), page, order);
}

export function findSubstitutionsByKey(db: Database, substituteKeys: string[]): Promise<Substitution[]> {
    return db
        .selectFrom('partSubstitutes')
        .selectAll()
        .where('substituteKey', '=', sql<string>`any(${substituteKeys})`)
        .orderBy('partKey')
        .execute();
}

export async function findModelMaker(db: Database, modelCode: string): Promise<string | undefined> {
    const maker = await db
        .selectFrom('modelCodes')
        .innerJoin('modelLines', 'modelLines.id', 'modelCodes.modelLineId')
        .innerJoin('makers', 'makers.id', 'modelLines.makerId')
        .select('makers.name')
        .where('modelCodes.code', '=', modelCode)
        .executeTakeFirst();
    return maker?.name;
}
