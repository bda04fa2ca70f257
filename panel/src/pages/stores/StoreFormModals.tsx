import { storeRoutes, type ManagedStore } from '@kho-zin/contract';
import { SimpleGrid, TextInput } from '@mantine/core';
import type { ComponentProps, ReactElement } from 'react';
import { FormModal, LocationFields } from '../../components';
import { useApiMutation, useSchemaForm } from '../../hooks';
import { STORE_QUERIES } from './store-queries';

function IdentityFields({ form }: Pick<ComponentProps<typeof LocationFields>, 'form'>): ReactElement {
    return (
        <>
            <TextInput label="Tên cửa hàng" data-autofocus {...form.getInputProps('name')} />
            <SimpleGrid cols={2} spacing="sm">
                <TextInput label="Số điện thoại" type="tel" {...form.getInputProps('phone')} />
                <TextInput label="Mã số thuế" {...form.getInputProps('taxCode')} />
            </SimpleGrid>
            <LocationFields form={form} />
        </>
    );
}

export function NewStoreModal({ onClose }: { onClose: () => void }): ReactElement {
    const create = useApiMutation(storeRoutes.createStore, {
        invalidates: STORE_QUERIES,
        successMessage: 'Đã tạo cửa hàng',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: storeRoutes.createStore.body,
        initialValues: { name: '', phone: '', taxCode: '', province: '', ward: '', street: '', ownerLogin: '' },
        errorFields: {
            store_owner_not_found: 'ownerLogin',
            already_store_member: 'ownerLogin',
            team_owner_unavailable: 'ownerLogin'
        },
        onSubmit: (body) => create.mutateAsync({ body })
    });
    return (
        <FormModal title="Thêm cửa hàng" submitLabel="Tạo và xác minh" form={form} onClose={onClose}>
            <IdentityFields form={form} />
            <TextInput
                label="Tài khoản chủ cửa hàng"
                description="Số điện thoại hoặc e-mail mà chính chủ cửa hàng đang dùng để đăng nhập ứng dụng."
                autoComplete="off"
                {...form.getInputProps('ownerLogin')}
            />
        </FormModal>
    );
}

export function EditStoreModal({ store, onClose }: { store: ManagedStore; onClose: () => void }): ReactElement {
    const { id, name, phone, taxCode, province, ward, street, version } = store;
    const update = useApiMutation(storeRoutes.updateStoreIdentity, {
        invalidates: STORE_QUERIES,
        successMessage: 'Đã lưu thông tin cửa hàng',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: storeRoutes.updateStoreIdentity.body,
        initialValues: { name, phone, taxCode, province, ward, street, version },
        onSubmit: (body) => update.mutateAsync({ params: { id }, body })
    });
    return (
        <FormModal title="Sửa thông tin đăng ký" form={form} onClose={onClose}>
            <IdentityFields form={form} />
        </FormModal>
    );
}
