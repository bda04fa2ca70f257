import {
    batchTrackingSchema,
    createUnitSelection,
    listSelectableLines,
    listSelectedUnits,
    orderRoutes,
    selectAllUnits,
    type BatchTracking,
    type Order
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandoverSourceSheet } from '../../components/dealer/HandoverSourceSheet';
import { TrackingFields } from '../../components/dealer/TrackingFields';
import { UnitSelectionForm } from '../../components/dealer/UnitSelectionForm';
import { PickerBox } from '../../components/form';
import { FormLoader } from '../../components/layout/FormLoader';
import type { LocalFile } from '../../gateways/files';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';

function HandoverField({
    file,
    onChange
}: {
    file: LocalFile | null;
    onChange: (file: LocalFile | null) => void;
}): ReactNode {
    const { t } = useTranslation('dealer');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <PickerBox
                label={t('handover.title')}
                valueText={file?.name}
                placeholder={t('handover.placeholder')}
                onPress={() => setIsSheetOpen(true)}
            />
            <HandoverSourceSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                onPick={onChange}
                onRemove={file ? () => onChange(null) : undefined}
            />
        </>
    );
}

function BatchForm({ order, batchId }: { order: Order; batchId: string | undefined }): ReactNode {
    const { t } = useTranslation('dealer');
    const navigation = useAppNavigation();
    const createBatch = useOrderMutation(orderRoutes.createBatch, {
        successMessage: t('editor.created'),
        silentErrors: 'all'
    });
    const updateBatch = useOrderMutation(orderRoutes.updateBatch, {
        successMessage: t('editor.saved'),
        silentErrors: 'all'
    });
    const attachHandover = useOrderMutation(orderRoutes.attachHandover, { successMessage: t('handover.attached') });
    const batch = order.batches.find(({ id }) => id === batchId);
    const isAllowed = batchId ? batch?.actions.includes('edit') : order.actions.includes('create_batch');
    const lines = isAllowed ? listSelectableLines(order, batch) : [];
    const form = useForm({
        schema: batchTrackingSchema,
        initialValues: {
            selection: batch ? createUnitSelection(batch.items) : selectAllUnits(lines),
            carrier: (batch ?? order.batches.at(-1))?.carrier ?? '',
            trackingNo: batch?.trackingNo ?? '',
            handover: null as LocalFile | null
        },
        onSubmit: saveBatch
    });

    async function saveBatch(tracking: BatchTracking): Promise<void> {
        const { selection, handover } = form.values;
        const body = { ...tracking, items: listSelectedUnits(lines, selection) };
        const { id } = batchId
            ? await updateBatch.mutateAsync({ params: { id: batchId }, body })
            : await createBatch.mutateAsync({ params: { id: order.id }, body });
        // Not awaited: the batch exists even if the file is refused, and its card offers the upload again.
        if (handover) attachHandover.mutate({ params: { id }, file: handover });
        navigation.popTo('DealerOrder', { orderId: order.id });
    }

    return (
        <UnitSelectionForm
            form={form}
            lines={lines}
            title={batch ? t('editor.editTitle', { number: batch.number }) : t('actions.create_batch')}
            subtitle={order.code}
            listTitle={t('editor.lines')}
            submitLabel={t('editor.save')}
        >
            <TrackingFields form={form} />
            <HandoverField file={form.values.handover} onChange={(file) => void form.setFieldValue('handover', file)} />
        </UnitSelectionForm>
    );
}

export function BatchEditorScreen({ route: { params } }: ScreenProps<'BatchEditor'>): ReactNode {
    const { t } = useTranslation('dealer');
    return (
        <FormLoader title={t('editor.title')} query={useOrder(params.orderId)}>
            {(order) => <BatchForm key={params.batchId ?? order.id} order={order} batchId={params.batchId} />}
        </FormLoader>
    );
}
