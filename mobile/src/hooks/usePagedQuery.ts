import type { Page, RouteDefinition } from '@kho-zin/contract';
import {
    useInfiniteQuery,
    type InfiniteData,
    type UseInfiniteQueryOptions,
    type UseInfiniteQueryResult
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useServices } from '../contexts/ServicesContext';
import type { ApiRequest, RequestParts } from '../services/api/ApiClient';
import { getPagedQueryKey } from '../utils/queryKeys';
import { useRouteQueryOptions, type RouteQueryOptions } from './useRouteQueryOptions';

interface PagedRoute extends RouteDefinition {
    response: z.ZodType<Page<unknown>>;
}

type PagedQueryOptions<Reply> = RouteQueryOptions &
    Pick<
        UseInfiniteQueryOptions<Reply>,
        'staleTime' | 'gcTime' | 'refetchInterval' | 'refetchOnMount' | 'placeholderData'
    >;

export type PagedQueryResult<Reply extends Page<unknown>> = UseInfiniteQueryResult<InfiniteData<Reply>> & {
    /** The items of all loaded pages. Other fields of the reply, such as a total, are in `data.pages[0]`. */
    items: Reply['items'];
};

/** Reads a keyset-paged `route`. The hook supplies `query.cursor`. */
export function usePagedQuery<Route extends PagedRoute>(
    route: Route,
    request: NoInfer<ApiRequest<Route>>,
    options: NoInfer<PagedQueryOptions<z.output<Route['response']>>> = {}
): PagedQueryResult<z.output<Route['response']>> {
    type Reply = z.output<Route['response']>;
    const { api } = useServices();
    const { enabled, persister } = useRouteQueryOptions(route, options);

    const query = useInfiniteQuery<Reply>({
        ...options,
        enabled,
        // An infinite query runs the persister around all its pages, but the library types it for plain queries only.
        persister: persister as UseInfiniteQueryOptions<Reply>['persister'],
        queryKey: getPagedQueryKey(route, request),
        queryFn: ({ pageParam, signal }) => {
            const parts = request as RequestParts;
            const pageRequest = { ...parts, query: { ...parts.query, cursor: pageParam ?? undefined } };
            return api.call(route, pageRequest as ApiRequest<Route>, signal) as Promise<Reply>;
        },
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor
    });
    const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
    return { ...query, items };
}
