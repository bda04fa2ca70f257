import { formatTime, palette, spacing, type ChatSide } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
    removePendingMessage,
    updatePendingMessage,
    useUploadProgressStore,
    type PendingMessage
} from '../../../stores/chatOutboxStore';
import { confirmAction } from '../../../stores/dialogStore';
import { Button, IconButton, ProgressBar, Row, Stack, Text } from '../../ui';
import { Bubble } from './Bubble';
import { PhotoGrid } from './PhotoGrid';

function UploadProgress({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation('chat');
    const progress = useUploadProgressStore((state) => state[clientId] ?? 0);
    return (
        <Stack gap="sm" justify="center" style={styles.progress}>
            <Text variant="heading" color="onBrand" align="center">
                {Math.round(progress * 100)}%
            </Text>
            <ProgressBar progress={progress} label={t('photo.uploading')} tone="onBrand" />
        </Stack>
    );
}

function FailureActions({ clientId }: { clientId: string }): ReactNode {
    const { t } = useTranslation('chat');

    async function discardMessage(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('outbox.discardTitle'),
            confirmLabel: t('outbox.discard'),
            isDestructive: true
        });
        if (isConfirmed) removePendingMessage(clientId);
    }

    return (
        <Row wrap justify="flex-end" gap="xs">
            <Text variant="caption" color="danger">
                {t('delivery.failed')}
            </Text>
            <IconButton
                icon="trash-outline"
                label={t('outbox.discard')}
                color="muted"
                size={30}
                onPress={discardMessage}
            />
            <Button
                label={t('outbox.retry')}
                icon="refresh"
                variant="tonal"
                size="small"
                onPress={() => updatePendingMessage(clientId, { status: 'sending' })}
            />
        </Row>
    );
}

/** A message of the outbox. */
export function OutgoingMessage({ message, viewerSide }: { message: PendingMessage; viewerSide: ChatSide }): ReactNode {
    const { t } = useTranslation('chat');
    const { clientId, photos } = message;
    const isSending = message.status === 'sending';
    const photoGrid = photos.length > 0 && (
        <PhotoGrid
            photos={photos}
            overlay={isSending && <UploadProgress clientId={clientId} />}
            renderPhoto={({ uri }, index) => (
                <Image
                    source={{ uri }}
                    accessibilityLabel={t('photo.label', { position: index + 1 })}
                    cachePolicy="none"
                    style={styles.photo}
                />
            )}
        />
    );
    return (
        <>
            <Bubble
                viewerSide={viewerSide}
                delivery={isSending ? 'sending' : 'failed'}
                photos={photoGrid}
                text={message.text}
                card={message.card}
                timeText={formatTime(message.createdAt)}
            />
            {!isSending && <FailureActions clientId={clientId} />}
        </>
    );
}

const styles = StyleSheet.create({
    photo: { flex: 1 },
    progress: { ...StyleSheet.absoluteFill, paddingHorizontal: spacing.xxl, backgroundColor: palette.scrim }
});
