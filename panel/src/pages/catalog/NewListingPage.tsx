import { catalogRoutes, DEFAULT_LISTING_UNIT, newListingSchema, settingsRoutes } from '@kho-zin/contract';
import { Button, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { Form, PageHeader, QueryView, StoreSelect } from '../../components';
import { useApiMutation, useApiQuery, useSchemaForm } from '../../hooks';
import { mapTierValues, toListingInput, type ListingFormValues } from './listing-form';
import { getListingPath, LISTING_BREADCRUMBS, LISTING_ROUTES } from './listing-links';
import { ListingFormFields } from './ListingFormFields';

function createInitialValues(vatRate: number): ListingFormValues & { storeId: string | null; partNo: string } {
    return {
        storeId: null,
        partNo: '',
        name: '',
        brand: '',
        unit: DEFAULT_LISTING_UNIT,
        description: '',
        barcode: '',
        vatRate,
        retailPrice: '',
        tierPrices: mapTierValues({}, () => '' as const),
        onHand: 0,
        imageIds: [],
        modelLines: [],
        modelCodes: [],
        substitutes: [],
        isRetailServiceable: false
    };
}

function NewListingForm({ defaultVatRate }: { defaultVatRate: number }): ReactElement {
    const navigate = useNavigate();
    const create = useApiMutation(catalogRoutes.createListing, {
        invalidates: LISTING_ROUTES,
        successMessage: 'Đã thêm sản phẩm',
        onSuccess: ({ sku }) => navigate(getListingPath(sku), { replace: true })
    });
    const form = useSchemaForm({
        schema: newListingSchema,
        initialValues: createInitialValues(defaultVatRate),
        toInput: toListingInput,
        // An empty list would remove the substitutes that the part already has.
        onSubmit: ({ substitutes, ...body }) =>
            create.mutateAsync({ body: substitutes?.length ? { ...body, substitutes } : body })
    });
    const fields = (
        <ListingFormFields form={form}>
            <SimpleGrid cols={2} spacing="sm">
                <StoreSelect label="Cửa hàng" {...form.getInputProps('storeId')} />
                <TextInput label="Mã phụ tùng" {...form.getInputProps('partNo')} />
            </SimpleGrid>
        </ListingFormFields>
    );
    // As the footer, the fields come after a failed save's message, which then stands next to the button.
    return (
        <Form form={form} footer={fields}>
            <PageHeader
                breadcrumbs={LISTING_BREADCRUMBS}
                title="Thêm sản phẩm"
                actions={
                    <Button type="submit" leftSection={<IoCheckmark />} loading={form.submitting}>
                        Đăng bán
                    </Button>
                }
            />
        </Form>
    );
}

export default function NewListingPage(): ReactElement {
    const settings = useApiQuery(settingsRoutes.getSettings, {});
    return (
        <QueryView query={settings}>
            {({ defaultVatRate }) => <NewListingForm defaultVatRate={defaultVatRate} />}
        </QueryView>
    );
}
