import type { ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlineNotice } from '../layout/HotlineNotice';

export function SuspensionNotice({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    if (store.status !== 'suspended') return null;
    return (
        <HotlineNotice
            tone="red"
            title={t('suspension.title')}
            message={t('suspension.message', { reason: store.statusReason ?? '' })}
        />
    );
}
