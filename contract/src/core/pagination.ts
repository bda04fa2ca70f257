import { z } from 'zod';

export const MAX_PAGE_SIZE = 100;
export const DEFAULT_PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
    limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(1024).optional()
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const sortDirectionSchema = z.enum(['asc', 'desc']);
export type SortDirection = z.output<typeof sortDirectionSchema>;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
    itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
