import { describeAmountMismatch } from '@kho-zin/contract';
import { Alert, Checkbox } from '@mantine/core';
import { useState, type ReactElement } from 'react';

interface AmountConfirmation {
    /** Returns whether `amount` may be booked, and otherwise marks the missing confirmation. */
    validateAmount: (amount: number) => boolean;
    renderWarning: (amount: number | string) => ReactElement | null;
}

/** Booking is final, so an amount other than `expectedAmount` needs a tick, which lapses when the amount changes. */
export function useAmountConfirmation(expectedAmount: number): AmountConfirmation {
    const [confirmedAmount, setConfirmedAmount] = useState<number | null>(null);
    const [refusedAmount, setRefusedAmount] = useState<number | null>(null);

    function validateAmount(amount: number): boolean {
        const isValid = amount === expectedAmount || amount === confirmedAmount;
        if (!isValid) setRefusedAmount(amount);
        return isValid;
    }

    function renderWarning(amount: number | string): ReactElement | null {
        if (typeof amount !== 'number' || amount === expectedAmount) return null;
        const isConfirmed = amount === confirmedAmount;
        return (
            <Alert color="amber">
                {describeAmountMismatch(amount, expectedAmount, 'vi')}
                <Checkbox
                    mt="xs"
                    label="Tôi đã kiểm tra, số tiền này đúng"
                    checked={isConfirmed}
                    error={!isConfirmed && amount === refusedAmount && 'Hãy xác nhận số tiền trước'}
                    onChange={() => setConfirmedAmount(isConfirmed ? null : amount)}
                />
            </Alert>
        );
    }

    return { validateAmount, renderWarning };
}
