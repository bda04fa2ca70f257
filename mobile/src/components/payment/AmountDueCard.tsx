import { formatMoney, formatNumber, palette, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientCard, Row, Text, ValueRow } from '../ui';

export function AmountDueCard({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const paidAmount = order.total - order.due;
    return (
        <GradientCard tone="navy" gap="xs" testID="amount-due" style={styles.card}>
            <Row>
                <Text flex variant="heading" color="onBrand" numberOfLines={2}>
                    {order.store.name}
                </Text>
                <Text variant="caption" color="onBrandMuted">
                    {order.code}
                </Text>
            </Row>
            <View style={styles.divider} />
            <ValueRow
                isOnBrand
                label={t('payment.goodsAndShipping')}
                value={formatMoney(order.subtotal + order.shippingFee)}
            />
            {order.pointsUsed > 0 && (
                <ValueRow
                    isOnBrand
                    label={t('amounts.pointsUsed', { points: formatNumber(order.pointsUsed) })}
                    value={formatMoney(-order.pointsUsed)}
                    valueColor="creditOnNavy"
                />
            )}
            {paidAmount > 0 && (
                <ValueRow
                    isOnBrand
                    label={t('amounts.paid')}
                    value={formatMoney(-paidAmount)}
                    valueColor="creditOnNavy"
                />
            )}
            <Row wrap justify="space-between" style={styles.dueRow}>
                <Text variant="subheading" weight="semibold" color="onBrand">
                    {t('payment.due')}
                </Text>
                <Text variant="display" color="amountOnNavy">
                    {formatMoney(order.due)}
                </Text>
            </Row>
        </GradientCard>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 8 },
    divider: { height: 1, marginVertical: 3, backgroundColor: palette.gold, opacity: 0.5 },
    dueRow: { marginTop: -4, rowGap: 0 }
});
