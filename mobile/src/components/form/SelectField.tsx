import { spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { bindField, type FieldBinding } from '../../hooks/useForm';
import { Icon, OptionSheet, Text, Touchable, type Option } from '../ui';
import { FieldContent, FieldFrame, type FieldProps } from './FieldFrame';

interface PickerBoxProps extends FieldProps {
    /** The chosen value as text; empty or undefined before a choice. */
    valueText: string | undefined;
    placeholder?: string;
    onPress: () => void;
}

/** A field-shaped button that opens a picker. */
export function PickerBox({ label, valueText, placeholder, onPress, ...frameProps }: PickerBoxProps): ReactNode {
    const { t } = useTranslation('ui');

    function handlePress(): void {
        Keyboard.dismiss();
        onPress();
    }

    return (
        <FieldFrame {...frameProps}>
            <Touchable
                aria-label={valueText ? `${label}: ${valueText}` : label}
                disabled={frameProps.isDisabled}
                onPress={handlePress}
                style={styles.target}
            >
                <FieldContent label={label} error={frameProps.error}>
                    <Text
                        weight={valueText ? 'semibold' : 'regular'}
                        color={valueText ? 'primary' : 'muted'}
                        style={styles.value}
                    >
                        {valueText || (placeholder ?? t('form.choose'))}
                    </Text>
                </FieldContent>
                <Icon name="chevron-down" size={18} color="muted" />
            </Touchable>
        </FieldFrame>
    );
}

interface SelectInputProps<Value> extends FieldProps {
    options: readonly Option<Value>[];
    value: Value | null;
    onChange: (value: Value) => void;
    placeholder?: string;
}

/** A single choice from `options` that is not bound to a form. */
export function SelectInput<Value>({ options, value, onChange, ...boxProps }: SelectInputProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerBox
                {...boxProps}
                valueText={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={boxProps.label}
                options={options}
                value={value}
                onSelect={onChange}
            />
        </>
    );
}

type SelectValue = string | number | null;
type SelectFieldProps<Values> = FieldBinding<Values, SelectValue> &
    Omit<SelectInputProps<SelectValue>, 'value' | 'onChange' | 'error'>;

export function SelectField<Values>({ form, name, ...inputProps }: SelectFieldProps<Values>): ReactNode {
    const { value, error, onChange } = bindField<Values, SelectValue>(form, name);
    return <SelectInput value={value} error={error} onChange={onChange} {...inputProps} />;
}

const styles = StyleSheet.create({
    target: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
    value: { fontSize: 15, lineHeight: 24 }
});
