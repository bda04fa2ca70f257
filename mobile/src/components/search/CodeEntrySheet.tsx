import { createTextSchema, MAX_SKU_LENGTH } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../form';
import { BottomSheet, Button, type SheetProps } from '../ui';

const codeFormSchema = z.object({ code: createTextSchema(MAX_SKU_LENGTH) });

export function CodeEntrySheet({
    onSubmit,
    ...sheetProps
}: SheetProps & { onSubmit: (code: string) => void }): ReactNode {
    const { t } = useTranslation('search');
    const form = useForm({
        schema: codeFormSchema,
        initialValues: { code: '' },
        onSubmit: async ({ code }) => {
            sheetProps.onClose();
            onSubmit(code);
        }
    });
    return (
        <BottomSheet
            {...sheetProps}
            title={t('scanner.typeCode')}
            footer={<Button label={t('scanner.lookUp')} onPress={form.submitForm} />}
        >
            <TextField
                form={form}
                name="code"
                label={t('scanner.codeLabel')}
                hint={t('scanner.codeHint')}
                autoFocus
                selectTextOnFocus
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="search"
                onSubmitEditing={form.submitForm}
            />
        </BottomSheet>
    );
}
