import { MAX_PAGE_SIZE } from '@kho-zin/contract';
import type { Database } from '../../db';
import { LEXEMES } from './analysis';
import { matchProductIds } from './matches.repository';
import { matchAnyResult, type Stage } from './ranking-stages';
import {
    lookUpSortedListings,
    walkSortedListings,
    type MatchGroup,
    type PageCandidates,
    type SortedList
} from './sorted-matches.repository';
import { ANYTHING, matchNone, NOTHING, restrictQuery } from './tsquery';

// Rows that a walk reads for each requested match.
const SHORT_WALK_FACTOR = 40;
const LONG_WALK_FACTOR = 160;
const MAX_LOOKUP_MATCHES = 50_000;

/** With too many matches to sort, they are dense enough for a full walk to end early. */
async function findRareMatchIds(db: Database, list: SortedList, group: MatchGroup): Promise<number[]> {
    if (group.tsquery === NOTHING) return [];
    // Without a lexeme to look up, GIN would read its whole index.
    const ids =
        group.tsquery === ANYTHING ? undefined : await lookUpSortedListings(db, list, group, MAX_LOOKUP_MATCHES);
    return ids ?? walkSortedListings(db, list, group, Number.MAX_SAFE_INTEGER);
}

/** Common matches are found by a walk, which goes further when its first matches suggest that it will succeed. */
async function findGroupIds(db: Database, list: SortedList, group: MatchGroup): Promise<number[]> {
    // A caller that asks for more than a page needs every match, which no walk finds early.
    if (list.limit > MAX_PAGE_SIZE + 1) return findRareMatchIds(db, list, group);
    let ids = await walkSortedListings(db, list, group, list.limit * SHORT_WALK_FACTOR);
    const expectedLongCount = (ids.length * LONG_WALK_FACTOR) / SHORT_WALK_FACTOR;
    // Within one kind, a lookup costs less than a long walk.
    if (!group.scope && ids.length < list.limit && expectedLongCount > list.limit) {
        ids = await walkSortedListings(db, list, group, list.limit * LONG_WALK_FACTOR);
    }
    return ids.length === list.limit ? ids : findRareMatchIds(db, list, group);
}

/**
 * Returns unsorted ids that include the first `list.limit` matches in the list's order. Each kind of part is read on
 * its own, because it lies in a narrow range of prices and part numbers, which a walk over all listings may reach last.
 */
async function findSortedMatchIds(db: Database, stages: Stage[], list: SortedList): Promise<number[]> {
    const kinds = [...new Set(stages.flatMap((stage) => stage.kind ?? []))];
    if (kinds.length === 0) return findGroupIds(db, list, matchAnyResult(stages));

    const otherStages = stages.filter((stage) => !stage.kind);
    const idsByGroup: number[][] = [];
    for (const kind of kinds) {
        const query = matchAnyResult([...stages.filter((stage) => stage.kind === kind), ...otherStages]);
        const scope = { kind, isPrimary: otherStages.length === 0 };
        idsByGroup.push(await findGroupIds(db, list, { scope, ...restrictQuery(query, LEXEMES.mention(kind)) }));
    }
    const remainder = restrictQuery(matchAnyResult(otherStages), matchNone(...kinds.map(LEXEMES.mention)));
    idsByGroup.push(await findRareMatchIds(db, list, remainder));
    return [...new Set(idsByGroup.flat())];
}

/** Narrows a sorted list to the matches of `stages` that its next page can hold. */
export async function findPageCandidates(db: Database, stages: Stage[], list: SortedList): Promise<PageCandidates> {
    const productIds = await findSortedMatchIds(db, stages, { ...list, limit: list.limit + 1 });
    return { condition: matchProductIds(productIds), hasMore: productIds.length > list.limit };
}
