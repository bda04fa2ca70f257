import type { DeliveryAddress, StreetLocation } from '@kho-zin/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { FieldName, Form } from '../../hooks/useForm';
import { NEXT_FIELD_PROPS } from '../auth/fieldProps';
import { bindInput, Input, LocationFields } from '../form';
import { Stack } from '../ui';

interface AddressFieldsProps<Values> {
    form: Form<Values>;
    /** The path of the object that holds the address; omit it when its fields are top-level values. */
    name?: FieldName<NoInfer<Values>, StreetLocation>;
}

export function AddressFields<Values>({ form, name }: AddressFieldsProps<Values>): ReactNode {
    const { t } = useTranslation('account');
    const phoneRef = useRef<TextInput>(null);
    const getPath = (key: keyof DeliveryAddress): string => (name ? `${name}.${key}` : key);
    return (
        <Stack gap="md">
            <Input
                {...bindInput(form, getPath('name'))}
                label={t('addressFields.name')}
                autoComplete="name"
                autoCapitalize="words"
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => phoneRef.current?.focus()}
            />
            <Input
                {...bindInput(form, getPath('phone'))}
                ref={phoneRef}
                label={t('addressFields.phone')}
                inputMode="tel"
                autoComplete="tel"
            />
            <LocationFields form={form} name={name} />
        </Stack>
    );
}
