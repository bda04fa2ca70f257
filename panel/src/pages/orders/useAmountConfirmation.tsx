import { createIssueOptions, describeAmountMismatch } from '@kho-zin/contract';
import { Alert, Checkbox } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';

const UNCONFIRMED_AMOUNT_ISSUE = {
    path: ['amount'],
    ...createIssueOptions({ vi: 'Hãy xác nhận số tiền trước', en: 'Confirm the amount first' })
};

interface AmountConfirmation {
    /** Returns `schema` with the rule that its `amount` is expected or confirmed. */
    requireConfirmation: <Body extends { amount: number }>(schema: z.ZodType<Body>) => z.ZodType<Body>;
    renderWarning: (amount: number | string) => ReactElement | null;
}

/** Booking is final, so an amount other than `expectedAmount` needs a confirmation, which holds for that amount only. */
export function useAmountConfirmation(expectedAmount: number): AmountConfirmation {
    const [confirmedAmount, setConfirmedAmount] = useState<number | null>(null);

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
                    onChange={() => setConfirmedAmount(isConfirmed ? null : amount)}
                />
            </Alert>
        );
    }

    return {
        requireConfirmation: (schema) =>
            schema.refine(
                ({ amount }) => amount === expectedAmount || amount === confirmedAmount,
                UNCONFIRMED_AMOUNT_ISSUE
            ),
        renderWarning
    };
}
