import { z } from 'zod';
import { createIssueOptions, idSchema, timestampSchema, type LocalizedText } from '../core';
import type { Tone } from '../design';
import { foldText } from '../text';

export const bankAccountSchema = z.object({
    /** The bank's six-digit NAPAS identifier. */
    bankBin: z.string(),
    bankName: z.string(),
    accountNumber: z.string(),
    accountHolder: z.string()
});
export type BankAccount = z.output<typeof bankAccountSchema>;

export const bankSchema = z.object({ bin: z.string(), shortName: z.string(), name: z.string() });
export type Bank = z.output<typeof bankSchema>;

// A VietQR transfer string holds an account number of at most 19 characters.
const ACCOUNT_NUMBER = /^[A-Z0-9]{4,19}$/;
const ACCOUNT_HOLDER = /^[A-Z0-9 .,&()/'-]+$/;
const accountFieldSchema = z.string().trim().min(1).max(100);

export const bankAccountInputSchema = z.object({
    bankBin: accountFieldSchema,
    accountNumber: accountFieldSchema
        .transform((text) => text.replace(/[\s.-]/g, '').toUpperCase())
        .refine(
            (accountNumber) => ACCOUNT_NUMBER.test(accountNumber),
            createIssueOptions({ vi: 'Số tài khoản gồm 4–19 chữ số hoặc chữ cái', en: 'Use 4–19 digits or letters' })
        ),
    /** Banks write the holder in capitals without diacritics. */
    accountHolder: accountFieldSchema
        .transform((text) => foldText(text).toUpperCase())
        .refine(
            (accountHolder) => ACCOUNT_HOLDER.test(accountHolder),
            createIssueOptions({ vi: 'Nhập tên đúng như ngân hàng ghi', en: 'Enter the name as the bank writes it' })
        )
});
export type BankAccountInput = z.output<typeof bankAccountInputSchema>;

export const bankChangeStatusSchema = z.enum(['pending', 'approved', 'rejected', 'cancelled']);
export type BankChangeStatus = z.output<typeof bankChangeStatusSchema>;

export const BANK_CHANGE_STATUS_LABELS: Record<BankChangeStatus, LocalizedText> = {
    pending: { vi: 'Chờ duyệt', en: 'Awaiting approval' },
    approved: { vi: 'Đã duyệt', en: 'Approved' },
    rejected: { vi: 'Bị từ chối', en: 'Rejected' },
    cancelled: { vi: 'Đã rút', en: 'Withdrawn' }
};

export const BANK_CHANGE_STATUS_TONES: Record<BankChangeStatus, Tone> = {
    pending: 'amber',
    approved: 'green',
    rejected: 'red',
    cancelled: 'neutral'
};

export const bankChangeSchema = z.object({
    id: idSchema,
    status: bankChangeStatusSchema,
    account: bankAccountSchema,
    rejectionReason: z.string().nullable(),
    createdAt: timestampSchema
});
export type BankChange = z.output<typeof bankChangeSchema>;

export const managedBankChangeSchema = bankChangeSchema.extend({
    previousAccount: bankAccountSchema.nullable(),
    storeId: idSchema,
    storeName: z.string(),
    storePhone: z.string(),
    /** Null after the requester's account is erased. */
    requesterName: z.string().nullable()
});
export type ManagedBankChange = z.output<typeof managedBankChangeSchema>;
