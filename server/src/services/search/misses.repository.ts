import { foldText, type LexiconListQuery, type Page, type SearchMiss } from '@kho-zin/contract';
import { sql, type Insertable, type SqlBool } from 'kysely';
import { buildContainsPattern, fetchPage, type Database, type Tables } from '../../db';

export async function upsertSearchMiss(db: Database, miss: Insertable<Tables['searchMisses']>): Promise<void> {
    const { ignoredWords, lastSearchedAt } = miss;
    await db
        .insertInto('searchMisses')
        .values(miss)
        .onConflict((conflict) =>
            conflict
                .column('foldedQuery')
                .doUpdateSet({ ignoredWords, lastSearchedAt, searchCount: sql`search_misses.search_count + 1` })
        )
        .execute();
}

/** Deletes the misses among `foldedQueries` that were searched once, after `since`. */
export async function deleteRecentSingleMisses(db: Database, foldedQueries: string[], since: Date): Promise<void> {
    await db
        .deleteFrom('searchMisses')
        .where('foldedQuery', '=', sql<string>`any(${foldedQueries})`)
        .where('searchCount', '=', 1)
        .where('lastSearchedAt', '>', since.toISOString())
        .execute();
}

export function findSearchMissPage(db: Database, query: LexiconListQuery): Promise<Page<SearchMiss>> {
    const misses = db
        .selectFrom('searchMisses')
        .select(['id', 'query', 'ignoredWords', 'searchCount', 'lastSearchedAt'])
        .where('foldedQuery', 'like', buildContainsPattern(foldText(query.q ?? '')));
    return fetchPage(misses, query, { keys: ['searchCount', 'id'], direction: 'desc' });
}

export function deleteSearchMiss(db: Database, id: string): Promise<{ query: string } | undefined> {
    return db.deleteFrom('searchMisses').where('id', '=', id).returning('query').executeTakeFirst();
}

export async function deleteMissesWithPhrase(db: Database, foldedPhrase: string): Promise<void> {
    await db
        .deleteFrom('searchMisses')
        .where(sql<SqlBool>`' ' || folded_query || ' ' like ${buildContainsPattern(` ${foldedPhrase} `)}`)
        .execute();
}

/** Deletes the misses last searched before `before`, and all but the newest `keptCount`. */
export async function deleteOldMisses(db: Database, before: Date, keptCount: number): Promise<number> {
    const excessIds = db.selectFrom('searchMisses').select('id').orderBy('lastSearchedAt', 'desc').offset(keptCount);
    const result = await db
        .deleteFrom('searchMisses')
        .where((where) => where('lastSearchedAt', '<', before.toISOString()).or('id', 'in', excessIds))
        .executeTakeFirst();
    return Number(result.numDeletedRows);
}
