import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ModeHeader } from './ModeHeader';

/** The header of every dealer tab. `children` go under the store's name. */
export function DealerHeader({ children }: { children?: ReactNode }): ReactNode {
    const { t } = useTranslation('stores');
    const store = useCurrentUser()?.store;
    return (
        <ModeHeader
            icon="storefront"
            caption={t(store?.status === 'suspended' ? 'header.suspendedCaption' : 'header.caption')}
            title={store?.name ?? ''}
        >
            {children}
        </ModeHeader>
    );
}
