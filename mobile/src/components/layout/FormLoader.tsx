import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView, Screen, ScreenHeader, Skeleton, SkeletonGroup } from '../ui';

const FIELD_HEIGHT = 56;

const FORM_SKELETON = (
    <SkeletonGroup gap="md">
        <Skeleton height={FIELD_HEIGHT} radius="field" />
        <Skeleton height={FIELD_HEIGHT} radius="field" />
        <Skeleton height={FIELD_HEIGHT} radius="field" />
    </SkeletonGroup>
);

interface FormLoaderProps<Data> {
    title: string;
    query: UseQueryResult<Data>;
    /** Renders the whole screen. */
    children: (data: Data) => ReactNode;
}

/** Mounts a form screen once its initial values have loaded, and shows the loading or error state until then. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen header={<ScreenHeader title={title} />}>
            <QueryView query={query} skeleton={FORM_SKELETON}>
                {() => null}
            </QueryView>
        </Screen>
    );
}
