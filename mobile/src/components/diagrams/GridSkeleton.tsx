import type { ReactNode } from 'react';
import { Row, Skeleton, SkeletonGroup, Stack } from '../ui';

export function GridSkeleton({ columnCount, tileHeight }: { columnCount: number; tileHeight: number }): ReactNode {
    return (
        <SkeletonGroup gap="sm">
            {[0, 1, 2].map((rowIndex) => (
                <Row key={rowIndex}>
                    {Array.from({ length: columnCount }, (_, columnIndex) => (
                        <Stack key={columnIndex} flex>
                            <Skeleton height={tileHeight} radius="card" />
                        </Stack>
                    ))}
                </Row>
            ))}
        </SkeletonGroup>
    );
}
