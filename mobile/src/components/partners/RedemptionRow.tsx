import { formatDate, formatSignedNumber, formatTime, type Redemption } from '@kho-zin/contract';
import { subHours } from 'date-fns/subHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { IconCircle, Row, Stack, Text } from '../ui';

/** Returns a text such as "16:20 hôm qua", or only the date for an earlier day. */
function useTimeLabel(timestamp: string): string {
    const { t } = useTranslation(['partners', 'common']);
    const now = useNow();
    const date = formatDate(timestamp);
    if (date === formatDate(now)) return `${formatTime(timestamp)} ${t('history.today')}`;
    return date === formatDate(subHours(now, 24)) ? `${formatTime(timestamp)} ${t('common:time.yesterday')}` : date;
}

export function RedemptionRow({
    redemption,
    showsMechanic = false
}: {
    redemption: Redemption;
    showsMechanic?: boolean;
}): ReactNode {
    const { t } = useTranslation('partners');
    const { code, part, redeemedAt, mechanicName, reversalReason } = redemption;
    const timeLabel = useTimeLabel(redeemedAt);
    const isReversed = redemption.status === 'reversed';
    return (
        <Row style={styles.row}>
            <IconCircle icon={isReversed ? 'arrow-undo-outline' : 'build-outline'} tone={isReversed ? 'red' : 'gold'} />
            <Stack flex>
                <Text variant="subheading" weight="semibold">
                    {code}
                </Text>
                <Row gap="none">
                    <Text variant="caption" color="muted" numberOfLines={1} style={styles.partName}>
                        {part.name}
                    </Text>
                    <Text variant="caption" color="muted" style={styles.time}>{` · ${timeLabel}`}</Text>
                </Row>
                {showsMechanic && mechanicName !== null && (
                    <Text variant="caption" color="secondary">
                        {mechanicName}
                    </Text>
                )}
                {isReversed && (
                    <Text variant="caption" color="danger">
                        {[t('history.reversed'), reversalReason].filter(Boolean).join(': ')}
                    </Text>
                )}
            </Stack>
            <Text
                variant="subheading"
                color={isReversed ? 'muted' : 'success'}
                style={isReversed && styles.reversedPoints}
            >
                {formatSignedNumber(redemption.rewardPoints)}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { gap: 10, paddingVertical: 7 },
    partName: { flexShrink: 1 },
    time: { flexShrink: 0 },
    reversedPoints: { textDecorationLine: 'line-through' }
});
