import { Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    /** Defaults to the shape of a page: a title and two cards. */
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

const PAGE_SKELETON = (
    <>
        <Skeleton height={48} width="35%" />
        <Skeleton height={160} radius="lg" />
        <Skeleton height={240} radius="lg" />
    </>
);

/** Loaded data stays mounted when a refetch fails, so that a form inside keeps its input. */
export function QueryView<Data>({ query, skeleton = PAGE_SKELETON, children }: QueryViewProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    if (query.isError) return <ErrorState query={query} />;
    return (
        <Stack role="status" aria-label="Đang tải" aria-busy>
            {skeleton}
        </Stack>
    );
}
