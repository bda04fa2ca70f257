import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';

export interface BareInputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colors. Its parent draws the box and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactNode {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    return (
        <TextInput
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.brandText}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

const useStyles = createStyles(({ colors }) => ({
    input: {
        minWidth: 0,
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0
    }
}));
