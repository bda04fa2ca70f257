import { formatNumber, MIN_TOUCH_TARGET, radii, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { BareInput, Button, MenuRow, Row, Stack, Text } from '../ui';

const CHARACTER_WIDTH = 9.5;
const MIN_CHARACTER_COUNT = 5;

interface PointsInputRowProps {
    points: number;
    balance: number;
    cap: number;
    onChange: (points: number) => void;
}

export function PointsInputRow({ points, balance, cap, onChange }: PointsInputRowProps): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const [isFocused, setIsFocused] = useState(false);
    const [wasCapped, setWasCapped] = useState(false);
    const text = points > 0 ? formatNumber(points) : '';

    function requestPoints(requestedPoints: number): void {
        setWasCapped(requestedPoints > cap);
        onChange(Math.min(requestedPoints, cap));
    }

    const input = (
        <Row gap="none" style={[styles.box, isFocused && styles.focusedBox]}>
            <BareInput
                aria-label={t('checkout.points')}
                inputMode="numeric"
                placeholder="0"
                selectTextOnFocus
                value={text}
                onChangeText={(typedText) => requestPoints(Number(typedText.replace(/\D/g, '')))}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[
                    styles.input,
                    { width: Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale }
                ]}
            />
            <Button
                label={t('checkout.maxPoints')}
                variant="text"
                size="small"
                onPress={() => requestPoints(balance)}
            />
        </Row>
    );
    return (
        <Stack>
            <MenuRow
                icon="sparkles"
                tone="gold"
                title={t('checkout.points')}
                subtitle={t('checkout.pointsBalance', { points: formatNumber(balance) })}
                right={balance > 0 ? input : undefined}
            />
            {wasCapped && (
                <Text aria-live="polite" variant="caption" color="warning" style={styles.hint}>
                    {t('checkout.pointsCapped', { points: formatNumber(cap) })}
                </Text>
            )}
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    box: {
        maxWidth: '55%',
        paddingLeft: 10,
        paddingRight: 6,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.field
    },
    focusedBox: { borderColor: colors.brandText },
    input: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, fontFamily: fonts.bold, fontSize: 14 },
    hint: { paddingBottom: spacing.sm }
}));
