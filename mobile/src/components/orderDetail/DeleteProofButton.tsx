import { formatMoney, formatNumber, orderRoutes, spacing, type Order, type PaymentProof } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { confirmAction } from '../../stores/dialogStore';
import { Button } from '../ui';

export function DeleteProofButton({ order, proof }: { order: Order; proof: PaymentProof }): ReactNode {
    const { t } = useTranslation('orders');
    const textKey = proof.kind === 'points' ? 'deletePoints' : 'deletePhoto';
    const deleteProof = useOrderMutation(orderRoutes.deleteProof, { successMessage: t(`${textKey}.done`) });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t(`${textKey}.title`),
            message: t(`${textKey}.message`, {
                points: formatNumber(order.pointsUsed),
                total: formatMoney(order.total + order.pointsUsed)
            }),
            confirmLabel: t(`${textKey}.confirm`),
            isDestructive: true
        });
        if (isConfirmed) deleteProof.mutate({ params: { id: order.id, proofId: proof.id } });
    }

    return (
        <Button
            label={t(`${textKey}.action`)}
            icon="trash-outline"
            variant="text"
            tone="red"
            size="small"
            isBusy={deleteProof.isPending}
            onPress={confirmDeletion}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-end', marginTop: -spacing.xs, marginBottom: -spacing.md }
});
