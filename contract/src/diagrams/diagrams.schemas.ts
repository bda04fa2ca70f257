import { z } from 'zod';
import { idSchema, pageQuerySchema, searchTextSchema } from '../core';
import { modelCodeSchema, productSummarySchema, skuSchema } from '../products';
import { diagramSectionSchema, diagramSpotSchema } from './diagram-content';
import { modelCodeValueSchema } from './vehicles.schemas';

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

export const partUsageQuerySchema = pageQuerySchema.extend({
    partNo: skuSchema,
    /** This model's diagrams come first. */
    preferredModelCode: modelCodeValueSchema.optional()
});
export type PartUsageQuery = z.output<typeof partUsageQuerySchema>;

export const diagramQuerySchema = pageQuerySchema.extend({
    modelLine: searchTextSchema.optional(),
    modelCode: searchTextSchema.toUpperCase().optional()
});
export type DiagramQuery = z.output<typeof diagramQuerySchema>;

export const diagramSchema = z.object({
    id: idSchema,
    modelLine: z.string(),
    modelCode: z.string(),
    modelName: z.string(),
    section: diagramSectionSchema,
    groupCode: z.string(),
    group: z.string(),
    imageUrl: z.string(),
    imageWidth: z.int(),
    imageHeight: z.int(),
    /** `sku` is the best listing of the callout's own part, never a substitute; null when nobody sells the part. */
    callouts: z.array(diagramSpotSchema.extend({ sku: z.string().nullable() }))
});
export type Diagram = z.output<typeof diagramSchema>;

export const diagramRowSchema = z.object({
    no: z.int(),
    partNo: z.string(),
    name: z.string(),
    /** Units fitted to one bike. */
    quantity: z.int(),
    note: z.string(),
    /** The cheapest listing in stock, else a sold-out one. */
    offer: productSummarySchema.nullable(),
    /** The nearest part in the substitution chain that is in stock. */
    substitute: productSummarySchema.nullable()
});
export type DiagramRow = z.output<typeof diagramRowSchema>;

const adjacentGroupSchema = z.object({ id: idSchema, group: z.string() }).nullable();

export const diagramDetailSchema = diagramSchema.extend({
    /** Ordered by callout number. */
    rows: z.array(diagramRowSchema),
    previous: adjacentGroupSchema,
    next: adjacentGroupSchema,
    /** One-based position among the model's groups. */
    position: z.int(),
    groupCount: z.int()
});
export type DiagramDetail = z.output<typeof diagramDetailSchema>;

const diagramGroupSchema = diagramSchema
    .pick({ id: true, section: true, groupCode: true, group: true, imageUrl: true })
    .extend({
        partCount: z.int(),
        /** The part that matches the search text best; null when only the group's name matches. */
        matchedPart: z.object({ no: z.int(), name: z.string() }).nullable()
    });
export type DiagramGroup = z.output<typeof diagramGroupSchema>;

export const modelGroupsSchema = z.object({ model: modelCodeSchema, groups: z.array(diagramGroupSchema) });
export type ModelGroups = z.output<typeof modelGroupsSchema>;
