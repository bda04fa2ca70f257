import { invoiceRoutes, MAX_PDF_BYTES, signedInvoiceSchema, createIssueOptions, type Invoice } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { LocalFile } from '../../gateways/files';
import { INVOICE_QUERY_ROUTES } from '../../hooks/invoices/useInvoiceSync';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { bindField, useForm } from '../../hooks/useForm';
import { PickerBox, TextField } from '../form';
import { BottomSheet, Button } from '../ui';

const FILE_CONSTRAINTS = { mimeTypes: ['application/pdf', 'image/jpeg', 'image/png'], maxBytes: MAX_PDF_BYTES };

const formSchema = signedInvoiceSchema.extend({
    file: z.custom<LocalFile>(
        (file) => file !== null,
        createIssueOptions({ vi: 'Chọn tệp hóa đơn đã ký', en: 'Choose the signed invoice file' })
    )
});

export function SignedInvoiceSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactNode {
    const { t } = useTranslation('invoices');
    const pickDocument = useDocumentPicker();
    const recordInvoice = useApiMutation(invoiceRoutes.recordSignedInvoice, {
        invalidates: INVOICE_QUERY_ROUTES,
        successMessage: t('signing.saved'),
        silentErrors: 'all',
        onSuccess: onClose
    });
    const form = useForm({
        schema: formSchema,
        initialValues: { series: invoice.signedSeries ?? '', number: invoice.signedNumber ?? '', file: null },
        onSubmit: ({ file, ...body }) => recordInvoice.mutateAsync({ params: { id: invoice.id }, body, file })
    });
    const fileField = bindField<typeof form.values, LocalFile | null>(form, 'file');

    async function pickFile(): Promise<void> {
        const file = await pickDocument(FILE_CONSTRAINTS);
        if (file) fileField.onChange(file);
    }

    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('signing.title')}
            subtitle={t('orderBatch', { code: invoice.orderCode, number: invoice.batchNumber })}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={<Button label={t('signing.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <TextField form={form} name="number" label={t('number')} inputMode="numeric" />
            <TextField
                form={form}
                name="series"
                label={t('signing.series')}
                placeholder={t('signing.seriesPlaceholder')}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <PickerBox
                label={t('signing.file')}
                valueText={fileField.value?.name}
                placeholder={t('signing.filePlaceholder')}
                hint={t('signing.fileHint')}
                error={fileField.error}
                onPress={pickFile}
            />
        </BottomSheet>
    );
}
