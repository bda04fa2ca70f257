import { z } from 'zod';
import { idSchema } from '../core';

/** Where a part sits: one callout, with its group and model. */
export const calloutSummarySchema = z.object({
    diagramId: idSchema,
    calloutNo: z.int(),
    partNo: z.string(),
    partName: z.string(),
    group: z.string(),
    groupCode: z.string(),
    imageUrl: z.string(),
    modelCode: z.string(),
    modelName: z.string(),
    yearFrom: z.int(),
    yearTo: z.int().nullable()
});
export type CalloutSummary = z.output<typeof calloutSummarySchema>;
