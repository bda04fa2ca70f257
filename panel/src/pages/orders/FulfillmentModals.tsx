import {
    calculateSelectionValue,
    COMMON_CARRIERS,
    createUnitSelection,
    listSelectableLines,
    listSelectedUnits,
    ORDER_REASON_PRESETS,
    orderRoutes,
    selectAllUnits,
    shipmentTrackingSchema,
    type Batch,
    type Order,
    type UnitSelection
} from '@kho-zin/contract';
import { Alert, Autocomplete, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { FormModal } from '../../components';
import { useSchemaForm } from '../../hooks';
import { UnitSelectionInput } from './UnitSelectionInput';
import { useOrderMutation } from './useOrderMutation';

interface OrderModalProps {
    order: Order;
    onClose: () => void;
}

function TrackingInputs({
    getInputProps
}: {
    getInputProps: (name: 'carrier' | 'trackingNo') => GetInputPropsReturnType;
}): ReactElement {
    return (
        <SimpleGrid cols={2}>
            <Autocomplete label="Đơn vị vận chuyển" data={COMMON_CARRIERS} {...getInputProps('carrier')} />
            <TextInput label="Mã vận đơn" {...getInputProps('trackingNo')} />
        </SimpleGrid>
    );
}

/** Creates a batch, or edits `batch`. */
export function BatchModal({ order, batch, onClose }: OrderModalProps & { batch?: Batch }): ReactElement {
    const createBatch = useOrderMutation(orderRoutes.createBatch, 'Đã tạo đợt giao', onClose);
    const updateBatch = useOrderMutation(orderRoutes.updateBatch, 'Đã lưu đợt giao', onClose);
    const lines = listSelectableLines(order, batch);
    const form = useSchemaForm({
        schema: orderRoutes.createBatch.body,
        initialValues: {
            selection: batch ? createUnitSelection(batch.items) : selectAllUnits(lines),
            carrier: batch?.carrier ?? '',
            trackingNo: batch?.trackingNo ?? ''
        },
        toInput: ({ selection, ...tracking }) => ({ ...tracking, items: listSelectedUnits(lines, selection) }),
        onSubmit: (body) =>
            batch
                ? updateBatch.mutateAsync({ params: { id: batch.id }, body })
                : createBatch.mutateAsync({ params: { id: order.id }, body })
    });
    return (
        <FormModal title={batch ? `Sửa đợt ${batch.number}` : 'Tạo đợt giao'} size="xl" form={form} onClose={onClose}>
            <TrackingInputs getInputProps={form.getInputProps} />
            <UnitSelectionInput
                lines={lines}
                value={form.values.selection}
                onChange={(selection) => form.setFieldValue('selection', selection)}
            />
        </FormModal>
    );
}

export function ShipBatchModal({ batch, onClose }: { batch: Batch; onClose: () => void }): ReactElement {
    const shipBatch = useOrderMutation(orderRoutes.shipBatch, `Đã gửi đợt ${batch.number}`, onClose);
    const form = useSchemaForm({
        schema: shipmentTrackingSchema,
        initialValues: { carrier: batch.carrier ?? '', trackingNo: batch.trackingNo ?? '' },
        onSubmit: (body) => shipBatch.mutateAsync({ params: { id: batch.id }, body })
    });
    return (
        <FormModal title={`Gửi hàng đợt ${batch.number}`} submitLabel="Xác nhận gửi hàng" form={form} onClose={onClose}>
            <Text>Gửi rồi sẽ trừ kho và không sửa đợt được nữa.</Text>
            <TrackingInputs getInputProps={form.getInputProps} />
        </FormModal>
    );
}

export function UnitClosureModal({ order, onClose }: OrderModalProps): ReactElement {
    const closeUnits = useOrderMutation(orderRoutes.closeUnits, 'Đã bớt hàng khỏi đơn', onClose);
    const lines = listSelectableLines(order);
    const form = useSchemaForm({
        schema: orderRoutes.closeUnits.body,
        initialValues: { selection: {} as UnitSelection, reason: '' },
        toInput: ({ selection, reason }) => ({ reason, items: listSelectedUnits(lines, selection) }),
        onSubmit: (body) => closeUnits.mutateAsync({ params: { id: order.id }, body })
    });
    const cancelsOrder = calculateSelectionValue(lines, form.values.selection) === order.subtotal;
    return (
        <FormModal
            title="Bớt hàng thiếu"
            submitLabel={cancelsOrder ? 'Bớt hết và hủy đơn' : 'Bớt khỏi đơn'}
            isDestructive
            size="xl"
            form={form}
            onClose={onClose}
        >
            <Alert color="amber">Tiền hàng giảm tương ứng. Hàng đã bớt không thêm lại vào đơn được.</Alert>
            <Autocomplete
                label="Lý do"
                data={ORDER_REASON_PRESETS.closeUnits.map((preset) => preset.vi)}
                {...form.getInputProps('reason')}
            />
            <UnitSelectionInput
                lines={lines}
                value={form.values.selection}
                onChange={(selection) => form.setFieldValue('selection', selection)}
            />
        </FormModal>
    );
}
