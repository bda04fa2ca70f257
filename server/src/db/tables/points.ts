import type { PointsReason } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './column-types';

export interface PointsTables {
    /** A user has no row until the first credit. */
    pointsAccounts: { userId: string; balance: number };
    pointsTransactions: {
        id: string;
        sequenceNumber: Generated<number>;
        userId: string;
        delta: number;
        reason: PointsReason;
        refId: string;
        orderId: string | null;
        note: string;
        actorId: string | null;
        balanceAfter: number;
        createdAt: Timestamp;
    };
}
