import { z } from 'zod';
import { BYTES_PER_MEGABYTE, idSchema, pageQuerySchema, timestampSchema } from '../core';
import { IMPORT_KINDS } from './import-columns';

export const MAX_SPREADSHEET_BYTES = 30 * BYTES_PER_MEGABYTE;
export const MAX_SPREADSHEET_ROWS = 200_000;
export const MAX_SPREADSHEET_COLUMNS = 100;
export const MAX_SPREADSHEET_SHEETS = 50;

export const importTargetSchema = z.object({
    kind: z.enum(IMPORT_KINDS),
    /** Required for `listings`. */
    storeId: idSchema.optional()
});
export type ImportTarget = z.output<typeof importTargetSchema>;

/** How one sheet is read. */
export const sheetLayoutSchema = z.object({
    isIncluded: z.boolean(),
    /** The file's own row number; 0 when the sheet has no header. */
    headerRow: z.int().min(0),
    /** The field of each column; null for a column that is ignored. */
    fields: z.array(z.string().max(30).nullable()).max(MAX_SPREADSHEET_COLUMNS)
});
export type SheetLayout = z.output<typeof sheetLayoutSchema>;

const importSheetSchema = z.object({
    name: z.string(),
    rowCount: z.int(),
    topRows: z.array(z.object({ number: z.int(), cells: z.array(z.string()) }))
});
export type ImportSheet = z.output<typeof importSheetSchema>;

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'faulty'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
export type ImportCounts = Record<ImportOutcome, number>;

const importStatusSchema = z.enum(['uploaded', 'checking', 'previewed', 'applying', 'applied', 'failed']);
export type ImportStatus = z.output<typeof importStatusSchema>;

export const importSummarySchema = z.object({
    id: idSchema,
    kind: z.enum(IMPORT_KINDS),
    storeId: idSchema.nullable(),
    storeName: z.string().nullable(),
    fileName: z.string(),
    status: importStatusSchema,
    progressPercent: z.int(),
    /** Of the preview until the import is applied. */
    counts: z.record(z.enum(IMPORT_OUTCOMES), z.int()).nullable(),
    /** In Vietnamese; set while the status is `failed`. */
    failureText: z.string().nullable(),
    actorName: z.string().nullable(),
    createdAt: timestampSchema
});
export type ImportSummary = z.output<typeof importSummarySchema>;

export const importDetailSchema = importSummarySchema.extend({
    sheets: z.array(importSheetSchema),
    /** One for each of `sheets`. */
    layouts: z.array(sheetLayoutSchema)
});
export type ImportDetail = z.output<typeof importDetailSchema>;

export const importRowSchema = z.object({
    /** Null when only one sheet is read. */
    sheet: z.string().nullable(),
    row: z.int(),
    outcome: z.enum(IMPORT_OUTCOMES),
    code: z.string(),
    name: z.string(),
    changes: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
    problems: z.array(z.object({ column: z.string(), message: z.string() }))
});
export type ImportRow = z.output<typeof importRowSchema>;

export const importRowQuerySchema = pageQuerySchema.extend({ outcome: z.enum(IMPORT_OUTCOMES).default('faulty') });
export type ImportRowQuery = z.output<typeof importRowQuerySchema>;
