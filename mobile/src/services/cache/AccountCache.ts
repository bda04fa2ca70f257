import { authRoutes, type RouteDefinition, type User } from '@kho-zin/contract';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../utils/ApiError';
import { getQueryKey } from '../../utils/queryKeys';
import { createQueryPersisters, getPartition, type QueryPersister, type QueryPersisters } from './queryPersisters';

const STALE_TIME_MS = 30_000;

/** Retries once after a dropped connection. A refusal or a timeout goes straight to the screen's error state. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
    return failureCount === 0 && onlineManager.isOnline() && hasErrorCode(error, 'offline');
}

/** The server data of the current account: react-query's cache in memory, and the persisted queries on disk. */
export class AccountCache {
    readonly queryClient = new QueryClient({
        defaultOptions: {
            // 'always' makes a call fail with the `offline` code instead of pausing, so no screen waits indefinitely.
            queries: {
                networkMode: 'always',
                staleTime: STALE_TIME_MS,
                refetchOnReconnect: 'always',
                retry: shouldRetryQuery
            },
            // A mutation's variables can hold a password, so they are dropped as soon as its screen closes.
            mutations: { networkMode: 'always', gcTime: 0 }
        }
    });
    private persisters: QueryPersisters;

    constructor(private readonly appVersion: string) {
        this.persisters = createQueryPersisters(appVersion);
    }

    /** Binds persistence to the account that the session store names. */
    openStorage(): void {
        this.persisters = createQueryPersisters(this.appVersion);
    }

    /** Returns the `persister` option for a query of `route`. Each fetch uses the account under which it starts. */
    getPersister(route: RouteDefinition): QueryPersister['persisterFn'] {
        return (queryFn, context, query) => this.persisters[getPartition(route)].persisterFn(queryFn, context, query);
    }

    /** Refetches at the user's prices. Open screens keep their data meanwhile, so that their state survives. */
    async switchToUser(user: User): Promise<void> {
        const userKey = getQueryKey(authRoutes.getCurrentUser, {});
        this.openStorage();
        this.removeUnobservedQueries();
        await this.queryClient.cancelQueries();
        this.queryClient.setQueryData(userKey, user);
        void this.queryClient.invalidateQueries();
        await this.persisters.user.persistQueryByKey(userKey, this.queryClient);
    }

    /** Drops everything in memory at once, including what open screens show. */
    switchToGuest(): void {
        this.openStorage();
        void this.queryClient.resetQueries();
        this.removeUnobservedQueries();
        this.queryClient.getMutationCache().clear();
    }

    private removeUnobservedQueries(): void {
        this.queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    }
}
