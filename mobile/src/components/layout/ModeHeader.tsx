import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppMode } from '../../hooks/useAppMode';
import { NotificationBell } from '../notifications/NotificationBell';
import { BrandHeader, IconButton } from '../ui';

/** The header of dealer and partner mode, with the switch back to buying. */
export function ModeHeader(props: Omit<ComponentProps<typeof BrandHeader>, 'right'>): ReactNode {
    const { t } = useTranslation('stores');
    const { switchMode } = useAppMode();
    return (
        <BrandHeader
            {...props}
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
        />
    );
}
