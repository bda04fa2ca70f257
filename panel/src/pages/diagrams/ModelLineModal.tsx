import {
    modelLineInputSchema,
    vehicleAdminRoutes as routes,
    type BodyStyle,
    type Maker,
    type ManagedModelLine
} from '@kho-zin/contract';
import { Group, Select, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { createOptions, FormModal, IntegerInput } from '../../components';
import { useApiMutation, useSchemaForm } from '../../hooks';
import { PictureField } from './PictureField';

const DEFAULT_SORT_ORDER = 1000;

export const BODY_STYLE_LABELS: Record<BodyStyle, string> = {
    scooter: 'Xe ga',
    sport_scooter: 'Xe ga thể thao',
    underbone: 'Xe số',
    sport_underbone: 'Xe côn tay'
};

interface ModelLineModalProps {
    /** Omitted for a new line. */
    line?: ManagedModelLine;
    makers: Maker[];
    onClose: () => void;
}

export function ModelLineModal({ line, makers, onClose }: ModelLineModalProps): ReactElement {
    const options = { invalidates: [routes.listManagedModelLines], successMessage: 'Đã lưu dòng xe' };
    const create = useApiMutation(routes.createModelLine, { ...options, onSuccess: onClose });
    const update = useApiMutation(routes.updateModelLine, { ...options, onSuccess: onClose });
    const setImage = useApiMutation(routes.setModelLineImage, options);
    const deleteImage = useApiMutation(routes.deleteModelLineImage, options);
    const form = useSchemaForm({
        schema: modelLineInputSchema,
        initialValues: {
            name: line?.name ?? '',
            makerId: line?.makerId?.toString() ?? null,
            bodyStyle: line?.bodyStyle ?? 'scooter',
            sortOrder: line?.sortOrder ?? DEFAULT_SORT_ORDER
        },
        toInput: (values) => ({ ...values, makerId: values.makerId ? Number(values.makerId) : null }),
        errorFields: { vehicle_name_taken: 'name' },
        onSubmit: (body) =>
            line ? update.mutateAsync({ params: { id: line.id }, body }) : create.mutateAsync({ body })
    });
    return (
        <FormModal title={line ? 'Sửa dòng xe' : 'Thêm dòng xe'} form={form} onClose={onClose}>
            <TextInput label="Tên dòng xe" placeholder="Air Blade" data-autofocus {...form.getInputProps('name')} />
            <Group grow align="flex-start">
                <Select
                    label="Hãng"
                    data={makers.map(({ id, name }) => ({ value: String(id), label: name }))}
                    {...form.getInputProps('makerId')}
                />
                <Select label="Kiểu xe" data={createOptions(BODY_STYLE_LABELS)} {...form.getInputProps('bodyStyle')} />
            </Group>
            <IntegerInput
                label="Thứ tự"
                description="Số nhỏ đứng trước ở Trang chủ và trong mục Sơ đồ."
                {...form.getInputProps('sortOrder')}
            />
            {line && (
                <PictureField
                    imageUrl={line.imageUrl}
                    isBusy={setImage.isPending || deleteImage.isPending}
                    onUpload={(file) => setImage.mutate({ params: { id: line.id }, file })}
                    onRemove={() => deleteImage.mutate({ params: { id: line.id } })}
                />
            )}
        </FormModal>
    );
}
