import { gradients, radii, spacing, type Tone } from '@kho-zin/contract';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { shadows } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getSpace, type Space } from './Layout';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient(props: ViewProps & { colors: readonly [string, string] }): ReactNode {
    return <LinearGradient start={TOP_LEFT} end={BOTTOM_RIGHT} {...props} />;
}

interface GradientCardProps extends ViewProps {
    tone?: Tone | 'navy';
    gap?: Space;
}

/** The dark lead card of a screen. Its content uses the `onBrand` colors. */
export function GradientCard({ tone = 'brand', gap = 'md', style, ...viewProps }: GradientCardProps): ReactNode {
    const { tones } = useTheme();
    const colors =
        tone === 'brand' || tone === 'navy' ? gradients[tone] : ([tones[tone].solid, tones[tone].solidDeep] as const);
    return <Gradient colors={colors} style={[styles.card, { gap: getSpace(gap) }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radii.leadCard, boxShadow: shadows.floating }
});
