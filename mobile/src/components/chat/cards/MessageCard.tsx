import {
    formatMoney,
    type ChatCard,
    type ChatSide,
    type DiagramChatCard,
    type OrderChatCard,
    type ProductChatCard
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCartQuantity } from '../../../stores/cartStore';
import { OrderStatusChip, PriceText, StockLabel } from '../../product';
import { Row, Text } from '../../ui';
import { CardButton, CardFrame } from './CardFrame';

function CartButton({ product }: { product: ProductChatCard }): ReactNode {
    const { t } = useTranslation('chat');
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    const count = useCartQuantity(product.sku);
    if (count > 0) {
        return (
            <CardButton
                icon="checkmark-circle-outline"
                label={t('card.inCart', { count })}
                onPress={() => navigation.navigate('Cart')}
            />
        );
    }
    if (product.stock <= 0) {
        return (
            <CardButton
                icon="swap-horizontal"
                label={t('card.seeAlternatives')}
                onPress={() => navigation.push('Product', { sku: product.sku })}
            />
        );
    }
    return (
        <CardButton icon="cart-outline" label={t('card.addToCart')} onPress={() => addToCart([{ product, qty: 1 }])} />
    );
}

function ProductMessageCard({ card, viewerSide }: { card: ProductChatCard; viewerSide: ChatSide }): ReactNode {
    const navigation = useAppNavigation();
    return (
        <CardFrame
            imageUrl={card.imageUrl}
            title={card.name}
            caption={card.partNo}
            onPress={() => navigation.push('Product', { sku: card.sku })}
            footer={viewerSide === 'buyer' && <CartButton product={card} />}
        >
            <Row wrap justify="space-between" style={styles.figures}>
                <PriceText price={card.price} />
                <StockLabel stock={card.stock} />
            </Row>
        </CardFrame>
    );
}

function DiagramMessageCard({ card }: { card: DiagramChatCard }): ReactNode {
    const { t } = useTranslation('chat');
    const navigation = useAppNavigation();
    const { diagramId, calloutNo } = card;
    const openDiagram = (): void => navigation.push('Diagram', { diagramId, calloutNo });
    return (
        <CardFrame
            imageUrl={card.imageUrl}
            title={card.partName}
            caption={card.partNo}
            onPress={openDiagram}
            footer={
                <CardButton icon="layers-outline" label={t('card.openCallout', { calloutNo })} onPress={openDiagram} />
            }
        >
            <Text variant="caption" color="secondary" numberOfLines={2}>
                {card.modelName} · {card.group}
            </Text>
        </CardFrame>
    );
}

export function OrderMessageCard({ card, onPress }: { card: OrderChatCard; onPress: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    const { firstLineName: name, lineCount } = card;
    return (
        <CardFrame
            imageUrl={card.imageUrl}
            title={t('card.order', { code: card.code })}
            caption={lineCount > 1 ? t('card.orderLines', { name, count: lineCount - 1 }) : name}
            onPress={onPress}
        >
            <Row wrap justify="space-between" style={styles.figures}>
                <Text variant="subheading">{formatMoney(card.total)}</Text>
                <OrderStatusChip status={card.status} />
            </Row>
        </CardFrame>
    );
}

export function MessageCard({ card, viewerSide }: { card: ChatCard; viewerSide: ChatSide }): ReactNode {
    const navigation = useAppNavigation();
    switch (card.type) {
        case 'product':
            return <ProductMessageCard card={card} viewerSide={viewerSide} />;
        case 'diagram':
            return <DiagramMessageCard card={card} />;
        case 'order': {
            const screenName = viewerSide === 'buyer' ? 'OrderDetail' : 'DealerOrder';
            return (
                <OrderMessageCard card={card} onPress={() => navigation.push(screenName, { orderId: card.orderId })} />
            );
        }
    }
}

const styles = StyleSheet.create({ figures: { rowGap: 0 } });
