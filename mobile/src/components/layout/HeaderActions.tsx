import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCartStore } from '../../stores/cartStore';
import { NotificationBell } from '../notifications/NotificationBell';
import { IconButton } from '../ui';

/** The cart and the bell, for a header's `right` slot. */
export function HeaderActions({ variant = 'plain' }: { variant?: 'plain' | 'onBrand' }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const lineCount = useCartStore(({ lines }) => lines.length);
    return (
        <>
            <IconButton
                icon="cart-outline"
                label={t('cart.title')}
                variant={variant}
                badgeCount={lineCount}
                onPress={() => navigation.navigate('Cart')}
            />
            <NotificationBell variant={variant} />
        </>
    );
}
