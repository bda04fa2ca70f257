import { partnerListingUpdateSchema, partnerRoutes, type ManagedPartner } from '@kho-zin/contract';
import { SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormModal, LocationFields } from '../../components';
import { useApiMutation, useSchemaForm } from '../../hooks';
import { PARTNER_QUERIES } from './partner-queries';

export function ListingModal({ partner, onClose }: { partner: ManagedPartner; onClose: () => void }): ReactElement {
    const { id, name, phone, openingHours, province, ward, street, version } = partner;
    const update = useApiMutation(partnerRoutes.updateManagedPartnerListing, {
        invalidates: PARTNER_QUERIES,
        successMessage: 'Đã lưu thông tin tiệm',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: partnerListingUpdateSchema,
        initialValues: { name, phone, openingHours, province, ward, street, version },
        onSubmit: (body) => update.mutateAsync({ params: { id }, body })
    });
    return (
        <FormModal title="Sửa thông tin tiệm" form={form} onClose={onClose}>
            <TextInput label="Tên tiệm" data-autofocus {...form.getInputProps('name')} />
            <SimpleGrid cols={2} spacing="sm">
                <TextInput label="Số điện thoại" type="tel" {...form.getInputProps('phone')} />
                <TextInput label="Giờ mở cửa" {...form.getInputProps('openingHours')} />
            </SimpleGrid>
            <LocationFields form={form} />
        </FormModal>
    );
}
