import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ForegroundColor, TextVariant } from '../../constants/theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface ValueProps {
    label: string;
    value: string;
    valueColor?: ForegroundColor;
    /** For use on a gradient. */
    isOnBrand?: boolean;
}

/** Label on the left, value on the right. */
export function ValueRow({
    label,
    value,
    valueColor,
    isOnBrand,
    isTotal
}: ValueProps & { isTotal?: boolean }): ReactNode {
    const strongColor = isOnBrand ? 'onBrand' : 'primary';
    const mutedColor = isOnBrand ? 'onBrandMuted' : 'muted';
    return (
        <Row gap="md" align={isTotal ? 'center' : 'flex-start'} justify="space-between">
            <Text
                variant={isTotal ? 'subheading' : 'small'}
                color={isTotal ? strongColor : mutedColor}
                style={styles.label}
            >
                {label}
            </Text>
            <Text
                variant={isTotal ? 'title' : 'label'}
                color={valueColor ?? (isTotal && !isOnBrand ? 'brand' : strongColor)}
                align="right"
                style={styles.value}
            >
                {value}
            </Text>
        </Row>
    );
}

interface ValueBlockProps extends ValueProps {
    valueVariant?: TextVariant;
    right?: ReactNode;
    /** Takes the free space of its row. */
    flex?: boolean;
}

/** Label above value. */
export function ValueBlock({
    label,
    value,
    valueColor,
    valueVariant = 'subheading',
    isOnBrand,
    right,
    flex
}: ValueBlockProps): ReactNode {
    return (
        <Row flex={flex} justify="space-between">
            <Stack style={styles.label}>
                <Text variant="caption" color={isOnBrand ? 'onBrandMuted' : 'muted'}>
                    {label}
                </Text>
                <Text variant={valueVariant} color={valueColor ?? (isOnBrand ? 'onBrand' : 'primary')}>
                    {value}
                </Text>
            </Stack>
            {right}
        </Row>
    );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, value: { maxWidth: '68%' } });
