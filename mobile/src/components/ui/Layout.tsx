import { spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';

export type Space = keyof typeof spacing | 'none';

export function getSpace(space: Space): number {
    return space === 'none' ? 0 : spacing[space];
}

function createSpaceStyles(property: 'gap' | 'padding'): Record<string, ViewStyle> {
    return StyleSheet.create(
        Object.fromEntries(Object.entries(spacing).map(([name, size]) => [name, { [property]: size }]))
    );
}

const gapStyles = createSpaceStyles('gap');
const paddingStyles = createSpaceStyles('padding');

interface StackProps extends ViewProps {
    gap?: Space;
    padding?: Space;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    /** Takes the free space of its parent. */
    flex?: boolean;
}

export function Stack({
    gap = 'none',
    padding = 'none',
    align,
    justify,
    flex,
    style,
    ...viewProps
}: StackProps): ReactNode {
    return (
        <View
            style={[
                { alignItems: align, justifyContent: justify },
                gapStyles[gap],
                paddingStyles[padding],
                flex && { flex: 1 },
                style
            ]}
            {...viewProps}
        />
    );
}

export function Row({
    gap = 'sm',
    align = 'center',
    wrap,
    style,
    ...stackProps
}: StackProps & { wrap?: boolean }): ReactNode {
    return (
        <Stack
            gap={gap}
            align={align}
            style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
            {...stackProps}
        />
    );
}
