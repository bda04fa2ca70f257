import type { Page, PageQuery } from '@kho-zin/contract';

/** Returns one page of `items`. The cursor is an offset. */
export function buildPage<Item>(items: Item[], { limit, cursor }: PageQuery): Page<Item> {
    const endIndex = Number(cursor ?? 0) + limit;
    return {
        items: items.slice(endIndex - limit, endIndex),
        nextCursor: endIndex < items.length ? String(endIndex) : null
    };
}
