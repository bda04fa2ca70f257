import { foldText, getPartKey, type PartPrefixInput, type SubstituteLink } from '@kho-zin/contract';
import { sql } from 'kysely';
import type { Database } from '../../db';

/** Returns the number of links that were new. */
export async function insertSubstituteLinks(db: Database, links: SubstituteLink[]): Promise<number> {
    if (links.length === 0) return 0;
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('partSubstitutes')
        .values(
            links.map((link) => ({
                ...link,
                partKey: getPartKey(link.partNo),
                substituteKey: getPartKey(link.substituteNo)
            }))
        )
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
    return Number(numInsertedOrUpdatedRows);
}

export function deleteSubstituteLink(
    db: Database,
    { partNo, substituteNo }: SubstituteLink
): Promise<SubstituteLink | undefined> {
    return db
        .deleteFrom('partSubstitutes')
        .where('partKey', '=', getPartKey(partNo))
        .where('substituteKey', '=', getPartKey(substituteNo))
        .returning(['partNo', 'substituteNo'])
        .executeTakeFirst();
}

export async function deleteOtherSubstituteLinks(
    db: Database,
    partNo: string,
    keptSubstitutes: string[]
): Promise<void> {
    await db
        .deleteFrom('partSubstitutes')
        .where('partKey', '=', getPartKey(partNo))
        .where('substituteKey', '<>', sql<string>`all(${keptSubstitutes.map(getPartKey)})`)
        .execute();
}

export function findPartPrefixes(db: Database, prefixes: string[]): Promise<PartPrefixInput[]> {
    return db
        .selectFrom('partPrefixes')
        .select(['prefix', 'maker', 'name'])
        .where('prefix', '=', sql<string>`any(${prefixes})`)
        .execute();
}

export async function upsertPartPrefixes(db: Database, prefixes: PartPrefixInput[]): Promise<void> {
    await db
        .insertInto('partPrefixes')
        .values(prefixes.map((prefix) => ({ ...prefix, foldedName: foldText(prefix.name) })))
        .onConflict((conflict) =>
            conflict.column('prefix').doUpdateSet(({ ref }) => ({
                maker: ref('excluded.maker'),
                name: ref('excluded.name'),
                foldedName: ref('excluded.foldedName')
            }))
        )
        .execute();
}

export function deletePartPrefix(db: Database, prefix: string): Promise<{ name: string } | undefined> {
    return db.deleteFrom('partPrefixes').where('prefix', '=', prefix).returning('name').executeTakeFirst();
}
