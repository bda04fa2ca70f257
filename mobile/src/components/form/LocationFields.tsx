import { getProvinceName, getWardName, type StreetLocation } from '@kho-zin/contract';
import { setIn } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindField, type FieldName, type Form } from '../../hooks/useForm';
import { Stack } from '../ui';
import { ProvinceSheet, WardSheet } from './PlaceSheets';
import { PickerBox } from './SelectField';
import { Input } from './TextField';

interface LocationFieldsProps<Values> {
    form: Form<Values>;
    /** The path of the object that holds `province`, `ward` and `street`; omit it when they are top-level values. */
    name?: FieldName<NoInfer<Values>, StreetLocation>;
}

export function LocationFields<Values>({ form, name }: LocationFieldsProps<Values>): ReactNode {
    const { t } = useTranslation('ui');
    const [openSheet, setOpenSheet] = useState<'province' | 'ward' | null>(null);
    const getPath = (key: keyof StreetLocation): string => (name ? `${name}.${key}` : key);
    const province = bindField<Values, string>(form, getPath('province'));
    const ward = bindField<Values, string>(form, getPath('ward'));
    const street = bindField<Values, string>(form, getPath('street'));
    const closeSheet = (): void => setOpenSheet(null);

    function selectProvince(code: string): void {
        if (code === province.value) return;
        // One update, so that validation never sees the new province with the previous ward.
        void form.setValues(setIn(setIn(form.values, getPath('province'), code), getPath('ward'), ''));
    }

    return (
        <Stack gap="md">
            <PickerBox
                label={t('location.province')}
                valueText={getProvinceName(province.value)}
                error={province.error}
                onPress={() => setOpenSheet('province')}
            />
            <PickerBox
                label={t('location.ward')}
                valueText={getWardName(province.value, ward.value)}
                placeholder={province.value ? undefined : t('location.provinceFirst')}
                error={province.value ? ward.error : undefined}
                isDisabled={!province.value}
                onPress={() => setOpenSheet('ward')}
            />
            <Input
                label={t('location.street')}
                autoComplete="street-address"
                value={street.value}
                error={street.error}
                onChangeText={street.onChange}
                onBlur={street.onBlur}
            />
            <ProvinceSheet
                isOpen={openSheet === 'province'}
                onClose={closeSheet}
                value={province.value}
                onSelect={selectProvince}
            />
            <WardSheet
                isOpen={openSheet === 'ward'}
                onClose={closeSheet}
                province={province.value}
                value={ward.value}
                onSelect={ward.onChange}
            />
        </Stack>
    );
}
