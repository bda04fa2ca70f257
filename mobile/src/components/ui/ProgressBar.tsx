import { palette, radii, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    /** The accessible name. */
    label: string;
    tone?: Tone | 'onBrand';
}

export function ProgressBar({ progress, label, tone = 'brand' }: ProgressBarProps): ReactNode {
    const { colors, tones } = useTheme();
    const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
    const trackColor = tone === 'onBrand' ? palette.onBrandOverlay : colors.skeleton;
    const fillColor = tone === 'onBrand' ? palette.goldLight : tones[tone].hue;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, { backgroundColor: trackColor }]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' } });
