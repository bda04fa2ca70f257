import { z } from 'zod';
import { idSchema } from '../core';

/** Selects the bundled picture of a model that has no uploaded one. */
const BODY_STYLES = ['scooter', 'sport_scooter', 'underbone', 'sport_underbone'] as const;
export const bodyStyleSchema = z.enum(BODY_STYLES);
export type BodyStyle = z.output<typeof bodyStyleSchema>;

export const modelLineSchema = z.object({
    name: z.string(),
    maker: z.string().nullable(),
    bodyStyle: bodyStyleSchema,
    imageUrl: z.string().nullable()
});
export type ModelLine = z.output<typeof modelLineSchema>;

/** One generation of a model line, such as K66: "Air Blade 125", 2016–2019. */
export const modelCodeSchema = z.object({
    code: z.string(),
    name: z.string(),
    modelLine: z.string(),
    yearFrom: z.int(),
    /** Null while the model is in production. */
    yearTo: z.int().nullable(),
    engineCc: z.int().nullable(),
    bodyStyle: bodyStyleSchema,
    imageUrl: z.string().nullable(),
    diagramCount: z.int()
});
export type ModelCode = z.output<typeof modelCodeSchema>;

export const savedBikeSchema = z.object({
    id: idSchema,
    nickname: z.string(),
    year: z.int().nullable(),
    isPrimary: z.boolean(),
    model: modelCodeSchema
});
export type SavedBike = z.output<typeof savedBikeSchema>;
