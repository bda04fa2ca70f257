import { getPartKey, type Page, type PageQuery, type ReferencePrefix, type ReferenceQuery } from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { buildPrefixPattern, fetchPage, type Database, type Tables } from '../../db';
import { buildWordCondition } from '../diagrams';
import { IS_ON_SALE } from '../listings';

/** Either the start of a part key, which is empty for all parts, or a condition on `products`. */
export type PartFilter = string | Expression<SqlBool>;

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

export function findPartKeyPage(db: Database, filter: PartFilter, page: PageQuery): Promise<Page<{ partKey: string }>> {
    const query = db
        .selectFrom('products')
        .innerJoin('stores', 'stores.id', 'products.storeId')
        .select('products.partKey')
        .where(IS_ON_SALE)
        .where((eb) =>
            typeof filter === 'string' ? eb('products.partKey', 'like', buildPrefixPattern(filter)) : filter
        )
        .groupBy('products.partKey');
    return fetchPage(query, page, { keys: ['products.partKey'], direction: 'asc' });
}

export function findSubstitutionPage(
    db: Database,
    filter: PartFilter,
    page: PageQuery
): Promise<Page<Tables['partSubstitutes']>> {
    const query = db
        .selectFrom('partSubstitutes')
        .selectAll()
        .where((eb) =>
            typeof filter === 'string'
                ? eb('partKey', 'like', buildPrefixPattern(filter)).or(
                      'substituteKey',
                      'like',
                      buildPrefixPattern(filter)
                  )
                : eb('substituteKey', 'in', eb.selectFrom('products').select('products.partKey').where(filter))
        );
    return fetchPage(query, page, { keys: ['partKey', 'substituteKey'], direction: 'asc' });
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
