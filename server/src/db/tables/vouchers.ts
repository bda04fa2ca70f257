import type { VoucherStatus } from '@kho-zin/contract';
import type { Timestamp } from './column-types';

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
}
