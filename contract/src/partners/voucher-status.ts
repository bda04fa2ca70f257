import { z } from 'zod';

export const voucherStatusSchema = z.enum(['issued', 'redeemed', 'void']);
export type VoucherStatus = z.output<typeof voucherStatusSchema>;
