import {
    DEFAULT_PAGE_SIZE,
    type InputPart,
    type Page,
    type RouteDefinition,
    type RouteResponse,
    type SortDirection
} from '@kho-zin/contract';
import { hashKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import type { ApiRequest } from '../services/http-client';
import { useApiQuery } from './useApiQuery';
import { useUrlQuery, type QueryChanges, type UrlQuery } from './useUrlQuery';

const NON_FILTER_NAMES = ['limit', 'cursor', 'sort', 'direction'];

type ListRoute = RouteDefinition & { query: z.ZodObject; response: z.ZodType<Page<unknown>> };
type ListItem<Route extends ListRoute> = z.output<Route['response']>['items'][number];
type ListQuery<Route extends ListRoute> = z.input<Route['query']>;

/** First and last day, as YYYY-MM-DD. */
export type DateRange = [string | null, string | null];

export interface FilterProps<Value = string | null> {
    value: Value;
    onChange: (value: Value) => void;
}

export interface Pagination {
    pageSize: number;
    /** Zero-based; undefined when the page was opened from a link with a cursor. */
    pageIndex: number | undefined;
    setPageSize: (pageSize: number) => void;
    /** Undefined when there is no such page. */
    openPreviousPage: (() => void) | undefined;
    openNextPage: (() => void) | undefined;
}

interface TableOptions<Route extends ListRoute> {
    params?: InputPart<Route, 'params'>;
    /** Values that apply until the admin changes them. */
    defaults?: Partial<ListQuery<Route>>;
    /** Values that are always sent and are not in the URL, such as the store of a detail page. */
    fixedQuery?: Partial<ListQuery<Route>>;
    /** Prefix of the URL parameters, for a page with two tables. */
    prefix?: string;
}

/** What PagedTable needs of a table's state. */
export interface TableModel<Item, Response = unknown> {
    result: UseQueryResult<Response>;
    items: Item[];
    pagination: Pagination;
    sort: string | undefined;
    direction: SortDirection;
    setSort: (sort: string, direction: SortDirection) => void;
    isFiltered: boolean;
    resetFilters: () => void;
    selectedItems: Item[];
    setSelectedItems: (items: Item[]) => void;
}

export interface TableState<Route extends ListRoute> extends TableModel<ListItem<Route>, RouteResponse<Route>> {
    /** The query without `limit` and `cursor`, for an export or bulk action. Values from the URL are strings. */
    filters: Omit<ListQuery<Route>, 'limit' | 'cursor'>;
    setFilters: (changes: Partial<Record<keyof ListQuery<Route>, QueryChanges[string]>>) => void;
    getFilterProps: (name: keyof ListQuery<Route> & string) => FilterProps;
    getDateRangeProps: (
        fromName: keyof ListQuery<Route> & string,
        toName: keyof ListQuery<Route> & string
    ) => FilterProps<DateRange>;
}

function createPagination(
    { values, cursorHistory, applyQueryChanges }: UrlQuery,
    nextCursor: string | null | undefined
): Pagination {
    const { cursor = '', limit = DEFAULT_PAGE_SIZE } = values;
    // The first page has the empty cursor, so a history that starts with it is complete.
    const isHistoryComplete = (cursorHistory[0] ?? cursor) === '';
    return {
        pageSize: Number(limit),
        pageIndex: isHistoryComplete ? cursorHistory.length : undefined,
        setPageSize: (pageSize) => applyQueryChanges({ limit: pageSize, cursor: undefined }, []),
        openPreviousPage: cursor
            ? () => applyQueryChanges({ cursor: cursorHistory.at(-1) }, cursorHistory.slice(0, -1))
            : undefined,
        openNextPage: nextCursor
            ? () => applyQueryChanges({ cursor: nextCursor }, [...cursorHistory, cursor])
            : undefined
    };
}

/** A selection that persists across pages and is dropped when `filterHash` changes. */
function useSelection<Item>(filterHash: string): Pick<TableModel<Item>, 'selectedItems' | 'setSelectedItems'> {
    const [selection, setSelection] = useState({ filterHash, items: [] as Item[] });
    if (selection.filterHash !== filterHash) setSelection({ filterHash, items: [] });
    return { selectedItems: selection.items, setSelectedItems: (items) => setSelection({ filterHash, items }) };
}

/** Fetches one page of a list route, with its search, filters, sort and cursor kept in the URL. */
export function useTableState<Route extends ListRoute>(
    route: Route,
    { params, defaults = {}, fixedQuery, prefix = '' }: TableOptions<Route> = {}
): TableState<Route> {
    const urlQuery = useUrlQuery(route.query, defaults as QueryChanges, prefix);
    const { values, changedNames, applyQueryChanges } = urlQuery;
    const { limit, cursor, ...urlFilters } = values;
    const filters = { ...urlFilters, ...fixedQuery } as TableState<Route>['filters'];
    const filterNames = Object.keys(route.query.shape).filter((name) => !NON_FILTER_NAMES.includes(name));

    const request: unknown = { params, query: { ...filters, limit, cursor } };
    const result = useApiQuery(route, request as ApiRequest<Route>, { keepsPreviousData: true });
    const page = result.data as Page<ListItem<Route>> | undefined;
    const selection = useSelection<ListItem<Route>>(hashKey([params, filters]));
    const setFilters = (changes: QueryChanges): void => applyQueryChanges({ ...changes, cursor: undefined }, []);

    return {
        ...selection,
        result,
        items: page?.items ?? [],
        pagination: createPagination(urlQuery, result.isPlaceholderData ? null : page?.nextCursor),
        sort: values.sort,
        direction: values.direction === 'asc' ? 'asc' : 'desc',
        setSort: (sort, direction) => setFilters({ sort, direction }),
        filters,
        isFiltered: changedNames.some((name) => filterNames.includes(name)),
        setFilters,
        resetFilters: () => setFilters(Object.fromEntries(filterNames.map((name) => [name, undefined]))),
        getFilterProps: (name) => ({ value: values[name] ?? null, onChange: (value) => setFilters({ [name]: value }) }),
        getDateRangeProps: (fromName, toName) => ({
            value: [values[fromName] ?? null, values[toName] ?? null],
            onChange: ([from, to]) => setFilters({ [fromName]: from, [toName]: to })
        })
    };
}
