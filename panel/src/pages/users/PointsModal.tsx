import { formatNumber, pointsAdjustmentSchema, pointsRoutes, type ManagedUser } from '@kho-zin/contract';
import { SegmentedControl, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { createOptions, FormModal, IntegerInput } from '../../components';
import { useSchemaForm } from '../../hooks';
import { useUserMutation } from './useUserMutation';

const DIRECTION_OPTIONS = createOptions({ credit: 'Cộng điểm', debit: 'Trừ điểm' });

export function PointsModal({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactElement {
    const adjustPoints = useUserMutation(pointsRoutes.adjustUserPoints, 'Đã điều chỉnh điểm', onClose);
    const form = useSchemaForm({
        schema: pointsAdjustmentSchema,
        initialValues: { direction: 'credit', delta: '', note: '' },
        toInput: ({ direction, delta, note }) => ({
            delta: direction === 'debit' ? -Number(delta) : Number(delta),
            note
        }),
        onSubmit: (body) => adjustPoints.mutateAsync({ params: { id: user.id }, body })
    });
    return (
        <FormModal title="Điều chỉnh điểm" form={form} onClose={onClose}>
            <SegmentedControl
                aria-label="Cộng hay trừ"
                data={DIRECTION_OPTIONS}
                value={form.values.direction}
                onChange={(direction) => form.setFieldValue('direction', direction)}
            />
            <IntegerInput
                label="Số điểm"
                unit="điểm"
                description={`Hiện có ${formatNumber(user.pointsBalance)} điểm.`}
                data-autofocus
                {...form.getInputProps('delta')}
            />
            <Textarea
                label="Ghi chú"
                description="Khách thấy ghi chú này trong lịch sử điểm."
                {...form.getInputProps('note')}
            />
        </FormModal>
    );
}
