import { consultantUpdateSchema, partnerRoutes, type Consultant } from '@kho-zin/contract';
import { SimpleGrid, Switch, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormModal, IntegerInput } from '../../components';
import { useApiMutation, useSchemaForm } from '../../hooks';

const NEW_CONSULTANT = {
    name: '',
    specialty: '',
    phone: '',
    workingHours: '',
    sortOrder: 100,
    active: true,
    version: 1
};

/** Without `consultant`, it adds one. */
export function ConsultantModal({
    consultant,
    onClose
}: {
    consultant?: Consultant;
    onClose: () => void;
}): ReactElement {
    const options = {
        invalidates: [partnerRoutes.listManagedConsultants],
        successMessage: 'Đã lưu tư vấn viên',
        onSuccess: onClose
    };
    const create = useApiMutation(partnerRoutes.createConsultant, options);
    const update = useApiMutation(partnerRoutes.updateConsultant, options);
    const form = useSchemaForm({
        schema: consultantUpdateSchema,
        initialValues: consultant ?? NEW_CONSULTANT,
        onSubmit: (body) =>
            consultant ? update.mutateAsync({ params: { id: consultant.id }, body }) : create.mutateAsync({ body })
    });
    return (
        <FormModal title={consultant ? 'Sửa tư vấn viên' : 'Thêm tư vấn viên'} form={form} onClose={onClose}>
            <TextInput label="Tên" data-autofocus {...form.getInputProps('name')} />
            <TextInput label="Chuyên môn" {...form.getInputProps('specialty')} />
            <SimpleGrid cols={2} spacing="sm">
                <TextInput label="Số điện thoại" type="tel" {...form.getInputProps('phone')} />
                <IntegerInput label="Thứ tự" description="Số nhỏ đứng trước." {...form.getInputProps('sortOrder')} />
            </SimpleGrid>
            <TextInput label="Giờ nhận cuộc gọi" placeholder="Không bắt buộc" {...form.getInputProps('workingHours')} />
            <Switch label="Hiện trên bảng vàng" {...form.getInputProps('active', { type: 'checkbox' })} />
        </FormModal>
    );
}
