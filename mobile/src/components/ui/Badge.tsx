import { palette, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { fonts, typography } from '../../constants/theme';

const MAX_COUNT = 99;

interface BadgeProps {
    count: number;
    variant?: 'brand' | 'gold';
    style?: StyleProp<TextStyle>;
}

/** Renders nothing when `count` is 0. */
export function Badge({ count, variant = 'brand', style }: BadgeProps): ReactNode {
    if (count <= 0) return null;
    return (
        <PaperBadge
            size={typography.caption.lineHeight}
            maxFontSizeMultiplier={1.2}
            style={[styles.badge, styles[variant], style]}
        >
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </PaperBadge>
    );
}

const styles = StyleSheet.create({
    badge: {
        ...typography.caption,
        fontFamily: fonts.bold,
        alignSelf: 'auto',
        height: 'auto',
        paddingHorizontal: 5,
        borderRadius: radii.pill
    },
    brand: { color: palette.white, backgroundColor: palette.brand },
    gold: { color: palette.brandDeep, backgroundColor: palette.gold }
});
