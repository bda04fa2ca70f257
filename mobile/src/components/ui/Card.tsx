import { radii, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shadows } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Gradient } from './Gradient';
import { getSpace, type Space } from './Layout';
import { Touchable } from './Touchable';

interface CardProps {
    variant?: 'plain' | 'gold' | 'inset';
    /** Draws the left edge in the tone's hue. */
    edgeTone?: Tone;
    padding?: Space;
    gap?: Space;
    /** Makes `children` one button, so they must not contain another. */
    onPress?: () => void;
    /** Rendered without padding and outside the pressable area: the slot for the buttons of a pressable card. */
    footer?: ReactNode;
    'aria-label'?: string;
    testID?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Card({
    variant = 'plain',
    edgeTone,
    padding = 'lg',
    gap = 'md',
    onPress,
    footer,
    'aria-label': accessibleName,
    testID,
    style,
    children
}: CardProps): ReactNode {
    const styles = useStyles();
    const { colors, tones } = useTheme();
    const contentProps = {
        'aria-label': accessibleName,
        style: [styles.content, { padding: getSpace(padding), gap: getSpace(gap) }],
        children
    };
    return (
        <View testID={testID} style={[styles.card, styles[variant], style]}>
            {variant === 'gold' && (
                <Gradient colors={[colors.surface, colors.goldWash]} style={StyleSheet.absoluteFill} />
            )}
            {onPress ? <Touchable onPress={onPress} {...contentProps} /> : <View {...contentProps} />}
            {footer}
            {edgeTone && <View style={[styles.edge, { backgroundColor: tones[edgeTone].hue }]} />}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: { overflow: 'hidden', backgroundColor: colors.surface },
    plain: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border, boxShadow: shadows.card },
    gold: { borderRadius: radii.leadCard, borderWidth: 1, borderColor: colors.goldBorder, boxShadow: shadows.card },
    inset: { borderRadius: radii.field, backgroundColor: colors.inset },
    content: { flexGrow: 1 },
    edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 }
}));
