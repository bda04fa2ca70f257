import { formatNumber, partnerRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { HeaderFigures } from '../layout/HeaderFigures';
import { ModeHeader } from '../layout/ModeHeader';

/** The header of every partner tab. */
export function PartnerHeader(): ReactNode {
    const { t } = useTranslation('partners');
    const user = useCurrentUser();
    const count = useApiQuery(partnerRoutes.getPartnerActivity, {}).data?.monthInstallationCount;
    if (!user?.partner) return null;
    const { name, status, partnerCode } = user.partner;
    const code = partnerCode ?? '';
    const installations =
        count === undefined ? undefined : t('installations', { count, quantity: formatNumber(count) });
    return (
        <ModeHeader
            icon="construct"
            title={name}
            caption={t(status === 'suspended' ? 'header.suspendedCaption' : 'header.caption', { code })}
        >
            <HeaderFigures
                figures={[
                    { label: t('header.balance'), value: formatNumber(user.pointsBalance) },
                    { label: t('header.month'), value: installations }
                ]}
            />
        </ModeHeader>
    );
}
