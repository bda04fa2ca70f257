import type { ReactNode } from 'react';
import { bindField, type FieldBinding } from '../../hooks/useForm';
import { SwitchRow, type SwitchRowProps } from '../ui';

type SwitchFieldProps<Values> = FieldBinding<Values, boolean> & Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values>({ form, name, ...rowProps }: SwitchFieldProps<Values>): ReactNode {
    const { value, onChange } = bindField<Values, boolean>(form, name);
    return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
