import { adminRoutes, tierChangeSchema, type ManagedUser } from '@kho-zin/contract';
import { Select, Textarea } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import type { ReactElement } from 'react';
import { createOptions, FormModal } from '../../components';
import { useSchemaForm } from '../../hooks';
import { TIER_NAMES } from './user-labels';
import { useUserMutation } from './useUserMutation';

export function TierModal({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactElement {
    const changeTier = useUserMutation(adminRoutes.changeUserTier, 'Đã đổi hạng', onClose);
    const form = useSchemaForm({
        schema: tierChangeSchema,
        initialValues: { tier: user.tier, holdUntil: user.tierHoldUntil, reason: '' },
        onSubmit: (body) => changeTier.mutateAsync({ params: { id: user.id }, body })
    });
    return (
        <FormModal title="Đổi hạng" form={form} onClose={onClose}>
            <Select
                label="Hạng mới"
                data={createOptions(TIER_NAMES)}
                allowDeselect={false}
                {...form.getInputProps('tier')}
            />
            <DatePickerInput
                label="Giữ hạng đến hết ngày"
                placeholder="Không giữ"
                description="Sau ngày này, khách lại tự lên hạng nếu đủ doanh số. Hãy đặt ngày khi hạ hạng."
                valueFormat="DD/MM/YYYY"
                minDate={new Date()}
                clearable
                clearButtonProps={{ 'aria-label': 'Bỏ giữ hạng' }}
                {...form.getInputProps('holdUntil')}
            />
            <Textarea label="Lý do" {...form.getInputProps('reason')} />
        </FormModal>
    );
}
