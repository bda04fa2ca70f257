import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { currentPasswordSchema, DELETION_GRACE_HOURS } from '../auth';
import { idSchema } from '../core';
import { orderStatusSchema } from '../orders';

export const deletionRequestSchema = z.object({ password: currentPasswordSchema });

/** A role that the user must hand over before the account can be deleted. */
const deletionBlockerSchema = z.enum(['last_admin', 'store_owner', 'partner_owner']);
export type DeletionBlocker = z.output<typeof deletionBlockerSchema>;

export const deletionPreviewSchema = z.object({
    pointsBalance: z.int(),
    unusedVoucherCount: z.int(),
    /** Orders that are not finished, or whose proof or refund is unsettled. */
    openOrderCount: z.int(),
    /** The newest of those orders. */
    openOrders: z.array(
        z.object({ id: idSchema, code: z.string(), storeName: z.string(), status: orderStatusSchema, total: z.int() })
    ),
    blockers: z.array(deletionBlockerSchema)
});
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

/** Returns the instant from which sign-in fails and the account is erased. */
export function getErasureTime(deletionRequestedAt: Date | string): Date {
    return addHours(deletionRequestedAt, DELETION_GRACE_HOURS);
}
