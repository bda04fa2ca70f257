import { radii, spacing, type NotificationKind, type Tone, type UserNotification } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { IconCircle, Row, Stack, Text, Touchable, type IconName } from '../ui';

export const NOTIFICATION_KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
    order: { icon: 'receipt-outline', tone: 'brand' },
    chat: { icon: 'chatbubble-ellipses-outline', tone: 'green' },
    voucher: { icon: 'ticket-outline', tone: 'gold' },
    account: { icon: 'person-outline', tone: 'blue' },
    store: { icon: 'storefront-outline', tone: 'violet' }
};

interface NotificationRowProps {
    notification: UserNotification;
    timeText: string;
    onPress: () => void;
}

export function NotificationRow({ notification, timeText, onPress }: NotificationRowProps): ReactNode {
    const { t } = useTranslation('notifications');
    const styles = useStyles();
    const { kind, title, body, readAt } = notification;
    const isUnread = readAt === null;
    return (
        <Touchable
            aria-label={[isUnread && t('unread'), title, body, timeText].filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.row, isUnread && styles.unreadRow]}
        >
            <IconCircle {...NOTIFICATION_KIND_ICONS[kind]} size={44} />
            <Stack flex>
                <Row>
                    <Text variant="subheading" weight={isUnread ? 'bold' : 'medium'} flex>
                        {title}
                    </Text>
                    {isUnread && <View style={styles.unreadDot} />}
                </Row>
                <Text variant="small" color={isUnread ? 'primary' : 'secondary'} numberOfLines={3}>
                    {body}
                </Text>
                <Text variant="caption" color={isUnread ? 'brand' : 'muted'} style={styles.time}>
                    {timeText}
                </Text>
            </Stack>
        </Touchable>
    );
}

const useStyles = createStyles(({ colors }) => ({
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    unreadRow: { backgroundColor: colors.surface },
    unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.brandText },
    time: { marginTop: 2 }
}));
