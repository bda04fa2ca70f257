import { palette, radii, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
    icon: IconName;
    tone?: Tone | 'onBrand';
    size?: number;
}

export function IconCircle({ icon, tone = 'brand', size = 36 }: IconCircleProps): ReactNode {
    const { tones } = useTheme();
    const backgroundColor = tone === 'onBrand' ? palette.onBrandOverlay : tones[tone].tint;
    return (
        <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            <Icon name={icon} size={Math.round(size / 2)} color={tone} />
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill }
});
