import type { ManagedStore } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { Notice } from '../ui';

export function SuspensionNotice({ store }: { store: ManagedStore }): ReactNode {
    const { t } = useTranslation('stores');
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    if (store.status !== 'suspended') return null;
    return (
        <Notice
            tone="red"
            title={t('suspension.title')}
            message={t('suspension.message', { reason: store.statusReason ?? '' })}
            action={hotline ? { label: t('suspension.callHotline'), onPress: () => callPhone(hotline) } : undefined}
        />
    );
}
