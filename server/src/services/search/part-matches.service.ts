import type { Expression, SqlBool } from 'kysely';
import type { Context } from '../../context';
import { findLeadingListings } from './part-matches.repository';
import { matchAnyResult } from './ranking-stages';
import { findMatches, type MatchPosition } from './retrieval.service';
import { resolveSearch } from './search-plan.service';

const EXPECTED_SELLERS_PER_PART = 6;
const MAX_BATCH_SIZE = 1000;

export interface PartMatch {
    partKey: string;
    position: MatchPosition;
}

interface PartSearch {
    q: string;
    limit: number;
    after?: MatchPosition;
    /** A condition on `products` that depends only on the part key. */
    condition?: Expression<SqlBool>;
}

/** Returns up to `limit` distinct parts that have a listing which matches every word of `q`, in order of relevance. */
export async function findMatchingParts(
    context: Context,
    { q, limit, after, condition }: PartSearch
): Promise<PartMatch[]> {
    // A condition passes over most matches.
    let batchSize = condition ? MAX_BATCH_SIZE : limit * EXPECTED_SELLERS_PER_PART;
    const search = await resolveSearch(context, { q }, after ? 1 : batchSize);
    if (search.terms.length < search.reading.terms.length) return [];

    const { tsquery } = matchAnyResult(search.plan.stages);
    const parts: PartMatch[] = [];
    let matches = after ? await findMatches(context, search.plan, batchSize, after) : search.matches;
    for (;;) {
        const productIds = matches.map((match) => match.productId);
        const partKeys = await findLeadingListings(context.db, productIds, {
            tsquery,
            condition,
            limit: limit - parts.length
        });
        for (const { productId, stageIndex, rank } of matches) {
            const partKey = partKeys.get(productId);
            if (partKey) parts.push({ partKey, position: { stageIndex, rank } });
        }
        if (parts.length === limit || matches.length < batchSize) return parts;
        batchSize = MAX_BATCH_SIZE;
        matches = await findMatches(context, search.plan, batchSize, matches.at(-1));
    }
}
