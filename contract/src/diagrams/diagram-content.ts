import { z } from 'zod';
import { createTextSchema, type LocalizedText } from '../core';
import { getPartKey, MAX_SKU_LENGTH } from '../products';

export const MAX_CALLOUT_NO = 999;
const MAX_FITTED_QUANTITY = 999;
export const MAX_DIAGRAM_SPOTS = 300;
export const MAX_DIAGRAM_ROWS = 300;
export const MAX_DIAGRAM_ROW_NAME_LENGTH = 200;
const MAX_DIAGRAM_ROW_NOTE_LENGTH = 100;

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
    partNo: createTextSchema(MAX_SKU_LENGTH, 0).toUpperCase(),
    name: createTextSchema(MAX_DIAGRAM_ROW_NAME_LENGTH, 0),
    quantity: z.int().min(1).max(MAX_FITTED_QUANTITY),
    note: createTextSchema(MAX_DIAGRAM_ROW_NOTE_LENGTH, 0)
});
export type DiagramRowInput = z.output<typeof diagramRowInputSchema>;

export interface DiagramContent {
    spots: DiagramSpot[];
    rows: DiagramRowInput[];
}

/** A draft may hold incomplete rows; they are never published. */
export function isDiagramRowComplete({ partNo, name }: DiagramRowInput): boolean {
    return getPartKey(partNo) !== '' && name.trim() !== '';
}

/** Returns the distinct callout numbers of `items` in ascending order. */
export function listCalloutNumbers(items: { no: number }[]): number[] {
    return [...new Set(items.map(({ no }) => no))].sort((first, second) => first - second);
}

export type DiagramMismatches = Record<'calloutsWithoutRow' | 'rowsWithoutCallout' | 'incompleteRows', number[]>;

/** Returns the callout numbers that an author must see before publishing. */
export function findDiagramMismatches({ spots, rows }: DiagramContent): DiagramMismatches {
    return {
        calloutsWithoutRow: listCalloutNumbers(spots).filter((no) => !rows.some((row) => row.no === no)),
        rowsWithoutCallout: listCalloutNumbers(rows).filter((no) => !spots.some((spot) => spot.no === no)),
        incompleteRows: listCalloutNumbers(rows.filter((row) => !isDiagramRowComplete(row)))
    };
}

/** Returns what buyers see of a draft: complete rows in callout order, and only the spots that lead to one. */
export function getPublishableContent(draft: DiagramContent): DiagramContent {
    const rows = draft.rows.filter(isDiagramRowComplete).sort((first, second) => first.no - second.no);
    return { rows, spots: draft.spots.filter((spot) => rows.some((row) => row.no === spot.no)) };
}
