import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { bindInput, Input } from '../form';
import { ChipRow, FilterChip, Stack } from '../ui';

interface SuggestionFieldProps<Values> {
    form: Form<Values>;
    name: keyof Values & string;
    label: string;
    suggestions: string[];
}

/** A text field with a row of common values that fill it in one tap. */
export function SuggestionField<Values>({ form, name, label, suggestions }: SuggestionFieldProps<Values>): ReactNode {
    const inputProps = bindInput(form, name);
    return (
        <Stack gap="sm">
            <Input label={label} {...inputProps} />
            <ChipRow>
                {suggestions.map((suggestion) => (
                    <FilterChip
                        key={suggestion}
                        role="radio"
                        label={suggestion}
                        isSelected={suggestion === inputProps.value}
                        onPress={() => void form.setFieldValue(name, suggestion)}
                    />
                ))}
            </ChipRow>
        </Stack>
    );
}
