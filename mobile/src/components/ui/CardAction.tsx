import { MIN_TOUCH_TARGET, spacing, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardActionProps {
    label: string;
    onPress: () => void;
    tone?: Tone;
    isBusy?: boolean;
    'aria-label'?: string;
}

/** The full-width tinted button in a card's `footer`. */
export function CardAction({
    label,
    onPress,
    tone = 'brand',
    isBusy = false,
    'aria-label': accessibleName = label
}: CardActionProps): ReactNode {
    const { tones } = useTheme();
    return (
        <Touchable aria-label={accessibleName} aria-busy={isBusy} disabled={isBusy} onPress={onPress}>
            <Row justify="center" style={[styles.action, { backgroundColor: tones[tone].tint }]}>
                <Text variant="subheading" color={tone} align="center" style={styles.label}>
                    {label}
                </Text>
                {isBusy ? <Spinner color={tone} /> : <Icon name="arrow-forward" size={16} color={tone} />}
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    label: { flexShrink: 1 }
});
