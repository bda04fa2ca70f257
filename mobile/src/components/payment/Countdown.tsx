import { radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Row, Stack, Text } from '../ui';

function formatDuration(durationMs: number): string {
    const seconds = Math.max(0, Math.floor(durationMs / 1000));
    return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
        .map((part) => String(part).padStart(2, '0'))
        .join(':');
}

/** `deadline` is in epoch milliseconds of the phone's clock. */
export function Countdown({ deadline }: { deadline: number }): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const now = useNow(1000);
    return (
        <Stack accessible role="timer" style={styles.box}>
            <Row gap="xs">
                <Icon name="time-outline" size={14} color="amber" />
                <Text shrink variant="caption" weight="semibold" color="amber">
                    {t('payment.timeLeft')}
                </Text>
            </Row>
            <Text variant="title" color="amber" style={styles.time}>
                {formatDuration(deadline - now)}
            </Text>
        </Stack>
    );
}

const useStyles = createStyles(({ tones }) => ({
    box: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: tones.amber.tint
    },
    time: { fontSize: 22, lineHeight: 30, fontVariant: ['tabular-nums'] }
}));
