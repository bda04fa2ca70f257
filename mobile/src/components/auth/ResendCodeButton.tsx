import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../stores/toastStore';
import { Button } from '../ui';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
    isBusy: boolean;
    /** Requests a new code, and calls `onSuccess` once it is sent. */
    onResend: (callbacks: { onSuccess: () => void }) => void;
    style?: StyleProp<ViewStyle>;
}

export function ResendCodeButton({ isBusy, onResend, style }: ResendCodeButtonProps): ReactNode {
    const { t } = useTranslation('auth');
    const now = useNow(1000);
    const [sentAt, setSentAt] = useState(now);
    const seconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

    function handleSuccess(): void {
        setSentAt(now);
        showToast({ tone: 'success', message: t('resetPassword.resent') });
    }

    return (
        <Button
            variant="text"
            size="medium"
            label={seconds > 0 ? t('resetPassword.resendCountdown', { seconds }) : t('resetPassword.resend')}
            isDisabled={seconds > 0}
            isBusy={isBusy}
            onPress={() => onResend({ onSuccess: handleSuccess })}
            style={style}
        />
    );
}
