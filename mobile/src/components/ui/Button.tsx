import { MIN_TOUCH_TARGET, palette, radii, spacing, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ForegroundColor, Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'danger' | 'text' | 'gold' | 'onBrand';

const SIZES = {
    large: {
        textVariant: 'heading',
        iconSize: 20,
        shape: { minHeight: 52, borderRadius: radii.card, paddingHorizontal: spacing.lg, gap: spacing.sm }
    },
    medium: {
        textVariant: 'subheading',
        iconSize: 18,
        shape: { minHeight: 44, borderRadius: radii.field, paddingHorizontal: 14, gap: 6 }
    },
    small: {
        textVariant: 'label',
        iconSize: 15,
        shape: { minHeight: 32, borderRadius: radii.card, paddingHorizontal: spacing.md, gap: spacing.xs }
    }
} as const;

/** A labelled callback that a component renders as a button. */
export interface ButtonAction {
    label: string;
    onPress: () => void;
    icon?: IconName;
}

export interface ButtonProps extends ButtonAction {
    variant?: ButtonVariant;
    tone?: Tone;
    size?: keyof typeof SIZES;
    trailingIcon?: IconName;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    isDisabled?: boolean;
    /** Takes the free space of its row. */
    flex?: boolean;
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

interface Appearance {
    color: ForegroundColor;
    surface: ViewStyle;
}

function getAppearance({ tones }: Theme, variant: ButtonVariant, tone: Tone): Appearance {
    switch (variant) {
        case 'primary':
            return { color: 'onBrand', surface: { backgroundColor: tones[tone].solid } };
        case 'danger':
            return { color: 'onBrand', surface: { backgroundColor: tones.red.solid } };
        case 'tonal':
            return { color: tone, surface: { backgroundColor: tones[tone].tint } };
        case 'outline':
            return { color: tone, surface: { borderWidth: 2, borderColor: tones[tone].ink } };
        case 'text':
            return { color: tone, surface: {} };
        case 'gold':
            return { color: 'onGold', surface: { backgroundColor: palette.goldLight } };
        case 'onBrand':
            return { color: 'onBrand', surface: { backgroundColor: palette.onBrandOverlay } };
    }
}

function getDisabledAppearance({ colors }: Theme, variant: ButtonVariant): Appearance {
    return { color: 'muted', surface: variant === 'text' ? {} : { backgroundColor: colors.skeleton } };
}

export function Button({
    label,
    onPress,
    icon,
    trailingIcon,
    variant = 'primary',
    tone = 'brand',
    size = 'large',
    isBusy = false,
    isDisabled = false,
    flex,
    style,
    'aria-label': accessibleName = label
}: ButtonProps): ReactNode {
    const theme = useTheme();
    const { color, surface } = isDisabled ? getDisabledAppearance(theme, variant) : getAppearance(theme, variant, tone);
    const { textVariant, iconSize, shape } = SIZES[size];
    return (
        <Touchable
            aria-label={accessibleName}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.target, flex && styles.flex, style]}
        >
            <View
                style={[
                    styles.content,
                    variant === 'text' ? { gap: shape.gap } : shape,
                    flex && styles.flexContent,
                    surface
                ]}
            >
                {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={iconSize} color={color} />}
                <Text variant={textVariant} color={color} align="center" style={styles.label}>
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    flex: { flex: 1 },
    flexContent: { paddingHorizontal: spacing.sm },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
    label: { flexShrink: 1 }
});
