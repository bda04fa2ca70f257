import type { ListingSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingPhotoUpload } from '../../hooks/catalog/useListingPhotoUpload';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Form } from '../../hooks/useForm';
import { NumberField, TextField } from '../form';
import { Button, Card, Notice, Row, Screen, SectionHeader } from '../ui';
import { FitmentField } from './FitmentField';
import type { ListingFormValues } from './listingFormValues';
import { ListingPhotos } from './ListingPhotos';
import { StockAndPriceFields } from './StockAndPriceFields';

interface ListingFormProps {
    form: Form<ListingFormValues>;
    header: ReactNode;
    /** Absent for a new listing. */
    listing?: ListingSummary;
    conflictingListing?: ListingSummary;
    /** Shown below the fields. */
    children?: ReactNode;
}

function FormSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
    return (
        <Card>
            <SectionHeader title={title} />
            {children}
        </Card>
    );
}

export function ListingForm({ form, header, listing, conflictingListing, children }: ListingFormProps): ReactNode {
    const { t } = useTranslation('catalog');
    const setImageIds = (imageIds: string[]): void => void form.setFieldValue('imageIds', imageIds);
    const photoUpload = useListingPhotoUpload(form.values.imageIds, setImageIds);
    useDiscardGuard(form.hasUnsavedChanges);

    const submitButton = (
        <Button
            label={t(listing ? 'editor.save' : 'editor.create')}
            isBusy={form.isSubmitting}
            isDisabled={photoUpload.isUploading}
            onPress={form.submitForm}
        />
    );
    return (
        <Screen header={header} footer={submitButton}>
            {listing?.isArchived && <Notice tone="amber" message={t('editor.archivedNotice')} />}
            <FormSection title={t('editor.basics')}>
                {!listing && (
                    <TextField
                        form={form}
                        name="partNo"
                        label={t('editor.partNo')}
                        hint={t('editor.partNoHint')}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                )}
                <TextField form={form} name="name" label={t('editor.name')} />
                <Row align="flex-start">
                    <TextField flex form={form} name="brand" label={t('editor.brand')} autoCapitalize="words" />
                    <TextField flex form={form} name="unit" label={t('editor.unit')} />
                </Row>
            </FormSection>
            <FormSection title={t('editor.stockAndPrices')}>
                <StockAndPriceFields form={form} listing={listing} conflictingListing={conflictingListing} />
            </FormSection>
            <FormSection title={t('editor.photos')}>
                <ListingPhotos imageIds={form.values.imageIds} onChange={setImageIds} {...photoUpload} />
            </FormSection>
            <FormSection title={t('editor.fitment')}>
                <FitmentField
                    value={form.values}
                    onChange={(fitment) => form.setValues({ ...form.values, ...fitment })}
                />
            </FormSection>
            <FormSection title={t('editor.otherDetails')}>
                <TextField
                    form={form}
                    name="barcode"
                    label={t('editor.barcode')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                />
                <NumberField
                    form={form}
                    name="vatRate"
                    label={t('editor.vatRate')}
                    hint={listing ? undefined : t('editor.vatRateHint')}
                    suffix="%"
                />
                <TextField form={form} name="description" label={t('editor.description')} multiline />
            </FormSection>
            {children}
        </Screen>
    );
}
