import { pointsRoutes, settingsRoutes } from '@kho-zin/contract';
import { setTimeout as delay } from 'node:timers/promises';
import type { AccountCache } from '../../src/services/cache/AccountCache';
import { readDisk } from '../support/deviceState';
import { startTestServices } from '../support/services';
import { buildUser } from '../support/users';

const PUBLIC_ROUTE = settingsRoutes.getPublicSettings;
const PRIVATE_ROUTE = pointsRoutes.getPointsHistory;
const PART = { description: 'Bộ má phanh trước. '.repeat(60) };

/** Fetches a list of 5,000 parts in pages of 20, and then each of those parts. */
async function browseParts(cache: AccountCache) {
    const persister = cache.getPersister(PUBLIC_ROUTE) as never;
    await cache.queryClient.fetchInfiniteQuery({
        queryKey: ['parts'],
        queryFn: () => Array(20).fill(PART),
        initialPageParam: 0,
        getNextPageParam: (_page: unknown, pages: unknown[]) => pages.length,
        pages: 250,
        persister
    });
    await delay(10);
    const afterList = await readDisk();

    for (let index = 0; index < 5000; index += 1) {
        await cache.queryClient.fetchQuery({ queryKey: ['part', index], queryFn: () => PART, persister });
        // The persister writes in a later macrotask.
        if (index % 100 === 99) await delay(1);
    }
    await delay(10);
    return { afterList, afterParts: await readDisk() };
}

const getByteCounts = (entries: [string, string][]) => entries.map(([, value]) => Buffer.byteLength(value));
const hasKey = (entries: [string, string][], text: string) => entries.some(([key]) => key.includes(text));

describe('after browsing 5,000 parts', () => {
    let disk: Awaited<ReturnType<typeof browseParts>>;

    beforeAll(async () => {
        const { cache } = await startTestServices(buildUser());
        const persister = cache.getPersister(PRIVATE_ROUTE);
        await cache.queryClient.fetchQuery({ queryKey: ['orders'], queryFn: () => ['order'], persister });
        disk = await browseParts(cache);
    });

    test('no stored value is over 500 KB', () => {
        expect(Math.max(...getByteCounts([...disk.afterList, ...disk.afterParts]))).toBeLessThanOrEqual(500_000);
    });

    test('the first pages of the long list are stored', () => {
        expect(hasKey(disk.afterList, '["parts"]')).toBe(true);
    });

    test('the newest parts are stored and the oldest are evicted', () => {
        expect(hasKey(disk.afterParts, '["part",4999]')).toBe(true);
        expect(hasKey(disk.afterParts, '["part",0]')).toBe(false);
    });

    test('the orders and the user are still stored', () => {
        expect(hasKey(disk.afterParts, '["orders"]')).toBe(true);
        expect(hasKey(disk.afterParts, '"/me"')).toBe(true);
    });
});

async function storeReplies(count: number, text: string) {
    const { cache } = await startTestServices();
    const persister = cache.getPersister(PUBLIC_ROUTE);
    for (let index = 0; index < count; index += 1) {
        await cache.queryClient.fetchQuery({ queryKey: ['large', index], queryFn: () => text, persister });
    }
    await delay(10);
    return readDisk();
}

test('a reply over 500 KB in UTF-8 is not stored', async () => {
    expect(hasKey(await storeReplies(1, 'ộ'.repeat(200_000)), 'large')).toBe(false);
});

test('large replies are evicted by total size', async () => {
    const entries = await storeReplies(20, 'x'.repeat(400_000));

    expect(entries.filter(([key]) => key.includes('large'))).toHaveLength(6);
});
