import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type FocusEvent, type TextInputProps } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';

export interface BareInputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colors. Its parent draws the box and the focus state. */
export function BareInput({ ref, style, selectTextOnFocus, onFocus, ...inputProps }: BareInputProps): ReactNode {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
    // Android's `selectTextOnFocus` selects again at the next layout, so a later keystroke overwrites the typed text.
    const selectsManually = selectTextOnFocus && Platform.OS === 'android';

    function handleFocus(event: FocusEvent): void {
        if (selectsManually) inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
        onFocus?.(event);
    }

    return (
        <TextInput
            ref={inputRef}
            selectTextOnFocus={selectTextOnFocus && !selectsManually}
            onFocus={handleFocus}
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
