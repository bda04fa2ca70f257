import { z } from 'zod';
import { pageQuerySchema, searchTextSchema } from '../core';
import { productSummarySchema } from '../products';

export const referenceQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.default('') });
export type ReferenceQuery = z.output<typeof referenceQuerySchema>;

export const referencePrefixSchema = z.object({ prefix: z.string(), maker: z.string(), name: z.string() });
export type ReferencePrefix = z.output<typeof referencePrefixSchema>;

export const referencePartSchema = productSummarySchema.extend({ sellerCount: z.int() });
export type ReferencePart = z.output<typeof referencePartSchema>;

export const referenceSubstituteSchema = z.object({
    partNo: z.string(),
    substituteNo: z.string(),
    /** The best listing of `substituteNo` or, when that is not in stock, of a later part in its chain. */
    offer: productSummarySchema.nullable()
});
export type ReferenceSubstitute = z.output<typeof referenceSubstituteSchema>;

const partNumberSegmentSchema = z.object({
    kind: z.enum(['component', 'model', 'revision', 'color', 'size', 'finish']),
    text: z.string(),
    /** The name of the prefix or model, when the catalog has it. */
    meaning: z.string().nullable()
});
export type PartNumberSegment = z.output<typeof partNumberSegmentSchema>;

export const partNumberExplanationSchema = z.object({ maker: z.string(), segments: z.array(partNumberSegmentSchema) });
export type PartNumberExplanation = z.output<typeof partNumberExplanationSchema>;
