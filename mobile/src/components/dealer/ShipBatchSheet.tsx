import { formatMoney, orderRoutes, shipmentTrackingSchema, type Batch } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useForm } from '../../hooks/useForm';
import { BottomSheet, Button, Notice } from '../ui';
import { TrackingFields } from './TrackingFields';

/** Open while mounted. */
export function ShipBatchSheet({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactNode {
    const { t } = useTranslation('dealer');
    const { id, number, codAmount } = batch;
    const shipBatch = useOrderMutation(orderRoutes.shipBatch, {
        successMessage: t('ship.done', { number }),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: shipmentTrackingSchema,
        initialValues: { carrier: batch.carrier ?? '', trackingNo: batch.trackingNo ?? '' },
        onSubmit: async (body) => {
            await shipBatch.mutateAsync({ params: { id }, body });
            onClose();
        }
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('batch.ship', { number })}
            subtitle={t('ship.hint')}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={
                <Button label={t('ship.submit')} icon="truck" isBusy={form.isSubmitting} onPress={form.submitForm} />
            }
        >
            <TrackingFields form={form} />
            {codAmount > 0 && (
                <Notice icon="cash-outline" message={t('ship.cod', { amount: formatMoney(codAmount) })} />
            )}
        </BottomSheet>
    );
}
