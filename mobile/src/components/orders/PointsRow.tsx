import {
    formatDateTime,
    formatNumber,
    formatSignedNumber,
    POINTS_REASON_LABELS,
    type PointsReason,
    type PointsTransaction
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { Card, IconCircle, Row, Stack, Text, type IconName } from '../ui';

const REASON_ICONS: Record<PointsReason, IconName> = {
    order_spend: 'cart-outline',
    cancel_refund: 'arrow-undo-outline',
    payment_delete_refund: 'arrow-undo-outline',
    short_supply_refund: 'arrow-undo-outline',
    install_reward: 'construct-outline',
    install_reversal: 'remove-circle-outline',
    admin_adjust: 'sparkles-outline'
};

/** One ledger entry. It opens its order, if it has one. */
export function PointsRow({ transaction }: { transaction: PointsTransaction }): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const navigation = useAppNavigation();
    const { reason, delta, note, orderId } = transaction;
    const openOrder = orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined;
    return (
        <Card padding="md" onPress={openOrder} testID="points-row">
            <Row gap="md">
                <IconCircle icon={REASON_ICONS[reason]} tone={delta > 0 ? 'green' : 'brand'} />
                <Stack flex>
                    <Row align="flex-start">
                        <Text flex variant="subheading" weight="semibold">
                            {POINTS_REASON_LABELS[reason][language]}
                        </Text>
                        <Text variant="subheading" weight="extrabold" color={delta > 0 ? 'success' : 'primary'}>
                            {formatSignedNumber(delta)}
                        </Text>
                    </Row>
                    {note !== '' && (
                        <Text variant="caption" color="secondary">
                            {note}
                        </Text>
                    )}
                    <Row>
                        <Text flex variant="caption" color="muted">
                            {formatDateTime(transaction.createdAt)}
                        </Text>
                        <Text variant="caption" color="muted">
                            {t('points.balanceAfter', { points: formatNumber(transaction.balanceAfter) })}
                        </Text>
                    </Row>
                </Stack>
            </Row>
        </Card>
    );
}
