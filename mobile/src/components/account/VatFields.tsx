import type { VatDetails } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { FieldName, Form } from '../../hooks/useForm';
import { NEXT_FIELD_PROPS } from '../auth/fieldProps';
import { bindInput, Input } from '../form';
import { Stack } from '../ui';

interface VatFieldsProps<Values> {
    form: Form<Values>;
    /** The path of the object that holds the invoice details; omit it when they are top-level values. */
    name?: FieldName<NoInfer<Values>, VatDetails>;
}

export function VatFields<Values>({ form, name }: VatFieldsProps<Values>): ReactNode {
    const { t } = useTranslation('account');
    const addressRef = useRef<TextInput>(null);
    const getPath = (key: keyof VatDetails): string => (name ? `${name}.${key}` : key);
    return (
        <Stack gap="md">
            <Input
                {...bindInput(form, getPath('taxCode'))}
                label={t('vatFields.taxCode')}
                hint={t('vatFields.taxCodeHint')}
                inputMode="numeric"
            />
            <Input
                {...bindInput(form, getPath('company'))}
                label={t('vatFields.company')}
                autoComplete="organization"
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => addressRef.current?.focus()}
            />
            <Input {...bindInput(form, getPath('address'))} ref={addressRef} label={t('vatFields.address')} multiline />
        </Stack>
    );
}
