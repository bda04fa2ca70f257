import { formatTime, type ChatMessage, type ChatSide } from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble } from './Bubble';
import { MessagePhotos } from './PhotoGrid';

interface StoredMessageProps {
    message: ChatMessage;
    viewerSide: ChatSide;
    /** Names a reply whose sender's account was erased. */
    storeName: string;
    isRead: boolean;
}

export const StoredMessage = memo(function StoredMessage({
    message,
    viewerSide,
    storeName,
    isRead
}: StoredMessageProps): ReactNode {
    const { t } = useTranslation('chat');
    const { side, kind, photos, card } = message;
    const isCardMissing = card === null && kind !== 'text' && kind !== 'photo';
    const delivery = isRead ? 'read' : 'sent';
    return (
        <Bubble
            viewerSide={viewerSide}
            delivery={side === viewerSide ? delivery : undefined}
            senderName={side === 'staff' ? (message.senderName ?? storeName) : undefined}
            photos={photos.length > 0 && <MessagePhotos photos={photos} />}
            text={message.text}
            card={card}
            note={isCardMissing ? t('card.unavailable') : undefined}
            timeText={formatTime(message.createdAt)}
        />
    );
});
