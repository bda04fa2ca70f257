import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { PageSkeleton } from './PageSkeleton';

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Loaded data stays mounted when a refetch fails, so that a form inside keeps its input. */
export function QueryView<Data>({ query, skeleton = <PageSkeleton />, children }: QueryViewProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return query.isError ? <ErrorState query={query} /> : skeleton;
}
