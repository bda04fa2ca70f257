import { z } from 'zod';
import { createPageSchema, defineRoute, idParamsSchema, searchTextSchema } from '../core';
import {
    lexiconListQuerySchema,
    searchMissSchema,
    searchTargetsSchema,
    searchTermInputSchema,
    searchTermSchema
} from './lexicon.schemas';
import {
    productSearchCriteriaSchema,
    productSearchPageSchema,
    productSearchQuerySchema,
    searchFacetsSchema,
    searchOverviewSchema,
    searchSuggestionSchema
} from './search.schemas';

export const searchRoutes = {
    searchProducts: defineRoute({
        method: 'GET',
        path: '/products',
        summary: 'Search or browse the listings on sale',
        access: 'public',
        query: productSearchQuerySchema,
        response: productSearchPageSchema
    }),
    getSearchOverview: defineRoute({
        method: 'GET',
        path: '/search/overview',
        summary: 'Get the match count and diagram group of a search',
        access: 'public',
        ignoresToken: true,
        query: productSearchCriteriaSchema,
        response: searchOverviewSchema
    }),
    getSearchFacets: defineRoute({
        method: 'GET',
        path: '/search/facets',
        summary: 'Get the brands, model lines and stores that a search can be filtered by',
        access: 'public',
        ignoresToken: true,
        query: productSearchCriteriaSchema,
        response: searchFacetsSchema
    }),
    listSearchSuggestions: defineRoute({
        method: 'GET',
        path: '/search/suggestions',
        summary: 'Complete a half-typed query',
        access: 'public',
        ignoresToken: true,
        query: z.object({ q: searchTextSchema.default('') }),
        response: createPageSchema(searchSuggestionSchema)
    }),
    listSearchTargets: defineRoute({
        method: 'GET',
        path: '/admin/search/targets',
        summary: 'List the kinds of part and the model lines that a term can mean',
        access: 'admin',
        response: searchTargetsSchema
    }),
    listSearchTerms: defineRoute({
        method: 'GET',
        path: '/admin/search/terms',
        summary: 'List the terms that admins added to the lexicon',
        access: 'admin',
        query: lexiconListQuerySchema,
        response: createPageSchema(searchTermSchema)
    }),
    createSearchTerm: defineRoute({
        method: 'POST',
        path: '/admin/search/terms',
        summary: 'Add a term to the lexicon',
        access: 'admin',
        body: searchTermInputSchema,
        response: searchTermSchema
    }),
    deleteSearchTerm: defineRoute({
        method: 'DELETE',
        path: '/admin/search/terms/:id',
        summary: 'Remove an added term',
        access: 'admin',
        params: idParamsSchema,
        response: 'empty'
    }),
    listSearchMisses: defineRoute({
        method: 'GET',
        path: '/admin/search/misses',
        summary: 'List the searches that found nothing, most frequent first',
        access: 'admin',
        query: lexiconListQuerySchema,
        response: createPageSchema(searchMissSchema)
    }),
    dismissSearchMiss: defineRoute({
        method: 'DELETE',
        path: '/admin/search/misses/:id',
        summary: 'Dismiss a search that found nothing',
        access: 'admin',
        params: idParamsSchema,
        response: 'empty'
    })
};
