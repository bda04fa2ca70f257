import type { VoucherStatus } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { NullableTimestamp, Timestamp } from './column-types';

export interface VouchersTables {
    vouchers: {
        id: string;
        code: string;
        /** Carried only by the QR code, so that a scan proves possession where a typed code could be a guess. */
        secret: string;
        orderId: string;
        productId: number;
        buyerId: string | null;
        status: VoucherStatus;
        createdAt: Timestamp;
    };
    /** The reward's ledger entry, and that of its reversal, have the redemption's id as their `refId`. */
    redemptions: {
        id: string;
        voucherId: string;
        partnerId: string | null;
        mechanicId: string | null;
        rewardPoints: number;
        redeemedAt: Timestamp;
        reversedAt: NullableTimestamp;
        reversalReason: string | null;
        unrecoveredPoints: Generated<number>;
    };
    /** One row for each typed code that matched no voucher. */
    voucherLookupFailures: { id: string; userId: string; partnerId: string; addressHash: string; createdAt: Timestamp };
}
