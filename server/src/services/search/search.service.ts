import {
    MAX_SEARCH_COUNT,
    type Page,
    type ProductSearchCriteria,
    type ProductSearchPage,
    type ProductSearchQuery,
    type ProductSummary,
    type SearchChip,
    type SearchFacets,
    type SearchOverview,
    type Tier
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { createPage, decodeCursor } from '../../db';
import { findPartOnDiagram } from '../diagrams';
import { findModelLineId } from '../vehicles';
import { joinText } from './analysis';
import { listMatchingCodes } from './fitment-conditions';
import { findFacets, findPartKeys, findSummariesInOrder } from './matches.repository';
import { recordSearchMiss } from './misses.service';
import { describePriceList, findSummaryPage } from './price-matches.repository';
import { findMatches, matchPositionSchema } from './retrieval.service';
import { resolveSearch, type ResolvedSearch } from './search-plan.service';
import { findPageCandidates } from './sorted-matches.service';

const DIAGRAM_CANDIDATE_COUNT = 10;
const FACET_SAMPLE_SIZE = 1000;

function listChips({ reading, terms }: ResolvedSearch): SearchChip[] {
    return terms.flatMap(({ type, label, tokens }) => {
        if (type === 'word') return [];
        const remainingTokens = reading.terms.flatMap((term) => term.tokens).filter((token) => !tokens.includes(token));
        return { type, label, text: joinText(tokens), remainingQuery: joinText(remainingTokens) };
    });
}

async function fetchRelevancePage(
    context: Context,
    search: ResolvedSearch,
    { limit, cursor }: ProductSearchQuery,
    tier: Tier
): Promise<Page<ProductSummary>> {
    const matches = cursor
        ? await findMatches(context, search.plan, limit + 1, decodeCursor(cursor, matchPositionSchema))
        : search.matches;
    const { items, nextCursor } = createPage(matches, limit, ({ stageIndex, rank }) => ({ stageIndex, rank }));
    const summaries = items.map((match) => match.summary).filter((summary) => summary !== undefined);
    if (summaries.length === items.length) return { items: summaries, nextCursor };
    const productIds = items.map((match) => match.productId);
    return { items: await findSummariesInOrder(context.db, productIds, tier), nextCursor };
}

/** Leaves out a part's covers and bolts when the part itself was found, or they would be the cheapest results. */
async function fetchPricePage(
    context: Context,
    { plan, matches }: ResolvedSearch,
    query: ProductSearchQuery,
    tier: Tier
): Promise<Page<ProductSummary>> {
    const hasOnlySecondary = plan.stages[matches[0]?.stageIndex ?? 0]?.isSecondary;
    const stages = plan.stages.filter((stage) => hasOnlySecondary || !stage.isSecondary);
    const list = describePriceList(query, tier);
    return findSummaryPage(context.db, await findPageCandidates(context.db, stages, list), list, tier);
}

export async function searchProducts(
    context: Context,
    query: ProductSearchQuery,
    tier: Tier
): Promise<ProductSearchPage> {
    const isByRelevance = query.sort === 'relevance';
    const search = await (isByRelevance && !query.cursor
        ? resolveSearch(context, query, query.limit + 1, tier)
        : resolveSearch(context, query, 1));
    const { items, nextCursor } = await (isByRelevance ? fetchRelevancePage : fetchPricePage)(
        context,
        search,
        query,
        tier
    );
    const ignoredWords = search.reading.terms
        .filter((term) => !search.terms.includes(term))
        .map((term) => joinText(term.tokens));

    const isFiltered = query.brand || query.modelLine || query.modelCode || query.storeId || query.inStock;
    if (query.q && !query.cursor && !isFiltered && (items.length === 0 || ignoredWords.length > 0)) {
        await recordSearchMiss(context, query.q, ignoredWords);
    }
    return { items, nextCursor, chips: listChips(search), ignoredWords, isBikeApplied: search.bike !== undefined };
}

/** Returns the model codes that the search is about; none when it names no bike. */
async function listSearchedCodes(
    context: Context,
    criteria: ProductSearchCriteria,
    search: ResolvedSearch
): Promise<string[]> {
    const code = criteria.modelCode || search.bike?.code;
    if (code) return [code.toUpperCase()];
    const lineId = criteria.modelLine && (await findModelLineId(context, criteria.modelLine));
    const modelCodes = lineId
        ? search.lexicon.modelCodes.filter(({ modelLineId }) => modelLineId === lineId)
        : listMatchingCodes(search.terms, search.lexicon);
    return modelCodes.map((modelCode) => modelCode.code);
}

export async function getSearchOverview(context: Context, criteria: ProductSearchCriteria): Promise<SearchOverview> {
    const search = await resolveSearch(context, criteria, MAX_SEARCH_COUNT + 1);
    const productIds = search.matches.map((match) => match.productId);
    const partKeys = await findPartKeys(context.db, productIds.slice(0, DIAGRAM_CANDIDATE_COUNT));
    const modelCodes = search.terms.some(({ type }) => type === 'part')
        ? await listSearchedCodes(context, criteria, search)
        : [];
    return {
        count: Math.min(productIds.length, MAX_SEARCH_COUNT),
        hasMore: productIds.length > MAX_SEARCH_COUNT,
        diagram: (modelCodes.length > 0 && (await findPartOnDiagram(context.db, partKeys, modelCodes))) || null
    };
}

export async function getSearchFacets(context: Context, criteria: ProductSearchCriteria): Promise<SearchFacets> {
    const { matches } = await resolveSearch(context, criteria, FACET_SAMPLE_SIZE);
    return findFacets(
        context.db,
        matches.map((match) => match.productId)
    );
}
