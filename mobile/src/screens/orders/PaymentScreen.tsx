import { ORDER_STATUS_LABELS, ORDER_STATUS_TONES, spacing, type Order } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeOrderStatus, ORDER_STATUS_ICONS, OrderSkeleton } from '../../components/orders';
import { AmountDueCard } from '../../components/payment/AmountDueCard';
import { ProofSheet } from '../../components/payment/ProofSheet';
import { TransferCard } from '../../components/payment/TransferCard';
import { Button, Chip, EmptyState, Icon, QueryView, Row, Screen, ScreenHeader, Text } from '../../components/ui';
import { useOrder } from '../../hooks/orders/useOrder';
import { usePaymentDeadline } from '../../hooks/orders/usePaymentDeadline';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';

/** The QR, or the reason why the order no longer takes a transfer. */
function PaymentInstructions({ order, receivedAt }: { order: Order; receivedAt: number }): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const { deadline, hasExpired } = usePaymentDeadline(order, receivedAt);
    const { status, vietqr, bankAccount } = order;

    if (!vietqr || !bankAccount) {
        return (
            <EmptyState
                icon={ORDER_STATUS_ICONS[status]}
                tone={ORDER_STATUS_TONES[status]}
                title={ORDER_STATUS_LABELS[status][language]}
                message={describeOrderStatus(order, t, language)}
            />
        );
    }
    if (hasExpired) {
        return (
            <EmptyState
                icon="time-outline"
                tone="amber"
                title={t('payment.expiredTitle')}
                message={t('payment.expiredMessage')}
            />
        );
    }
    return (
        <>
            <AmountDueCard order={order} />
            <TransferCard order={order} vietqr={vietqr} bankAccount={bankAccount} deadline={deadline} />
            {deadline !== null && (
                <Row gap="xs" justify="center">
                    <Icon name="information-circle-outline" size={16} color="muted" />
                    <Text variant="caption" color="muted" style={styles.hint}>
                        {t('payment.autoCancel')}
                    </Text>
                </Row>
            )}
        </>
    );
}

export function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactNode {
    const { t } = useTranslation('orders');
    const isOnline = useIsOnline();
    const { orderIds } = route.params;
    const [orderIndex, setOrderIndex] = useState(0);
    const [isProofSheetOpen, setIsProofSheetOpen] = useState(false);
    const orderId = orderIds[orderIndex] ?? '';
    const query = useOrder(orderId);
    const order = query.data;
    const hasNextOrder = orderIndex < orderIds.length - 1;

    function openNextStep(): void {
        if (hasNextOrder) setOrderIndex(orderIndex + 1);
        else if (orderIds.length > 1) navigation.navigate('Orders');
        else navigation.popTo('OrderDetail', { orderId });
    }

    const positionChip = orderIds.length > 1 && (
        <Chip
            label={t('payment.position', { position: orderIndex + 1, total: orderIds.length })}
            style={styles.position}
        />
    );
    const mainButton = order?.actions.includes('pay') ? (
        <Button
            label={t('payment.upload')}
            icon="cloud-upload-outline"
            isDisabled={!isOnline}
            onPress={() => setIsProofSheetOpen(true)}
        />
    ) : (
        <Button label={t(hasNextOrder ? 'payment.next' : 'payment.viewOrder')} onPress={openNextStep} />
    );
    return (
        <Screen
            key={orderId}
            header={<ScreenHeader title={t('payment.title')} right={positionChip} />}
            footer={order && mainButton}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<OrderSkeleton />}>
                {(loadedOrder) => <PaymentInstructions order={loadedOrder} receivedAt={query.dataUpdatedAt} />}
            </QueryView>
            {order?.actions.includes('pay') && (
                <Button
                    label={t(hasNextOrder ? 'payment.skip' : 'payment.viewOrder')}
                    variant="text"
                    size="medium"
                    trailingIcon="arrow-forward"
                    onPress={openNextStep}
                />
            )}
            {order && isProofSheetOpen && (
                <ProofSheet order={order} onClose={() => setIsProofSheetOpen(false)} onSent={openNextStep} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ position: { marginRight: spacing.sm }, hint: { flexShrink: 1 } });
