import { authRoutes, type RouteDefinition } from '@kho-zin/contract';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { openAccountStorage } from '../../stores/accountStorage';
import { createBoundedStorage } from './boundedStorage';

const MAX_AGE_MS = milliseconds({ days: 30 });
const MAX_PERSISTED_PAGES = 5;

// Separate size limits, so that browsing the catalog never evicts orders. Android gives AsyncStorage 6 MB in all.
const PARTITION_BYTES = { catalog: 2_500_000, private: 1_500_000, user: 100_000 };
type Partition = keyof typeof PARTITION_BYTES;

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister<string>>;
export type QueryPersisters = Record<Partition, QueryPersister>;

export function getPartition(route: RouteDefinition): Partition {
    if (route === authRoutes.getCurrentUser) return 'user';
    return route.access === 'public' ? 'catalog' : 'private';
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function serializeQuery(query: PersistedQuery): string {
    if (!isInfiniteData(query.state.data)) return JSON.stringify(query);
    const { pages, pageParams } = query.state.data;
    const data = { pages: pages.slice(0, MAX_PERSISTED_PAGES), pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES) };
    return JSON.stringify({ ...query, state: { ...query.state, data } });
}

/** Returns persisters bound to the current account. Entries of another `appVersion` may have another shape. */
export function createQueryPersisters(appVersion: string): QueryPersisters {
    const createPersister = (partition: Partition): QueryPersister =>
        experimental_createQueryPersister({
            storage: createBoundedStorage(openAccountStorage(), `index.${partition}`, PARTITION_BYTES[partition]),
            prefix: `query.${partition}`,
            buster: appVersion,
            maxAge: MAX_AGE_MS,
            serialize: serializeQuery,
            // Invalidation does not reach the entries on disk, so none of them counts as fresh.
            refetchOnRestore: 'always'
        });
    return { catalog: createPersister('catalog'), private: createPersister('private'), user: createPersister('user') };
}
