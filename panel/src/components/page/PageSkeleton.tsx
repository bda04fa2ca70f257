import { Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

export function PageSkeleton(): ReactElement {
    return (
        <Stack role="status" aria-label="Đang tải" aria-busy>
            <Skeleton height={48} width="35%" />
            <Skeleton height={160} radius="lg" />
            <Skeleton height={240} radius="lg" />
        </Stack>
    );
}
