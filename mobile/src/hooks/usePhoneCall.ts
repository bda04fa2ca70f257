import { formatPhoneNumber } from '@kho-zin/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { showToast } from '../stores/toastStore';

/** Returns a function that opens the dialer. A device that cannot place calls shows the number instead. */
export function usePhoneCall(): (phoneNumber: string) => void {
    const { t } = useTranslation();
    const { system } = useServices().gateways;

    return (phoneNumber) => {
        system.callPhone(phoneNumber).catch(() => {
            showToast({ tone: 'info', message: t('callUnavailable', { phone: formatPhoneNumber(phoneNumber) }) });
        });
    };
}
