import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema, searchTextSchema, timestampSchema } from '../core';

export const MAX_SEARCH_TERM_COUNT = 5000;
export const MAX_SEARCH_TERM_WORDS = 8;
export const MAX_SEARCH_TERM_TARGETS = 5;

const searchTermTypeSchema = z.enum(['part', 'symptom', 'model']);
export type SearchTermType = z.output<typeof searchTermTypeSchema>;

export const searchTermInputSchema = z.object({
    phrase: createTextSchema(80, 2),
    type: searchTermTypeSchema,
    /** Ids from `listSearchTargets`: one kind for a part, one line for a model, or the likely kinds for a symptom. */
    targets: z.array(z.string().max(200)).min(1).max(MAX_SEARCH_TERM_TARGETS)
});
export type SearchTermInput = z.output<typeof searchTermInputSchema>;

const searchTargetSchema = z.object({ id: z.string(), label: z.string() });

export const searchTermSchema = z.object({
    id: idSchema,
    phrase: z.string(),
    type: searchTermTypeSchema,
    targets: z.array(searchTargetSchema),
    createdAt: timestampSchema
});
export type SearchTerm = z.output<typeof searchTermSchema>;

export const searchTargetsSchema = z.object({
    kinds: z.array(searchTargetSchema),
    modelLines: z.array(searchTargetSchema),
    symptomCount: z.int()
});
export type SearchTargets = z.output<typeof searchTargetsSchema>;

export const searchMissSchema = z.object({
    id: idSchema,
    query: z.string(),
    /** Empty when the search found nothing at all. */
    ignoredWords: z.array(z.string()),
    searchCount: z.int(),
    lastSearchedAt: timestampSchema
});
export type SearchMiss = z.output<typeof searchMissSchema>;

export const lexiconListQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.optional() });
export type LexiconListQuery = z.output<typeof lexiconListQuerySchema>;
