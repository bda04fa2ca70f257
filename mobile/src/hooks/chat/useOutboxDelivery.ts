import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { cacheMessage } from '../../services/chat/messageCache';
import { MessageOutbox } from '../../services/chat/MessageOutbox';
import { showToast } from '../../stores/toastStore';
import { useErrorText } from '../useErrorText';

/** Mounted once, so that a message keeps sending after its thread is closed. */
export function useOutboxDelivery(): void {
    const { t } = useTranslation('chat');
    const { api, realtime } = useServices();
    const queryClient = useQueryClient();
    const getErrorText = useErrorText();
    const showRefusal = useEffectEvent((error: unknown) =>
        showToast({ tone: 'error', title: t('delivery.failed'), message: getErrorText(error) })
    );

    useEffect(() => {
        const outbox = new MessageOutbox(api, realtime, {
            onSent: (message) => cacheMessage(queryClient, message),
            onRefused: (error) => showRefusal(error)
        });
        return outbox.start();
    }, [api, queryClient, realtime]);
}
