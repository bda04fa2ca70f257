import { palette, radii, spacing, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
    label: string;
    tone?: Tone | 'onBrand';
    icon?: IconName;
    /** A tag is smaller and squarer, for use inside list rows. */
    shape?: 'pill' | 'tag';
    style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, shape = 'pill', style }: ChipProps): ReactNode {
    const { tones } = useTheme();
    const backgroundColor = tone === 'onBrand' ? palette.shadeOverlay : tones[tone].tint;
    return (
        <View style={[styles.chip, styles[shape], { backgroundColor }, style]}>
            {icon && <Icon name={icon} size={13} color={tone} />}
            <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
    pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
    tag: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.tag },
    label: { flexShrink: 1 }
});
