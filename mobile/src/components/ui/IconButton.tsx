import { MIN_TOUCH_TARGET, palette, radii, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ForegroundColor, Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tonal' | 'filled' | 'onBrand';

interface IconButtonProps {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    variant?: IconButtonVariant;
    tone?: Tone;
    /** Overrides the icon color of the variant. */
    color?: ForegroundColor;
    shape?: 'circle' | 'square';
    /** The visible size. The touch target is never below 44 points. */
    size?: number;
    badgeCount?: number;
    isBusy?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

function getAppearance(
    { tones, colors }: Theme,
    variant: IconButtonVariant,
    tone: Tone,
    isDisabled: boolean
): { foreground: ForegroundColor; backgroundColor?: string } {
    if (variant === 'plain') return { foreground: isDisabled ? 'muted' : 'primary' };
    if (variant === 'onBrand') return { foreground: 'onBrand', backgroundColor: palette.onBrandOverlay };
    if (isDisabled) return { foreground: 'muted', backgroundColor: colors.border };
    if (variant === 'tonal') return { foreground: tone, backgroundColor: tones[tone].tint };
    return { foreground: 'onBrand', backgroundColor: tones[tone].solid };
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    tone = 'brand',
    color,
    shape = 'circle',
    size = 40,
    badgeCount = 0,
    isBusy = false,
    isDisabled = false,
    style
}: IconButtonProps): ReactNode {
    const { foreground, backgroundColor } = getAppearance(useTheme(), variant, tone, isDisabled);
    const borderRadius = shape === 'circle' ? radii.pill : radii.field;
    const iconSize = Math.round(size * (variant === 'plain' ? 0.6 : 0.55));
    return (
        <Touchable
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.target, style]}
        >
            <View
                style={[
                    styles.surface,
                    { width: size, height: size, borderRadius, backgroundColor },
                    isDisabled && styles.disabled
                ]}
            >
                {isBusy ? (
                    <Spinner color={foreground} />
                ) : (
                    <Icon name={icon} size={iconSize} color={color ?? foreground} />
                )}
            </View>
            <Badge count={badgeCount} variant={variant === 'onBrand' ? 'gold' : 'brand'} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    surface: { alignItems: 'center', justifyContent: 'center' },
    disabled: { opacity: 0.6 },
    badge: { position: 'absolute', top: 1, right: 0 }
});
