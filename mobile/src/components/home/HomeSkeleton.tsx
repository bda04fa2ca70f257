import type { ReactNode } from 'react';
import { Row, Skeleton, SkeletonGroup, Stack } from '../ui';

function TileRow({ tileCount, height }: { tileCount: number; height: number }): ReactNode {
    return (
        <Row>
            {Array.from({ length: tileCount }, (_, index) => (
                <Stack key={index} flex>
                    <Skeleton height={height} radius="card" />
                </Stack>
            ))}
        </Row>
    );
}

export function HomeSkeleton(): ReactNode {
    return (
        <SkeletonGroup gap="md">
            <Skeleton height={134} radius="leadCard" />
            <TileRow tileCount={4} height={66} />
            <Skeleton width={120} height={22} />
            <TileRow tileCount={3} height={82} />
            <TileRow tileCount={3} height={82} />
            <Skeleton width={180} height={22} />
            <TileRow tileCount={2} height={106} />
        </SkeletonGroup>
    );
}
