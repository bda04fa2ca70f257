import type { Tier } from '@kho-zin/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { getRankLimit } from './document-conditions';
import { findMatchingQueryIndexes, lookUpDocuments, walkDocuments, type RankedProduct } from './matches.repository';
import { matchAnyResult, type Stage } from './ranking-stages';
import { ANYTHING, matchAny, NOTHING, type DocumentQuery } from './tsquery';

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
export const matchPositionSchema = z.object({ stageIndex: z.int().min(-1), rank: z.int() });
export type MatchPosition = z.output<typeof matchPositionSchema>;
export type Match = RankedProduct & MatchPosition;

export const START_POSITION: MatchPosition = { stageIndex: -1, rank: -1 };
const SHORT_WALK_LIMIT = 2000;
const MIN_WALKED_ROWS_PER_MATCH = 3;
const MAX_LOOKUP_MATCHES = 3000;
// With this many matches missing after a walk, the later stages will be needed too.
const CONCURRENT_LOOKUP_SHORTFALL = 700;

async function walkStage(
    { db }: Context,
    { stages, pinnedIds, inStock, storeId, tier }: SearchPlan,
    { stageIndex, rank: afterRank }: MatchPosition,
    limit: number,
    walkLimit: number
): Promise<Match[]> {
    const { kind, tsquery = NOTHING } = stages[stageIndex] ?? {};
    const overlappingStages = stages
        .slice(0, stageIndex)
        .filter((stage) => !kind || !stage.kind || stage.kind === kind);
    const matches = await walkDocuments(db, {
        tsquery,
        excludedTsquery: matchAny(...overlappingStages.map((stage) => stage.tsquery)),
        excludedIds: pinnedIds,
        afterRank,
        beforeRank: getRankLimit(inStock),
        limit,
        walkLimit,
        kind,
        storeId,
        tier
    });
    return matches.map(({ productId, rank, summary }) => ({ productId, rank, summary, stageIndex }));
}

/** Returns the first matches of `query` after `after`, of whichever stage; undefined when there are too many to sort. */
async function lookUpMatches(
    { db }: Context,
    { stages, pinnedIds, inStock }: SearchPlan,
    after: MatchPosition,
    limit: number,
    { tsquery, indexTsqueries }: DocumentQuery
): Promise<Match[] | undefined> {
    // Without a lexeme to look up, GIN would read its whole index.
    if (tsquery === ANYTHING) return undefined;
    return lookUpDocuments(db, {
        tsquery,
        indexTsqueries,
        stageTsqueries: stages.map((stage) => stage.tsquery),
        excludedIds: pinnedIds,
        afterStageIndex: after.stageIndex,
        afterRank: after.rank,
        beforeRank: getRankLimit(inStock),
        limit,
        maxMatchCount: MAX_LOOKUP_MATCHES
    });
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
    const lookups = new Map<string | Stage, Promise<Match[] | undefined>>();

    /** One lookup serves all stages of a kind, which match largely the same documents. */
    function lookUpOnce(stage: Stage, position: MatchPosition, count: number): Promise<Match[] | undefined> {
        const key = stage.kind ?? stage;
        let lookup = lookups.get(key);
        if (!lookup) {
            const query = stage.kind ? matchAnyResult(plan.stages.filter(({ kind }) => kind === key)) : stage;
            lookup = lookUpMatches(context, plan, position, count, query);
            lookups.set(key, lookup);
        }
        return lookup;
    }

    /**
     * Common matches are found by a short walk in rank order, and rare ones by a GIN lookup. A stage with too many
     * matches to sort is dense enough for a full walk to end early.
     */
    async function findStageMatches(stage: Stage, position: MatchPosition, count: number): Promise<Match[]> {
        const isFirstOfKind = stage.kind && stage === plan.stages.find(({ kind }) => kind === stage.kind);
        // Later stages are mostly small, so they skip the short walk.
        if (position.stageIndex === firstIndex || (isFirstOfKind && matches.length === 0)) {
            const walkLimit = Math.max(SHORT_WALK_LIMIT, count * MIN_WALKED_ROWS_PER_MATCH);
            const walkedMatches = await walkStage(context, plan, position, count, walkLimit);
            if (walkedMatches.length === count) return walkedMatches;
            if (stage.kind && count - walkedMatches.length >= CONCURRENT_LOOKUP_SHORTFALL) {
                await Promise.all(
                    plan.stages.slice(position.stageIndex).map((other) => lookUpOnce(other, position, count))
                );
            }
        }
        const sortedMatches =
            (await lookUpOnce(stage, position, count)) ??
            (stage.kind ? await lookUpMatches(context, plan, position, count, stage) : undefined);
        return (
            sortedMatches?.filter(({ stageIndex }) => stageIndex === position.stageIndex) ??
            walkStage(context, plan, position, count, Number.MAX_SAFE_INTEGER)
        );
    }

    for (const [stageIndex, stage] of plan.stages.entries()) {
        if (stageIndex < firstIndex || matches.length >= limit) continue;
        const position = stageIndex === after.stageIndex ? after : { stageIndex, rank: -1 };
        matches.push(...(await findStageMatches(stage, position, limit - matches.length)));
    }
    return matches.slice(0, limit);
}

export async function hasMatch({ db }: Context, { stages, inStock }: SearchPlan): Promise<boolean> {
    const indexes = await findMatchingQueryIndexes(db, [matchAnyResult(stages)], getRankLimit(inStock), 1);
    return indexes.length > 0;
}

/** Returns the first `limit` candidates that match a listing on sale. */
export async function filterMatchingCandidates<Candidate extends { query: DocumentQuery }>(
    { db }: Context,
    candidates: Candidate[],
    limit: number
): Promise<Candidate[]> {
    const queries = candidates.map(({ query }) => query);
    const indexes = await findMatchingQueryIndexes(db, queries, getRankLimit(), limit);
    return candidates.filter((_candidate, index) => indexes.includes(index));
}
