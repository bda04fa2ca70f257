import { spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

export type Space = keyof typeof spacing | 'none';

export function getSpace(space: Space): number {
    return space === 'none' ? 0 : spacing[space];
}

interface StackProps extends ViewProps {
    gap?: Space;
    padding?: Space;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    /** Takes the free space of its parent. */
    flex?: boolean;
}

export function Stack({ gap = 'none', padding, align, justify, flex, style, ...viewProps }: StackProps): ReactNode {
    return (
        <View
            style={[
                { gap: getSpace(gap), alignItems: align, justifyContent: justify },
                padding && { padding: getSpace(padding) },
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
