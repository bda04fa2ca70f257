import { foldText, type LexiconListQuery, type Page } from '@kho-zin/contract';
import type { Insertable, Selectable } from 'kysely';
import { buildContainsPattern, fetchPage, type Database, type Tables } from '../../db';

export type SearchTermRow = Selectable<Tables['searchTerms']>;
export type ModelCodeRow = Pick<
    Selectable<Tables['modelCodes']>,
    'code' | 'modelLineId' | 'yearFrom' | 'yearTo' | 'engineCc'
>;

export function findModelLineNames(db: Database): Promise<{ id: number; name: string }[]> {
    return db.selectFrom('modelLines').select(['id', 'name']).orderBy('sortOrder').orderBy('id').execute();
}

export function findModelCodeRows(db: Database): Promise<ModelCodeRow[]> {
    return db.selectFrom('modelCodes').select(['code', 'modelLineId', 'yearFrom', 'yearTo', 'engineCc']).execute();
}

export function findBrandNames(db: Database): Promise<{ name: string }[]> {
    return db.selectFrom('brands').select('name').execute();
}

export function findAllSearchTerms(db: Database): Promise<SearchTermRow[]> {
    return db.selectFrom('searchTerms').selectAll().orderBy('id').execute();
}

export function findSearchTermPage(db: Database, query: LexiconListQuery): Promise<Page<SearchTermRow>> {
    const terms = db
        .selectFrom('searchTerms')
        .selectAll()
        .where('foldedPhrase', 'like', buildContainsPattern(foldText(query.q ?? '')));
    return fetchPage(terms, query, { keys: ['id'], direction: 'desc' });
}

/** Returns undefined when a term with the same folded phrase exists. */
export function insertSearchTerm(
    db: Database,
    term: Insertable<Tables['searchTerms']>
): Promise<SearchTermRow | undefined> {
    return db
        .insertInto('searchTerms')
        .values(term)
        .onConflict((conflict) => conflict.column('foldedPhrase').doNothing())
        .returningAll()
        .executeTakeFirst();
}

export function deleteSearchTermRow(db: Database, id: string): Promise<SearchTermRow | undefined> {
    return db.deleteFrom('searchTerms').where('id', '=', id).returningAll().executeTakeFirst();
}
