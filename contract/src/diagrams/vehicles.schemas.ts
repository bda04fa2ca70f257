import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema, searchTextSchema } from '../core';
import { bodyStyleSchema, modelLineSchema } from '../products';
import { getNameKey } from '../text';

export const MAX_SAVED_BIKES = 30;
export const MAX_MAKERS = 100;

const vehicleNameSchema = createTextSchema(80).refine((name) => getNameKey(name) !== '');
const modelYearSchema = z.int().min(1950).max(2100);

export const modelCodeValueSchema = z.string().trim().toUpperCase().min(1).max(20);

export const modelLineQuerySchema = pageQuerySchema.extend({
    maker: searchTextSchema.optional(),
    q: searchTextSchema.optional()
});
export type ModelLineQuery = z.output<typeof modelLineQuerySchema>;

export const modelCodeQuerySchema = pageQuerySchema.extend({
    modelLine: searchTextSchema.optional(),
    /** Words of the code, name, line or maker, and a year of production. */
    q: searchTextSchema.optional()
});
export type ModelCodeQuery = z.output<typeof modelCodeQuerySchema>;

export const savedBikeInputSchema = z.object({
    modelCode: modelCodeValueSchema,
    nickname: createTextSchema(40, 0),
    year: modelYearSchema.nullable(),
    isPrimary: z.boolean()
});
export const identifiedBikeInputSchema = savedBikeInputSchema.extend({ id: idSchema });
export type IdentifiedBikeInput = z.output<typeof identifiedBikeInputSchema>;

export const makerSchema = z.object({ id: z.int(), name: z.string(), lineCount: z.int() });
export type Maker = z.output<typeof makerSchema>;

export const makerInputSchema = z.object({ name: vehicleNameSchema });

export const managedModelLineSchema = modelLineSchema.extend({
    id: z.int(),
    makerId: z.int().nullable(),
    sortOrder: z.int(),
    modelCount: z.int()
});
export type ManagedModelLine = z.output<typeof managedModelLineSchema>;

export const modelLineInputSchema = z.object({
    name: vehicleNameSchema,
    makerId: z.int32().nullable(),
    bodyStyle: bodyStyleSchema,
    sortOrder: z.int().min(1).max(9999)
});
export type ModelLineInput = z.output<typeof modelLineInputSchema>;

export const modelCodeDetailsSchema = z.object({
    name: vehicleNameSchema,
    yearFrom: modelYearSchema,
    yearTo: modelYearSchema.nullable(),
    engineCc: z.int().min(1).max(3000).nullable()
});
export type ModelCodeDetails = z.output<typeof modelCodeDetailsSchema>;

export const newModelCodeSchema = modelCodeDetailsSchema.extend({
    code: modelCodeValueSchema.regex(/^[A-Z0-9][A-Z0-9-]*$/),
    modelLine: vehicleNameSchema
});
export type NewModelCode = z.output<typeof newModelCodeSchema>;
