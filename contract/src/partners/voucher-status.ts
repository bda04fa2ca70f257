import { z } from 'zod';
import type { LocalizedText } from '../core';
import type { Tone } from '../design';

export const voucherStatusSchema = z.enum(['issued', 'redeemed', 'void']);
export type VoucherStatus = z.output<typeof voucherStatusSchema>;

export const VOUCHER_STATUS_LABELS: Record<VoucherStatus, LocalizedText> = {
    issued: { vi: 'Chưa dùng', en: 'Unused' },
    redeemed: { vi: 'Đã dùng', en: 'Redeemed' },
    void: { vi: 'Đã hủy', en: 'Void' }
};

export const VOUCHER_STATUS_TONES: Record<VoucherStatus, Tone> = { issued: 'green', redeemed: 'cyan', void: 'red' };
