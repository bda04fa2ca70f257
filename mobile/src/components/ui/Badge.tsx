import { palette, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';

const MAX_COUNT = 99;

interface BadgeProps {
    count: number;
    variant?: 'brand' | 'gold';
    style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function Badge({ count, variant = 'brand', style }: BadgeProps): ReactNode {
    if (count <= 0) return null;
    return (
        <View style={[styles.badge, { backgroundColor: palette[variant] }, style]}>
            <Text
                variant="caption"
                weight="bold"
                color={variant === 'gold' ? 'onGold' : 'onBrand'}
                maxFontSizeMultiplier={1.2}
            >
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 18, paddingHorizontal: 5, alignItems: 'center', borderRadius: radii.pill }
});
