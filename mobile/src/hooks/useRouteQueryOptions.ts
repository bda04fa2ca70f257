import type { RouteDefinition } from '@kho-zin/contract';
import { useServices } from '../contexts/ServicesContext';
import type { QueryPersister } from '../services/cache/queryPersisters';
import { useSessionStore } from '../stores/sessionStore';

export interface RouteQueryOptions {
    /** A route that is not public is also disabled for guests. */
    enabled?: boolean;
    /** Stores the reply on disk, so that it opens offline and after a restart. */
    persist?: boolean;
}

/** Returns the react-query options that `useApiQuery` and `usePagedQuery` derive from a route. */
export function useRouteQueryOptions(
    route: RouteDefinition,
    { enabled = true, persist = false }: RouteQueryOptions
): { enabled: boolean; persister: QueryPersister['persisterFn'] | undefined } {
    const { cache } = useServices();
    const hasAccess = useSessionStore(({ userId }) => route.access === 'public' || userId !== null);
    return { enabled: enabled && hasAccess, persister: persist ? cache.getPersister(route) : undefined };
}
