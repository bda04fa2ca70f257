import { formatMoney } from '@kho-zin/contract';
import { useMutation } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCheckout } from '../../hooks/orders/useSendCheckout';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCheckoutAttemptStore, type CheckoutAttempt } from '../../stores/checkoutAttemptStore';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { Button, EmptyState, Screen, ScreenHeader } from '../ui';

/** Below the time for which the server remembers an idempotency key; a later resend could order twice. */
const MAX_RESEND_AGE_MS = milliseconds({ days: 3 });

/** Replaces Cart and Checkout until the buyer knows whether `attempt` created orders. */
export function UnansweredCheckout({ attempt }: { attempt: CheckoutAttempt }): ReactNode {
    const { t } = useTranslation('orders');
    const isOnline = useIsOnline();
    const getErrorText = useErrorText();
    const canResend = Date.now() - attempt.createdAt < MAX_RESEND_AGE_MS;
    const resend = useMutation({
        mutationFn: useSendCheckout(),
        onError: (error) => showToast({ tone: 'error', message: getErrorText(error) })
    });

    async function confirmDiscard(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('attempt.discardTitle'),
            message: t('attempt.discardMessage'),
            confirmLabel: t('attempt.discard'),
            cancelLabel: t('attempt.keep'),
            isDestructive: true
        });
        if (isConfirmed) useCheckoutAttemptStore.setState({ attempt: null });
    }

    const footer = (
        <>
            {canResend && (
                <Button
                    label={t('attempt.resend')}
                    icon="refresh"
                    isBusy={resend.isPending}
                    isDisabled={!isOnline}
                    onPress={() => resend.mutate(attempt)}
                />
            )}
            <Button
                label={t('attempt.discard')}
                variant="text"
                size="medium"
                isDisabled={resend.isPending}
                onPress={confirmDiscard}
            />
        </>
    );
    return (
        <Screen header={<ScreenHeader title={t('checkout.title')} />} footer={footer}>
            <EmptyState
                icon="help-circle-outline"
                tone="amber"
                title={t('attempt.title')}
                message={
                    canResend
                        ? t('attempt.message', { amount: formatMoney(attempt.body.expectedTotal) })
                        : t('attempt.discardMessage')
                }
            />
        </Screen>
    );
}
