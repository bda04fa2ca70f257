import { z } from 'zod';

export const bankAccountSchema = z.object({
    /** The bank's six-digit NAPAS identifier. */
    bankBin: z.string(),
    bankName: z.string(),
    accountNumber: z.string(),
    accountHolder: z.string()
});
export type BankAccount = z.output<typeof bankAccountSchema>;
