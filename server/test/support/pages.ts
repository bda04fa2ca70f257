import type { Page } from '@kho-zin/contract';

/** Returns the items of every page of a list. */
export async function collectPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>) {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
}
