import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import {
    fonts,
    MAX_FONT_SCALE,
    typography,
    type FontWeight,
    type ForegroundColor,
    type TextVariant
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ForegroundColor;
    weight?: FontWeight;
    align?: 'left' | 'center' | 'right';
    /** Takes the free space of its row. */
    flex?: boolean;
    /** Wraps to fit its row. Without this or `flex`, text overflows a row on a phone, though not in a browser. */
    shrink?: boolean;
}

export function Text({
    variant = 'body',
    color = 'primary',
    weight,
    align = 'left',
    flex,
    shrink,
    style,
    children,
    ...textProps
}: TextProps): ReactNode {
    const { foregrounds } = useTheme();
    return (
        <PaperText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
                typography[variant],
                { color: foregrounds[color], textAlign: align },
                weight && { fontFamily: fonts[weight] },
                flex && { flex: 1 },
                shrink && { flexShrink: 1 },
                style
            ]}
            {...textProps}
        >
            {children}
        </PaperText>
    );
}
