import { MAX_UNREAD_NOTIFICATION_COUNT, notificationRoutes, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import {
    Button,
    EmptyState,
    IconButton,
    ListSkeleton,
    PagedList,
    Row,
    Screen,
    ScreenHeader,
    Text
} from '../../components/ui';
import { NOTIFICATION_INBOX_ROUTES, useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { ScreenProps } from '../../navigation/types';

function UnreadBar({ count }: { count: number }): ReactNode {
    const { t } = useTranslation('notifications');
    const markRead = useApiMutation(notificationRoutes.markNotificationsRead, {
        invalidates: NOTIFICATION_INBOX_ROUTES
    });
    return (
        <Row style={styles.unreadBar}>
            <Text variant="small" color="secondary" flex>
                {count < MAX_UNREAD_NOTIFICATION_COUNT ? t('unreadCount', { count }) : t('manyUnread')}
            </Text>
            <Button
                label={t('markAllRead')}
                icon="checkmark-done"
                variant="tonal"
                size="small"
                isBusy={markRead.isPending}
                onPress={() => markRead.mutate({ body: {} })}
            />
        </Row>
    );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
    const { t } = useTranslation('notifications');
    const notifications = usePagedQuery(notificationRoutes.listNotifications, {});
    const unreadCount = useUnreadNotificationCount();
    const openNotification = useOpenNotification();
    const formatRelativeTime = useRelativeTime();
    const header = (
        <ScreenHeader
            title={t('title')}
            right={
                <IconButton
                    icon="settings-outline"
                    label={t('settings.title')}
                    color="brand"
                    onPress={() => navigation.navigate('NotificationSettings')}
                />
            }
        >
            {unreadCount > 0 && <UnreadBar count={unreadCount} />}
        </ScreenHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <PagedList
                query={notifications}
                padding="none"
                gap="none"
                hasDividers
                getKey={(notification) => notification.id}
                renderItem={(notification) => (
                    <NotificationRow
                        notification={notification}
                        timeText={formatRelativeTime(notification.createdAt)}
                        onPress={() => openNotification(notification)}
                    />
                )}
                skeleton={<ListSkeleton padding="lg" />}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title={t('empty.title')}
                        message={t('empty.message')}
                        action={{
                            label: t('empty.action'),
                            icon: 'search',
                            onPress: () => navigation.navigate('Search', {})
                        }}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ unreadBar: { marginVertical: -spacing.xs } });
