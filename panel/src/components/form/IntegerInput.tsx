import { NumberInput, Text, type NumberInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

interface IntegerInputProps extends NumberInputProps {
    /** Shown at the right edge of the field. */
    unit?: string;
}

/** A non-negative whole number with digit grouping. The value of an empty field is the empty string. */
export function IntegerInput({ unit, ...inputProps }: IntegerInputProps): ReactElement {
    return (
        <NumberInput
            allowDecimal={false}
            allowNegative={false}
            inputMode="numeric"
            rightSection={unit && <Text c="dimmed">{unit}</Text>}
            rightSectionWidth={unit && `calc(${unit.length}ch + 1.25rem)`}
            rightSectionPointerEvents="none"
            {...inputProps}
        />
    );
}

export function MoneyInput(props: NumberInputProps): ReactElement {
    return <IntegerInput unit="₫" {...props} />;
}
