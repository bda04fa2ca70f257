import type { Context } from '../../context';
import { findPartPositions, type PartMatch, type PartSearch } from './part-matches.repository';
import { findMatches, START_POSITION } from './retrieval.service';
import { resolveSearch } from './search-plan.service';

const EXPECTED_SELLERS_PER_PART = 6;
const LARGE_SAMPLE_SIZE = 1000;

/** Returns up to `limit` distinct parts that have a listing which matches every word of `q`, in order of relevance. */
export async function findMatchingParts(context: Context, q: string, search: PartSearch): Promise<PartMatch[]> {
    const { limit, after, condition } = search;
    // A condition passes over most matches, so a small sample would not fill the page.
    const firstSampleSize = condition ? LARGE_SAMPLE_SIZE : limit * EXPECTED_SELLERS_PER_PART;
    const resolvedCount = after === START_POSITION ? firstSampleSize : 1;
    const { terms, reading, plan, matches: firstMatches } = await resolveSearch(context, { q }, resolvedCount);
    if (firstMatches.length === 0 || terms.length < reading.terms.length) return [];

    for (const sampleSize of new Set([firstSampleSize, LARGE_SAMPLE_SIZE])) {
        const matches =
            sampleSize === resolvedCount ? firstMatches : await findMatches(context, plan, sampleSize, after);
        const parts = await findPartPositions(
            context.db,
            plan,
            search,
            matches.map((match) => match.productId)
        );
        if (parts.length === limit || matches.length < sampleSize) return parts;
    }
    return findPartPositions(context.db, plan, search);
}
