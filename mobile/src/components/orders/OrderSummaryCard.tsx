import {
    formatDateTime,
    formatMoney,
    ORDER_STATUS_TONES,
    PAY_METHOD_LABELS,
    spacing,
    type OrderSummary
} from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { OrderStatusChip, ProductLine } from '../product';
import { Card, CardAction, Row, Stack, Text } from '../ui';
import { formatPartQuantity } from './orderText';
import { StoreHeading } from './StoreHeading';

/** An order in its buyer's list. */
export const OrderSummaryCard = memo(function OrderSummaryCard({ order }: { order: OrderSummary }): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const navigation = useAppNavigation();
    const { id: orderId, buyerNextAction, lineCount, paymentDeadline, refundOwed } = order;
    const [firstItem] = order.previewItems;
    const tone = ORDER_STATUS_TONES[order.status];
    const openOrder = (): void => navigation.navigate('OrderDetail', { orderId });
    const openPayment = (): void => navigation.navigate('Payment', { orderIds: [orderId] });
    const footer = buyerNextAction && (
        <CardAction
            label={t(`list.nextActions.${buyerNextAction}`)}
            tone={tone}
            onPress={buyerNextAction === 'pay' ? openPayment : openOrder}
        />
    );
    return (
        <Card edgeTone={tone} padding="md" onPress={openOrder} footer={footer} testID="order-card">
            <Stack gap="sm" style={styles.content}>
                <StoreHeading store={order.store}>
                    <OrderStatusChip status={order.status} />
                </StoreHeading>
                {firstItem && (
                    <ProductLine
                        imageUrl={firstItem.imageUrl}
                        name={formatPartQuantity(firstItem)}
                        caption={lineCount > 1 ? t('list.moreLines', { count: lineCount - 1 }) : undefined}
                    />
                )}
                <Row>
                    <Stack flex>
                        <Text variant="caption" weight="semibold" color="secondary">
                            {order.code} · {PAY_METHOD_LABELS[order.payMethod][language]}
                        </Text>
                        <Text variant="caption" color="muted">
                            {formatDateTime(order.createdAt)}
                        </Text>
                    </Stack>
                    <Text variant="heading" weight="extrabold" color="brand">
                        {formatMoney(order.total)}
                    </Text>
                </Row>
                {buyerNextAction === 'pay' && paymentDeadline !== null && (
                    <Text variant="caption" weight="semibold" color="warning">
                        {t('timeline.payBefore', { time: formatDateTime(paymentDeadline) })}
                    </Text>
                )}
                {refundOwed > 0 && (
                    <Text variant="caption" weight="semibold" color="warning">
                        {t('detail.refundTitle', { amount: formatMoney(refundOwed) })}
                    </Text>
                )}
            </Stack>
        </Card>
    );
});

const styles = StyleSheet.create({ content: { paddingLeft: spacing.xs } });
