import { formatMoney, formatNumber, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, ValueRow } from '../ui';

export function OrderTotals({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const { shippingFee, pointsUsed, cashAccepted, cashRefunded, due, refundOwed } = order;
    const pointsLabel = t(order.status === 'cancelled' ? 'amounts.pointsRefunded' : 'amounts.pointsUsed', {
        points: formatNumber(pointsUsed)
    });
    return (
        <Stack gap="xs" testID="order-totals">
            <ValueRow label={t('amounts.subtotal')} value={formatMoney(order.subtotal)} />
            <ValueRow
                label={t('amounts.shippingFee')}
                value={shippingFee > 0 ? formatMoney(shippingFee) : t('amounts.free')}
            />
            {pointsUsed > 0 && <ValueRow label={pointsLabel} value={formatMoney(-pointsUsed)} valueColor="success" />}
            <ValueRow label={t('amounts.total')} value={formatMoney(order.total)} isTotal />
            {cashAccepted > 0 && <ValueRow label={t('amounts.paid')} value={formatMoney(cashAccepted)} />}
            {cashRefunded > 0 && <ValueRow label={t('amounts.refunded')} value={formatMoney(cashRefunded)} />}
            {cashAccepted > 0 && due > 0 && (
                <ValueRow label={t('amounts.due')} value={formatMoney(due)} valueColor="warning" />
            )}
            {refundOwed > 0 && (
                <ValueRow label={t('amounts.refundOwed')} value={formatMoney(refundOwed)} valueColor="warning" />
            )}
        </Stack>
    );
}
