import { formatNumber } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { bindField, type FieldBinding } from '../../hooks/useForm';
import { Input, type InputProps } from './TextField';

/** Every number of this length is a safe integer. */
const MAX_DIGIT_COUNT = 15;

interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
    /** Null while the box is empty. */
    value: number | null;
    onChange: (value: number | null) => void;
}

/** A box for a non-negative integer that is not bound to a form. */
export function NumberInput({ value, onChange, ...inputProps }: NumberInputProps): ReactNode {
    function handleChangeText(text: string): void {
        const digits = text.replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT);
        onChange(digits === '' ? null : Number(digits));
    }

    return (
        <Input
            inputMode="numeric"
            value={value === null ? '' : formatNumber(value)}
            onChangeText={handleChangeText}
            {...inputProps}
        />
    );
}

type NumberFieldProps<Values> = FieldBinding<Values, number | null> &
    Omit<NumberInputProps, 'value' | 'onChange' | 'onBlur' | 'error'>;

export function NumberField<Values>({ form, name, ...inputProps }: NumberFieldProps<Values>): ReactNode {
    const { value = null, ...field } = bindField<Values, number | null | undefined>(form, name);
    return <NumberInput value={value} {...field} {...inputProps} />;
}

export function MoneyField<Values>(props: NumberFieldProps<Values>): ReactNode {
    return <NumberField suffix="₫" {...props} />;
}
