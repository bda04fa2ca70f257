import { z } from 'zod';
import { createTextSchema, type LocalizedText } from '../core';
import { getPartKey, skuSchema } from '../products';

export const MAX_CALLOUT_NO = 999;
export const MAX_FITTED_QUANTITY = 999;

export const DIAGRAM_SECTIONS = ['engine', 'frame'] as const;
export const diagramSectionSchema = z.enum(DIAGRAM_SECTIONS);
export type DiagramSection = z.output<typeof diagramSectionSchema>;

export const DIAGRAM_SECTION_LABELS: Record<DiagramSection, LocalizedText> = {
    engine: { vi: 'Động cơ', en: 'Engine' },
    frame: { vi: 'Khung sườn', en: 'Frame' }
};

export const calloutNoSchema = z.int().min(1).max(MAX_CALLOUT_NO);

/** One position of a callout number. `x` and `y` are fractions of the image's width and height. */
export const diagramSpotSchema = z.object({
    no: calloutNoSchema,
    x: z.number().min(0).max(1),
    y: z.number().min(0).max(1)
});
export type DiagramSpot = z.output<typeof diagramSpotSchema>;

/** One row of a parts list. Rows that share a number are variants, which `note` distinguishes. */
export const diagramRowInputSchema = z.object({
    no: calloutNoSchema,
    partNo: skuSchema.refine((partNo) => getPartKey(partNo) !== ''),
    name: createTextSchema(200),
    quantity: z.int().min(1).max(MAX_FITTED_QUANTITY),
    note: createTextSchema(100, 0)
});
export type DiagramRowInput = z.output<typeof diagramRowInputSchema>;
