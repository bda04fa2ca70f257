import { formatDate } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { bindField, type FieldBinding } from '../../hooks/useForm';
import { useLanguage } from '../../hooks/useLanguage';
import { BottomSheet, Button, Stack } from '../ui';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './SelectField';

const HAS_OWN_DIALOG = Platform.OS === 'android';

/** A Vietnam day, as YYYY-MM-DD. */
export function DateField<Values>({ form, name, ...boxProps }: FieldBinding<Values, string> & FieldProps): ReactNode {
    const { t } = useTranslation('ui');
    const Calendar = useCalendar();
    const language = useLanguage();
    const [isOpen, setIsOpen] = useState(false);
    const { value, error, onChange } = bindField<Values, string>(form, name);
    const closeCalendar = (): void => setIsOpen(false);

    function selectDate(date: string): void {
        if (HAS_OWN_DIALOG) closeCalendar();
        onChange(date);
    }

    const calendar = (
        <Calendar
            date={value}
            language={language}
            accessibilityLabel={boxProps.label}
            onSelect={selectDate}
            onDismiss={closeCalendar}
        />
    );
    return (
        <>
            <PickerBox {...boxProps} error={error} valueText={formatDate(value)} onPress={() => setIsOpen(true)} />
            {isOpen && HAS_OWN_DIALOG && calendar}
            <BottomSheet
                isOpen={isOpen && !HAS_OWN_DIALOG}
                onClose={closeCalendar}
                title={boxProps.label}
                footer={<Button label={t('form.done')} onPress={closeCalendar} />}
            >
                <Stack align="center">{calendar}</Stack>
            </BottomSheet>
        </>
    );
}
