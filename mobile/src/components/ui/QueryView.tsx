import type { ReactNode } from 'react';
import { hasErrorCode } from '../../utils/ApiError';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** The part of a react-query result that decides which state is drawn. */
export interface QueryState<Data> {
    data: Data | undefined;
    error: unknown;
    refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
    query: QueryState<Data>;
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Cached data outlives a failed refetch, unless the server says that it is gone or no longer the viewer's to see. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
    if (query.data !== undefined && !hasErrorCode(query.error, 'not_found', 'forbidden')) return children(query.data);
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return skeleton === undefined ? <ListSkeleton shape="card" count={3} /> : skeleton;
}
