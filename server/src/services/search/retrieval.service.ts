import type { Page, ProductSearchQuery, ProductSummary, Tier } from '@kho-zin/contract';
import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../../context';
import { matchCollectedDocuments, matchProductDocuments } from './documents.repository';
import {
    findPageByPrice,
    filterMatchingTsqueries,
    lookUpDocuments,
    walkDocuments,
    type MatchParams,
    type RankedProduct
} from './matches.repository';
import { matchAnyResult, matchAnyStage, type Stage } from './ranking-stages';
import { ANYTHING, NOTHING } from './tsquery';

export interface SearchPlan {
    stages: Stage[];
    /** Listings that come before the first stage. */
    pinnedIds: number[];
    storeId?: string;
    inStock?: boolean;
    /** Set when the matches will be shown at this tier's prices. */
    tier?: Tier;
}

/** The position of a result. Pinned listings are stage -1, ranked by their index. */
interface MatchPosition {
    stageIndex: number;
    rank: number;
}
export type Match = RankedProduct & MatchPosition;

const START_POSITION: MatchPosition = { stageIndex: -1, rank: -1 };
const SHORT_WALK_LIMIT = 2000;
const MAX_LOOKUP_MATCHES = 3000;
// With this many matches in a short walk, a walk of another index also ends early.
const DENSE_MATCH_COUNT = 30;
// get_search_rank puts every sold-out listing above this value.
const SOLD_OUT_RANK = 64 * 2 ** 32;

function createMatchParams(plan: Pick<SearchPlan, 'inStock'>, tsquery: string, limit: number): MatchParams {
    const beforeRank = plan.inStock ? SOLD_OUT_RANK : Number.MAX_SAFE_INTEGER;
    return { tsquery, excludedTsquery: NOTHING, excludedIds: [], afterRank: -1, beforeRank, limit };
}

/**
 * Common matches are found by a short walk in rank order, and rare ones by a GIN lookup. A stage with too many matches
 * to sort is dense enough for a full walk to end early. Later stages are mostly small, so they skip the short walk.
 */
async function findStageMatches(
    { db }: Context,
    plan: SearchPlan,
    { stageIndex, rank }: MatchPosition,
    { limit, walksFirst }: { limit: number; walksFirst: boolean }
): Promise<RankedProduct[]> {
    const { kind, tsquery = NOTHING } = plan.stages[stageIndex] ?? {};
    const overlappingStages = plan.stages
        .slice(0, stageIndex)
        .filter((stage) => !kind || !stage.kind || stage.kind === kind);
    const params = {
        ...createMatchParams(plan, tsquery, limit),
        excludedTsquery: matchAnyStage(overlappingStages),
        excludedIds: plan.pinnedIds,
        afterRank: rank,
        kind,
        storeId: plan.storeId
    };
    if (walksFirst) {
        const matches = await walkDocuments(db, { ...params, walkLimit: SHORT_WALK_LIMIT, tier: plan.tier });
        if (matches.length === limit) return matches;
    }
    // Without a lexeme to look up, GIN would read its whole index.
    const matches = tsquery === ANYTHING ? undefined : await lookUpDocuments(db, params, MAX_LOOKUP_MATCHES);
    return matches ?? walkDocuments(db, { ...params, walkLimit: Number.MAX_SAFE_INTEGER });
}

/** Returns up to `limit` results in order of relevance, starting after the position `after`. */
export async function findMatches(
    context: Context,
    plan: SearchPlan,
    limit: number,
    after = START_POSITION
): Promise<Match[]> {
    const matches: Match[] = plan.pinnedIds
        .map((productId, rank) => ({ productId, stageIndex: -1, rank }))
        .filter(({ rank }) => after.stageIndex === -1 && rank > after.rank)
        .slice(0, limit);
    const firstIndex = Math.max(after.stageIndex, 0);
    for (let stageIndex = firstIndex; stageIndex < plan.stages.length && matches.length < limit; stageIndex++) {
        const position = stageIndex === after.stageIndex ? after : { stageIndex, rank: -1 };
        const kind = plan.stages[stageIndex]?.kind;
        const isFirstOfKind =
            kind !== undefined && plan.stages.findIndex((stage) => stage.kind === kind) === stageIndex;
        const options = {
            limit: limit - matches.length,
            walksFirst: stageIndex === firstIndex || (isFirstOfKind && matches.length === 0)
        };
        const stageMatches = await findStageMatches(context, plan, position, options);
        matches.push(...stageMatches.map(({ productId, rank, summary }) => ({ productId, rank, summary, stageIndex })));
    }
    return matches;
}

/**
 * Returns a condition on `products` for a list that is not in rank order. Only matches that are dense and spread evenly
 * are walked: one kind of part lies in a narrow range of prices and part numbers, which a walk may reach last.
 */
export async function buildMatchCondition(
    { db }: Context,
    tsquery: string,
    stages: Stage[]
): Promise<Expression<SqlBool>> {
    if (stages.some((stage) => stage.kind)) return matchCollectedDocuments(tsquery);
    const sample = await walkDocuments(db, {
        ...createMatchParams({}, tsquery, DENSE_MATCH_COUNT),
        walkLimit: SHORT_WALK_LIMIT
    });
    return sample.length === DENSE_MATCH_COUNT ? matchProductDocuments(tsquery) : matchCollectedDocuments(tsquery);
}

/** Pages through every match by the viewer's price. */
export async function findMatchesByPrice(
    context: Context,
    { stages }: SearchPlan,
    query: ProductSearchQuery,
    tier: Tier
): Promise<Page<ProductSummary>> {
    const condition = await buildMatchCondition(context, matchAnyResult(stages), stages);
    const direction = query.sort === 'price_desc' ? 'desc' : 'asc';
    return findPageByPrice(context.db, condition, { ...query, tier, direction });
}

export async function hasMatch({ db }: Context, plan: SearchPlan): Promise<boolean> {
    const tsqueries = await filterMatchingTsqueries(
        db,
        [matchAnyStage(plan.stages)],
        createMatchParams(plan, NOTHING, 1)
    );
    return tsqueries.length > 0;
}

/** Returns the first `limit` candidates that match a listing on sale. */
export async function filterMatchingCandidates<Candidate extends { tsquery: string }>(
    { db }: Context,
    candidates: Candidate[],
    limit: number
): Promise<Candidate[]> {
    const tsqueries = await filterMatchingTsqueries(
        db,
        candidates.map(({ tsquery }) => tsquery),
        createMatchParams({}, NOTHING, limit)
    );
    return candidates.filter(({ tsquery }) => tsqueries.includes(tsquery)).slice(0, limit);
}
