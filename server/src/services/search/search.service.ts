import {
    getNameKey,
    getPartKey,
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
import type { Expression, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, encodeCursor } from '../../db';
import { findPartOnDiagram } from '../diagrams';
import { findModelLineId } from '../vehicles';
import { joinText, LEXEMES, tokenize } from './analysis';
import { listMatchingCodes } from './fitment-conditions';
import { getSearchLexicon } from './lexicon.service';
import { findFacets, findPartKeys, findSummariesInOrder } from './matches.repository';
import { recordSearchMiss } from './misses.service';
import { listQueryReadings } from './query-reading.service';
import { buildStages, matchAnyResult } from './ranking-stages';
import { buildMatchCondition, findMatches, findMatchesByPrice } from './retrieval.service';
import { resolveSearch, type ResolvedSearch } from './search-plan.service';
import { ANYTHING, matchAll, matchAny, matchPhrase, NOTHING } from './tsquery';

const DIAGRAM_CANDIDATE_COUNT = 10;
const FACET_SAMPLE_SIZE = 1000;
const positionSchema = z.object({ stageIndex: z.int().min(-1), rank: z.int() });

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
        ? await findMatches(context, search.plan, limit + 1, decodeCursor(cursor, positionSchema))
        : search.matches;
    const productIds = matches.slice(0, limit).map((match) => match.productId);
    const summaries = matches.slice(0, limit).flatMap((match) => match.summary ?? []);
    const lastMatch = matches.length > limit ? matches[limit - 1] : undefined;
    return {
        items:
            summaries.length === productIds.length
                ? summaries
                : await findSummariesInOrder(context.db, productIds, tier),
        nextCursor: lastMatch ? encodeCursor({ stageIndex: lastMatch.stageIndex, rank: lastMatch.rank }) : null
    };
}

/** Leaves out a part's covers and bolts when the part itself was found, or they would be the cheapest results. */
function fetchPricePage(
    context: Context,
    { plan, matches }: ResolvedSearch,
    query: ProductSearchQuery,
    tier: Tier
): Promise<Page<ProductSummary>> {
    const hasOnlySecondary = plan.stages[matches[0]?.stageIndex ?? 0]?.isSecondary;
    const stages = plan.stages.filter((stage) => hasOnlySecondary || !stage.isSecondary);
    return findMatchesByPrice(context, { ...plan, stages }, query, tier);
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
    const page = await (isByRelevance ? fetchRelevancePage : fetchPricePage)(context, search, query, tier);
    const ignoredWords = search.reading.terms
        .filter((term) => !search.terms.includes(term))
        .map((term) => joinText(term.tokens));

    const isFiltered = query.brand || query.modelLine || query.modelCode || query.storeId || query.inStock;
    if (query.q && !query.cursor && !isFiltered && (page.items.length === 0 || ignoredWords.length > 0)) {
        await recordSearchMiss(context, query.q, ignoredWords);
    }
    return { ...page, chips: listChips(search), ignoredWords, isBikeApplied: search.bike !== undefined };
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

/** Returns a condition on `products` that holds for the listings that match `text`, archived ones included. */
export async function buildProductTextCondition(context: Context, text: string): Promise<Expression<SqlBool>> {
    const lexicon = await getSearchLexicon(context);
    const readings = await listQueryReadings(context, text, lexicon);
    const stages = readings.flatMap(({ terms }) =>
        buildStages({ terms, lexicon }, terms.length > 0 ? ANYTHING : NOTHING)
    );
    // The readings follow the listings on sale, so an archived one is also matched by its own words and number.
    const words = matchPhrase(tokenize(text).map((token) => LEXEMES.word(token.folded)));
    const number = getPartKey(text) ? LEXEMES.partKey(getPartKey(text)) : NOTHING;
    return buildMatchCondition(context, matchAny(matchAnyResult(stages), words, number), stages);
}

/** Returns a condition on `products` for a brand and a model line. A null `modelLineId` matches nothing. */
export function buildProductFacetCondition(
    context: Context,
    { brand, modelLineId }: { brand?: string; modelLineId?: number | null }
): Promise<Expression<SqlBool>> {
    const lexemes: string[] = [];
    if (brand) lexemes.push(getNameKey(brand) ? LEXEMES.brand(getNameKey(brand)) : NOTHING);
    if (modelLineId !== undefined) lexemes.push(modelLineId ? LEXEMES.fittedLine(modelLineId) : NOTHING);
    return buildMatchCondition(context, matchAll(...lexemes), []);
}
