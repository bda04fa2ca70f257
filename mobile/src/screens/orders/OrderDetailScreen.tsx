import { formatMoney, MIN_TOUCH_TARGET, spacing, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BuyerBatchCard } from '../../components/orderDetail/BuyerBatchCard';
import { CancelOrderButton } from '../../components/orderDetail/CancelOrderButton';
import { DeleteProofButton } from '../../components/orderDetail/DeleteProofButton';
import { OrderMenu } from '../../components/orderDetail/OrderMenu';
import { OrderNotices } from '../../components/orderDetail/OrderNotices';
import { OrderVouchersCard } from '../../components/orderDetail/OrderVouchersCard';
import { ReviewCard } from '../../components/orderDetail/ReviewCard';
import {
    DeliveryCard,
    OrderHero,
    OrderLinesCard,
    OrderSkeleton,
    OrderTimelineCard,
    PaymentsCard,
    StoreHeading
} from '../../components/orders';
import { Button, Icon, IconButton, QueryView, Row, Screen, ScreenHeader, Touchable } from '../../components/ui';
import { useOrder } from '../../hooks/orders/useOrder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import type { ScreenProps } from '../../navigation/types';

function OrderSections({ order }: { order: Order }): ReactNode {
    const navigation = useAppNavigation();
    const storeLink = (
        <Touchable onPress={() => navigation.navigate('Store', { storeId: order.storeId })} style={styles.storeLink}>
            <StoreHeading store={order.store}>
                <Icon name="chevron-forward" size={18} color="muted" />
            </StoreHeading>
        </Touchable>
    );
    return (
        <>
            <OrderHero order={order} />
            <OrderNotices order={order} />
            <ReviewCard order={order} />
            {order.batches.map((batch) => (
                <BuyerBatchCard key={batch.id} order={order} batch={batch} />
            ))}
            <OrderTimelineCard order={order} />
            {order.vouchers.length > 0 && <OrderVouchersCard vouchers={order.vouchers} />}
            <OrderLinesCard order={order} header={storeLink} />
            <PaymentsCard
                order={order}
                renderActions={(proof) =>
                    proof.actions.includes('delete') && <DeleteProofButton order={order} proof={proof} />
                }
            />
            <DeliveryCard order={order} />
            <OrderMenu order={order} />
            {order.actions.includes('cancel') && <CancelOrderButton order={order} />}
        </>
    );
}

function OrderFooter({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    const chatAction = {
        icon: 'chatbubble-ellipses-outline',
        label: t('detail.chat'),
        onPress: () => navigation.navigate('ChatThread', { storeId: order.storeId, orderId: order.id })
    } as const;

    if (!order.actions.includes('pay')) return <Button {...chatAction} />;
    return (
        <Row>
            <IconButton {...chatAction} variant="tonal" shape="square" size={52} />
            <Button
                flex
                icon="qr-code-outline"
                label={t('detail.pay', { amount: formatMoney(order.due) })}
                onPress={() => navigation.navigate('Payment', { orderIds: [order.id] })}
            />
        </Row>
    );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
    const { t } = useTranslation('orders');
    const { orderId } = route.params;
    const query = useOrder(orderId);
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    const hotlineButton = hotline ? (
        <IconButton
            icon="headset-outline"
            label={t('detail.hotline')}
            color="brand"
            onPress={() => callPhone(hotline)}
        />
    ) : undefined;
    return (
        <Screen
            key={orderId}
            header={<ScreenHeader title={t('detail.title')} right={hotlineButton} />}
            footer={query.data && <OrderFooter order={query.data} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<OrderSkeleton />}>
                {(order) => <OrderSections order={order} />}
            </QueryView>
        </Screen>
    );
}

// The touch target overlaps the surrounding gaps, so that the row is as tall as the name.
const styles = StyleSheet.create({
    storeLink: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginVertical: -spacing.md }
});
