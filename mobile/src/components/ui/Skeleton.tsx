import { radii } from '@kho-zin/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { getSpace, Row, Stack, type Space } from './Layout';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonProps {
    width?: DimensionValue;
    height?: number;
    radius?: keyof typeof radii;
}

/** One static block. Wrap blocks in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = 'tag' }: SkeletonProps): ReactNode {
    return <View style={{ width, height, borderRadius: radii[radius], backgroundColor: useTheme().colors.skeleton }} />;
}

/** Pulses its blocks together and announces them as one loading indicator. */
export function SkeletonGroup({
    gap = 'md',
    padding = 'none',
    children
}: {
    gap?: Space;
    padding?: Space;
    children: ReactNode;
}): ReactNode {
    const { t } = useTranslation('ui');
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    useEffect(
        () => opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true)),
        [opacity]
    );
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('loading')}
            style={[{ gap: getSpace(gap), padding: getSpace(padding) }, pulseStyle]}
        >
            {children}
        </Animated.View>
    );
}

const TEXT_LINES = (
    <Stack flex gap="sm">
        <Skeleton width="65%" />
        <Skeleton width="40%" height={12} />
    </Stack>
);

const AVATAR_ROW = (
    <Row gap="md">
        <Skeleton width={40} height={40} radius="pill" />
        {TEXT_LINES}
    </Row>
);

const ITEM_SHAPES = {
    row: AVATAR_ROW,
    product: (
        <Row gap="md">
            <Skeleton width={88} height={88} radius="field" />
            <Stack flex gap="sm">
                <Skeleton width="80%" />
                <Skeleton width="45%" height={12} />
                <Skeleton width="60%" height={12} />
                <Skeleton width="40%" height={18} />
            </Stack>
        </Row>
    ),
    card: (
        <>
            {AVATAR_ROW}
            <Skeleton height={32} />
            <Skeleton width="35%" height={18} />
        </>
    )
};
type SkeletonShape = keyof typeof ITEM_SHAPES;

interface ListSkeletonProps {
    shape?: SkeletonShape;
    count?: number;
    padding?: Space;
}

export function ListSkeleton({ shape = 'row', count = 5, padding }: ListSkeletonProps): ReactNode {
    return (
        <SkeletonGroup padding={padding}>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index} padding="md">
                    {ITEM_SHAPES[shape]}
                </Card>
            ))}
        </SkeletonGroup>
    );
}
