import { z } from 'zod';
import { booleanParamSchema, createTextSchema, idSchema, pageQuerySchema, searchTextSchema } from '../core';
import { phoneNumberSchema } from '../identifiers';

export const consultantInputSchema = z.object({
    name: createTextSchema(100),
    specialty: createTextSchema(160),
    phone: phoneNumberSchema,
    workingHours: createTextSchema(120, 0).default(''),
    /** Lower values come first on the board. */
    sortOrder: z.int().min(0).max(9999).default(100),
    active: z.boolean().default(true)
});
export type ConsultantInput = z.output<typeof consultantInputSchema>;

export const consultantUpdateSchema = consultantInputSchema.extend({ version: z.int32().min(1) });
export type ConsultantUpdate = z.output<typeof consultantUpdateSchema>;

export const consultantSchema = z.object({
    id: idSchema,
    name: z.string(),
    specialty: z.string(),
    phone: z.string(),
    workingHours: z.string(),
    sortOrder: z.int(),
    active: z.boolean(),
    version: z.int()
});
export type Consultant = z.output<typeof consultantSchema>;

export const consultantListQuerySchema = pageQuerySchema.extend({
    q: searchTextSchema.optional(),
    active: booleanParamSchema.optional()
});
export type ConsultantListQuery = z.output<typeof consultantListQuerySchema>;
