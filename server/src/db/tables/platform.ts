import type { Generated } from 'kysely';
import type { Json, NullableJson, NullableTimestamp, Timestamp } from './column-types';

export interface PlatformTables {
    settings: { name: string; value: Json<unknown> };
    files: {
        id: string;
        /** The user whose erasure removes the file; null for a file that belongs to a store or the platform. */
        ownerId: string | null;
        isPublic: boolean;
        contentType: string;
        name: string | null;
        byteSize: number;
        width: number | null;
        height: number | null;
        createdAt: Timestamp;
    };
    fileRemovals: { fileId: string };
    auditEntries: {
        id: Generated<number>;
        actorId: string | null;
        action: string;
        entityId: string;
        entityLabel: string;
        foldedLabel: string;
        subjectUserId: string | null;
        changes: Json<{ field: string; from: unknown; to: unknown }[]>;
        reason: string | null;
        createdAt: Timestamp;
    };
    idempotencyKeys: {
        userId: string;
        key: string;
        fingerprint: string;
        result: NullableJson<unknown>;
        createdAt: Timestamp;
    };
    jobRuns: {
        name: string;
        lastStartedAt: Timestamp;
        lastDurationMs: number;
        lastSucceededAt: NullableTimestamp;
        lastProcessedCount: number | null;
        lastFailedAt: NullableTimestamp;
        lastError: string | null;
        /** Failures since the last success. */
        failureCount: Generated<number>;
    };
    /** Written by triggers. A total is the sum of its column. */
    platformTotals: {
        userCount: number;
        points: number;
        voucherCount: number;
        issuedVoucherCount: number;
        redeemedVoucherCount: number;
    };
    rateLimits: { key: string; points: number; expire: number | null };
}
