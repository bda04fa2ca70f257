import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/notifications/useUnreadNotificationCount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { IconButton } from '../ui';

export function NotificationBell({ variant = 'plain' }: { variant?: 'plain' | 'onBrand' }): ReactNode {
    const { t } = useTranslation('notifications');
    const navigation = useAppNavigation();
    const requireSignIn = useRequireSignIn();
    return (
        <IconButton
            icon="notifications-outline"
            label={t('title')}
            variant={variant}
            badgeCount={useUnreadNotificationCount()}
            onPress={() => requireSignIn(() => navigation.navigate('Notifications'))}
        />
    );
}
