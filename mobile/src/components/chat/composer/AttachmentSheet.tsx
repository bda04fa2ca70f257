import { MAX_MESSAGE_PHOTOS, type OrderChatCard } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoSource } from '../../../gateways/files';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { getDraft, updateDraft } from '../../../stores/chatDraftStore';
import { showToast } from '../../../stores/toastStore';
import { BottomSheet, IconCircle, Row, Text, Touchable } from '../../ui';
import { ConversationOrders } from '../ConversationOrders';
import type { ThreadSheetProps } from '../sheetProps';
import { ProductPickerSheet } from './ProductPickerSheet';

const ATTACHMENT_OPTIONS = [
    { type: 'camera', icon: 'camera-outline', tone: 'brand' },
    { type: 'library', icon: 'images-outline', tone: 'blue' },
    { type: 'product', icon: 'cube-outline', tone: 'gold' },
    { type: 'order', icon: 'receipt-outline', tone: 'green' }
] as const;

function OrderPickerSheet({ conversation: { id }, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');

    function attachOrder(card: OrderChatCard): void {
        updateDraft(id, { card });
        onClose();
    }

    return (
        <BottomSheet isOpen onClose={onClose} title={t('orders.title')} isScrollable={false}>
            <ConversationOrders conversationId={id} onSelect={attachOrder} />
        </BottomSheet>
    );
}

export function AttachmentSheet({ conversation, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const pickPhotos = usePhotoPicker();
    const [picker, setPicker] = useState<'product' | 'order'>();

    async function attachPhotos(source: PhotoSource): Promise<void> {
        const freeCount = MAX_MESSAGE_PHOTOS - getDraft(conversation.id).photos.length;
        if (freeCount === 0) return showToast({ message: t('photo.limit', { count: MAX_MESSAGE_PHOTOS }) });
        const pickedPhotos = await pickPhotos(source, freeCount);
        const photos = [...getDraft(conversation.id).photos, ...pickedPhotos].slice(0, MAX_MESSAGE_PHOTOS);
        updateDraft(conversation.id, { photos });
        onClose();
    }

    if (picker === 'product') return <ProductPickerSheet conversation={conversation} onClose={onClose} />;
    if (picker === 'order') return <OrderPickerSheet conversation={conversation} onClose={onClose} />;
    return (
        <BottomSheet isOpen onClose={onClose} title={t('composer.attach')}>
            <Row align="flex-start" gap="none">
                {ATTACHMENT_OPTIONS.map(({ type, icon, tone }) => (
                    <Touchable
                        key={type}
                        onPress={() => (type === 'camera' || type === 'library' ? attachPhotos(type) : setPicker(type))}
                        style={styles.option}
                    >
                        <IconCircle icon={icon} tone={tone} size={56} />
                        <Text variant="label" align="center">
                            {t(`attachments.${type}`)}
                        </Text>
                    </Touchable>
                ))}
            </Row>
        </BottomSheet>
    );
}

const styles = StyleSheet.create({ option: { flex: 1, alignItems: 'center', gap: 6 } });
