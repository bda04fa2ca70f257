import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPartner } from '../../hooks/partners/useOwnPartner';
import { HotlineNotice } from '../layout/HotlineNotice';

export function PartnerSuspensionNotice(): ReactNode {
    const { t } = useTranslation('partners');
    const partner = useOwnPartner().data?.partner;
    if (partner?.status !== 'suspended') return null;
    return (
        <HotlineNotice
            tone="red"
            title={t('suspension.title')}
            message={t('suspension.message', { reason: partner.statusReason ?? '' })}
        />
    );
}
