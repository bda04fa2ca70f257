import { formatDateTime, type ChatCard, type ChatMessage } from '@kho-zin/contract';
import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { ProductCell, ProtectedImage, TextCell } from '../../components';
import classes from './Transcript.module.css';

function CardSummary({ card }: { card: ChatCard }): ReactElement {
    switch (card.type) {
        case 'product':
            return <ProductCell product={card} to={`/products/${encodeURIComponent(card.sku)}`} />;
        case 'diagram':
            return <ProductCell product={{ ...card, name: card.partName }} to={`/diagrams/${card.diagramId}`} />;
        case 'order':
            return <TextCell title={`Đơn ${card.code}`} subtitle={card.firstLineName} to={`/orders/${card.orderId}`} />;
    }
}

export function Transcript({ messages, storeName }: { messages: ChatMessage[]; storeName: string }): ReactElement {
    return (
        <div className={classes.viewport} role="region" aria-label="Tin nhắn được báo cáo" tabIndex={0}>
            <div className={classes.messages}>
                {messages.length === 0 && (
                    <Text c="dimmed" ta="center">
                        Cuộc trò chuyện chưa có tin nhắn nào.
                    </Text>
                )}
                {messages.map(({ seq, side, senderName, createdAt, text, photos, card }) => (
                    <article key={seq} className={classes.message} data-side={side}>
                        <Text size="xs" c="dimmed">
                            <b>{senderName ?? storeName}</b> · {formatDateTime(createdAt)}
                        </Text>
                        {photos.length > 0 && (
                            <Group gap="xs">
                                {photos.map((photo, index) => (
                                    <ProtectedImage
                                        key={photo.id}
                                        url={photo.url}
                                        alt={`Ảnh ${index + 1}`}
                                        width={150}
                                        height={112}
                                    />
                                ))}
                            </Group>
                        )}
                        {text && <Text className={classes.text}>{text}</Text>}
                        {card && <CardSummary card={card} />}
                    </article>
                ))}
            </div>
        </div>
    );
}
