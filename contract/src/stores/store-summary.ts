import { z } from 'zod';
import { idSchema } from '../core';

/** A store as it appears on cards and beside products. */
export const storeSummarySchema = z.object({
    id: idSchema,
    name: z.string(),
    verified: z.boolean(),
    province: z.string(),
    ward: z.string(),
    phone: z.string(),
    logoUrl: z.string().nullable(),
    /** Mean of the 1–5 ratings; null before the first one. */
    rating: z.number().nullable(),
    ratingCount: z.int(),
    productCount: z.int()
});
export type StoreSummary = z.output<typeof storeSummarySchema>;
