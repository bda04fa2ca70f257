import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppMode } from '../../hooks/useAppMode';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { NotificationBell } from '../notifications/NotificationBell';
import { BrandHeader, IconButton } from '../ui';

/** The header of every dealer tab. `children` go under the store's name. */
export function DealerHeader({ children }: { children?: ReactNode }): ReactNode {
    const { t } = useTranslation('stores');
    const store = useCurrentUser()?.store;
    const { switchMode } = useAppMode();
    return (
        <BrandHeader
            icon="storefront"
            caption={t(store?.status === 'suspended' ? 'header.suspendedCaption' : 'header.caption')}
            title={store?.name ?? ''}
            right={
                <>
                    <IconButton
                        icon="swap-horizontal"
                        label={t('header.switchToBuying')}
                        variant="onBrand"
                        onPress={() => switchMode('buyer')}
                    />
                    <NotificationBell variant="onBrand" />
                </>
            }
        >
            {children}
        </BrandHeader>
    );
}
