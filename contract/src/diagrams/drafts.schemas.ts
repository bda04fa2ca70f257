import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema, searchTextSchema, timestampSchema } from '../core';
import {
    diagramRowInputSchema,
    diagramSectionSchema,
    diagramSpotSchema,
    MAX_DIAGRAM_ROWS,
    MAX_DIAGRAM_SPOTS
} from './diagram-content';
import { modelCodeValueSchema } from './vehicles.schemas';

export const MAX_GROUPS_PER_MODEL = 200;
export const MAX_PARTS_LIST_LENGTH = 100_000;

/** `modified` is published, with saved changes that buyers do not see yet. */
const diagramStatusSchema = z.enum(['draft', 'modified', 'published']);
export type DiagramStatus = z.output<typeof diagramStatusSchema>;

export const diagramRowListSchema = z.array(diagramRowInputSchema).max(MAX_DIAGRAM_ROWS);

export const diagramHeadingSchema = z.object({
    section: diagramSectionSchema,
    groupCode: createTextSchema(20).toUpperCase(),
    name: createTextSchema(100)
});
export type DiagramHeading = z.output<typeof diagramHeadingSchema>;

export const newDiagramSchema = diagramHeadingSchema.extend({
    modelCode: modelCodeValueSchema,
    /** Starts with the image, callouts and rows of this diagram. */
    sourceId: idSchema.optional()
});
export type NewDiagram = z.output<typeof newDiagramSchema>;

export const diagramDraftInputSchema = diagramHeadingSchema.extend({
    version: z.int(),
    imageId: idSchema.nullable(),
    spots: z.array(diagramSpotSchema).max(MAX_DIAGRAM_SPOTS),
    rows: diagramRowListSchema,
    /** The author has checked the callouts against the current image. */
    isReviewed: z.boolean().default(false)
});
export type DiagramDraftInput = z.output<typeof diagramDraftInputSchema>;

export const diagramPublicationSchema = z.object({ version: z.int(), acceptsMismatches: z.boolean().default(false) });
export type DiagramPublication = z.output<typeof diagramPublicationSchema>;

export const diagramDraftQuerySchema = pageQuerySchema.extend({
    q: searchTextSchema.optional(),
    modelCode: modelCodeValueSchema.optional(),
    status: diagramStatusSchema.optional()
});
export type DiagramDraftQuery = z.output<typeof diagramDraftQuerySchema>;

const diagramImageSchema = z.object({ id: idSchema, url: z.string(), width: z.int(), height: z.int() });
export type DiagramImage = z.output<typeof diagramImageSchema>;

export const uploadedDiagramImageSchema = z.object({
    image: diagramImageSchema,
    /** The numbers that an SVG holds as text. */
    detectedSpots: z.array(diagramSpotSchema)
});
export type UploadedDiagramImage = z.output<typeof uploadedDiagramImageSchema>;

export const diagramDraftSummarySchema = diagramHeadingSchema.extend({
    id: idSchema,
    modelCode: z.string(),
    modelName: z.string(),
    status: diagramStatusSchema,
    needsReview: z.boolean(),
    image: diagramImageSchema.nullable(),
    rowCount: z.int(),
    updatedAt: timestampSchema
});
export type DiagramDraftSummary = z.output<typeof diagramDraftSummarySchema>;

export const diagramDraftSchema = diagramDraftSummarySchema.extend({
    version: z.int(),
    spots: z.array(diagramSpotSchema),
    rows: diagramRowListSchema
});
export type DiagramDraft = z.output<typeof diagramDraftSchema>;

export const parsedPartsListSchema = z.object({
    rows: diagramRowListSchema,
    /** The lines that were left out, each with its first invalid cell. */
    problems: z.array(z.object({ line: z.int(), column: diagramRowInputSchema.keyof(), value: z.string() }))
});
export type ParsedPartsList = z.output<typeof parsedPartsListSchema>;
