import type { BankAccount, BankChangeStatus, StoreRole, StoreStatus } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Json, NullableJson, NullableTimestamp, Timestamp } from './column-types';

export interface StoresTables {
    stores: {
        id: string;
        /** Suffix of the store's SKU when another store already uses the part number. */
        shortCode: string;
        name: string;
        foldedName: string;
        status: StoreStatus;
        statusReason: string | null;
        statusChangedAt: NullableTimestamp;
        isFeatured: Generated<boolean>;
        province: string;
        ward: string;
        street: string;
        phone: string;
        taxCode: string;
        description: Generated<string>;
        openingHours: Generated<string>;
        licenseId: string | null;
        logoId: string | null;
        coverId: string | null;
        sameProvinceFee: Generated<number>;
        otherProvinceFee: Generated<number>;
        freeShippingFrom: number | null;
        /** The account that an admin approved; without one the store takes COD only. */
        bankAccount: NullableJson<BankAccount>;
        ratingSum: Generated<number>;
        ratingCount: Generated<number>;
        /** Counts the edits of the application, the storefront text and the shipping fees. */
        version: Generated<number>;
        createdAt: Timestamp;
    };
    storeMembers: { userId: string; storeId: string; role: StoreRole; createdAt: Timestamp };
    bankChanges: {
        id: string;
        sequenceNumber: Generated<number>;
        storeId: string;
        requesterId: string | null;
        status: BankChangeStatus;
        account: Json<BankAccount>;
        previousAccount: NullableJson<BankAccount>;
        rejectionReason: string | null;
        createdAt: Timestamp;
    };
    invitations: { id: string; teamType: 'store' | 'partner'; teamId: string; code: string; expiresAt: Timestamp };
}
