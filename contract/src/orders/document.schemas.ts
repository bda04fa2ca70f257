import { z } from 'zod';

export const MAX_DOCUMENT_PAGES = 30;

/** A stored PDF or photo, with each page as an image. Every URL needs the access token. */
export const pagedDocumentSchema = z.object({
    name: z.string(),
    fileUrl: z.string(),
    pages: z.array(z.object({ url: z.string(), width: z.int(), height: z.int() }))
});
export type PagedDocument = z.output<typeof pagedDocumentSchema>;
