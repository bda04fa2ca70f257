import type { BankAccount, StoreRole, StoreStatus } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { NullableJson, Timestamp } from './column-types';

export interface StoresTables {
    stores: {
        id: string;
        /** Suffix of the store's SKU when another store already uses the part number. */
        shortCode: string;
        name: string;
        foldedName: string;
        status: StoreStatus;
        isFeatured: Generated<boolean>;
        province: string;
        ward: string;
        street: string;
        phone: string;
        taxCode: string;
        description: Generated<string>;
        openingHours: Generated<string>;
        logoId: string | null;
        coverId: string | null;
        sameProvinceFee: Generated<number>;
        otherProvinceFee: Generated<number>;
        freeShippingFrom: number | null;
        /** The account that an admin approved; without one the store takes COD only. */
        bankAccount: NullableJson<BankAccount>;
        ratingSum: Generated<number>;
        ratingCount: Generated<number>;
        version: Generated<number>;
        createdAt: Timestamp;
    };
    storeMembers: { userId: string; storeId: string; role: StoreRole; createdAt: Timestamp };
}
