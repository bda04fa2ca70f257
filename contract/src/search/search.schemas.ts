import { z } from 'zod';
import { booleanParamSchema, createPageSchema, idSchema, pageQuerySchema, searchTextSchema } from '../core';
import { calloutSummarySchema } from '../diagrams';
import { productSummarySchema } from '../products';

/** Matches are counted up to this number. */
export const MAX_SEARCH_COUNT = 200;

export const PRODUCT_SORTS = ['relevance', 'price_asc', 'price_desc'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const productSearchCriteriaSchema = z.object({
    q: searchTextSchema.optional(),
    brand: searchTextSchema.optional(),
    modelLine: searchTextSchema.optional(),
    modelCode: searchTextSchema.optional(),
    storeId: idSchema.optional(),
    inStock: booleanParamSchema.optional(),
    /** Model code of the buyer's bike. It is read like a model in `q`, unless `q` has a model or a part number. */
    bike: searchTextSchema.optional()
});
export type ProductSearchCriteria = z.output<typeof productSearchCriteriaSchema>;

export const productSearchQuerySchema = productSearchCriteriaSchema.extend({
    ...pageQuerySchema.shape,
    sort: z.enum(PRODUCT_SORTS).default('relevance')
});
export type ProductSearchQuery = z.output<typeof productSearchQuerySchema>;

const searchChipSchema = z.object({
    type: z.enum(['part', 'symptom', 'model', 'year', 'engineSize', 'attribute', 'brand', 'size', 'partNumber']),
    label: z.string(),
    /** The words of the query that were read as `label`. */
    text: z.string(),
    /** The query without those words. */
    remainingQuery: z.string()
});
export type SearchChip = z.output<typeof searchChipSchema>;

export const productSearchPageSchema = createPageSchema(productSummarySchema).extend({
    chips: z.array(searchChipSchema),
    /** Words that were left out because no listing matched with them. */
    ignoredWords: z.array(z.string()),
    isBikeApplied: z.boolean()
});
export type ProductSearchPage = z.output<typeof productSearchPageSchema>;

export const searchOverviewSchema = z.object({
    /** At most MAX_SEARCH_COUNT. */
    count: z.int(),
    hasMore: z.boolean(),
    diagram: calloutSummarySchema.nullable()
});
export type SearchOverview = z.output<typeof searchOverviewSchema>;

/** The values found among the best matches, most frequent first. */
export const searchFacetsSchema = z.object({
    brands: z.array(z.string()),
    modelLines: z.array(z.string()),
    stores: z.array(z.object({ id: idSchema, name: z.string() }))
});
export type SearchFacets = z.output<typeof searchFacetsSchema>;

export const searchSuggestionSchema = z.object({ type: z.enum(['part', 'symptom', 'model']), text: z.string() });
export type SearchSuggestion = z.output<typeof searchSuggestionSchema>;
