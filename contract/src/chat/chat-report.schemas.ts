import { z } from 'zod';
import { idSchema, reasonSchema, timestampSchema } from '../core';
import { chatMessageSchema, chatSideSchema } from './message.schemas';

/** A report discloses this many messages to admins, counted back from the moment of the report. */
export const REPORTED_MESSAGE_COUNT = 50;

export const chatReportStatusSchema = z.enum(['open', 'upheld', 'dismissed']);
export type ChatReportStatus = z.output<typeof chatReportStatusSchema>;

export const chatReportSchema = z.object({
    id: idSchema,
    buyerId: idSchema,
    buyerName: z.string(),
    storeId: idSchema,
    storeName: z.string(),
    reporterSide: chatSideSchema,
    reason: z.string(),
    status: chatReportStatusSchema,
    resolutionNote: z.string().nullable(),
    createdAt: timestampSchema
});
export type ChatReport = z.output<typeof chatReportSchema>;

export const chatReportDetailSchema = chatReportSchema.extend({ messages: z.array(chatMessageSchema) });
export type ChatReportDetail = z.output<typeof chatReportDetailSchema>;

export const chatReportResolutionSchema = z.object({
    status: chatReportStatusSchema.exclude(['open']),
    note: reasonSchema
});
export type ChatReportResolution = z.output<typeof chatReportResolutionSchema>;
