import { formatPhoneNumber } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { Button } from '../ui';

interface CallButtonProps {
    contact: { name: string; phone: string };
    variant?: 'tonal' | 'gold';
}

export function CallButton({ contact, variant = 'tonal' }: CallButtonProps): ReactNode {
    const { t } = useTranslation('partners');
    const callPhone = usePhoneCall();
    const phone = formatPhoneNumber(contact.phone);
    return (
        <Button
            icon="call"
            size="medium"
            variant={variant}
            label={t('call', { phone })}
            aria-label={t('callName', { phone, name: contact.name })}
            onPress={() => callPhone(contact.phone)}
        />
    );
}
