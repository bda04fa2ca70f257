import type { BusinessType, Language, Tier, VatDetails } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { NullableJson, NullableTimestamp, Timestamp } from './column-types';

export interface AccountsTables {
    users: {
        id: string;
        phone: string | null;
        email: string | null;
        isPhoneVerified: Generated<boolean>;
        isEmailVerified: Generated<boolean>;
        passwordHash: string;
        displayName: string;
        foldedName: string;
        isAdmin: Generated<boolean>;
        tier: Generated<Tier>;
        tierHoldUntil: string | null;
        spend12m: Generated<number>;
        businessType: BusinessType | null;
        language: Generated<Language>;
        vat: NullableJson<VatDetails>;
        suspendedAt: NullableTimestamp;
        deletionRequestedAt: NullableTimestamp;
        createdAt: Timestamp;
    };
    sessions: {
        id: string;
        userId: string;
        deviceName: string | null;
        pushToken: string | null;
        /** Number of the newest refresh token. */
        generation: Generated<number>;
        /** Number of the refresh token that was exchanged for the newest one. */
        previousGeneration: number | null;
        refreshedAt: Timestamp;
        createdAt: Timestamp;
    };
    verificationCodes: {
        userId: string;
        purpose: 'password_reset' | 'login_verification';
        login: string;
        codeHash: string;
        attemptCount: Generated<number>;
        expiresAt: Timestamp;
    };
}
