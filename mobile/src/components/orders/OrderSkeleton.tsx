import type { ReactNode } from 'react';
import { Skeleton, SkeletonGroup } from '../ui';

export function OrderSkeleton(): ReactNode {
    return (
        <SkeletonGroup gap="md">
            <Skeleton height={124} radius="leadCard" />
            <Skeleton height={104} radius="card" />
            <Skeleton height={260} radius="card" />
        </SkeletonGroup>
    );
}
