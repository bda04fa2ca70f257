import { z } from 'zod';
import { storeStatusSchema, type StoreStatus } from '../auth';
import {
    booleanParamSchema,
    createTextSchema,
    pageQuerySchema,
    moneySchema,
    searchTextSchema,
    sortDirectionSchema,
    timestampSchema,
    type LocalizedText
} from '../core';
import type { Tone } from '../design';
import { loginSchema, phoneNumberSchema, taxCodeSchema } from '../identifiers';
import { locationSchema, provinceCodeSchema } from '../places';
import { bankAccountSchema, bankChangeSchema } from './bank-account';
import { storeSummarySchema } from './store-summary';

const MAX_SHIPPING_FEE = 5_000_000;

export const STORE_STATUS_LABELS: Record<StoreStatus, LocalizedText> = {
    submitted: { vi: 'Chờ xác minh', en: 'Under review' },
    verified: { vi: 'Đã xác minh', en: 'Verified' },
    declined: { vi: 'Bị từ chối', en: 'Declined' },
    suspended: { vi: 'Tạm ngưng', en: 'Suspended' }
};

export const STORE_STATUS_TONES: Record<StoreStatus, Tone> = {
    submitted: 'amber',
    verified: 'green',
    declined: 'red',
    suspended: 'neutral'
};

/** The details that an admin verifies against the business license. Afterwards only an admin changes them. */
export const storeIdentitySchema = locationSchema.safeExtend({
    name: createTextSchema(100, 2),
    phone: phoneNumberSchema,
    taxCode: taxCodeSchema
});
export type StoreIdentity = z.output<typeof storeIdentitySchema>;

export const newStoreSchema = storeIdentitySchema.safeExtend({ ownerLogin: loginSchema });
export type NewStore = z.output<typeof newStoreSchema>;

export const storeVersionSchema = z.object({ version: z.int32().min(1) });

export const storeIdentityUpdateSchema = storeIdentitySchema.safeExtend(storeVersionSchema.shape);

export const storefrontUpdateSchema = storeVersionSchema.extend({
    phone: phoneNumberSchema,
    description: createTextSchema(1000, 0),
    openingHours: createTextSchema(120, 0)
});

export const shippingFeesUpdateSchema = storeVersionSchema.extend({
    sameProvinceFee: moneySchema.max(MAX_SHIPPING_FEE),
    otherProvinceFee: moneySchema.max(MAX_SHIPPING_FEE),
    /** The subtotal from which shipping is free; null for never. */
    freeShippingFrom: moneySchema.min(1).nullable()
});

export type StoreUpdate = z.output<
    typeof storeIdentityUpdateSchema | typeof storefrontUpdateSchema | typeof shippingFeesUpdateSchema
>;

export const storeImageKindSchema = z.enum(['logo', 'cover']);
export type StoreImageKind = z.output<typeof storeImageKindSchema>;

/** A store's public page. */
export const storefrontSchema = storeSummarySchema.extend({
    street: z.string(),
    description: z.string(),
    openingHours: z.string(),
    coverUrl: z.string().nullable(),
    sameProvinceFee: z.int(),
    otherProvinceFee: z.int(),
    freeShippingFrom: z.int().nullable(),
    acceptsVietQr: z.boolean(),
    createdAt: timestampSchema
});
export type Storefront = z.output<typeof storefrontSchema>;

/** A store as its members and admins see it. */
export const managedStoreSchema = storefrontSchema.extend({
    shortCode: z.string(),
    taxCode: z.string(),
    status: storeStatusSchema,
    /** Why the store was declined or suspended. */
    statusReason: z.string().nullable(),
    statusChangedAt: timestampSchema.nullable(),
    isFeatured: z.boolean(),
    ownerName: z.string().nullable(),
    /** Null for a store that an admin created. */
    licenseUrl: z.string().nullable(),
    bankAccount: bankAccountSchema.nullable(),
    latestBankChange: bankChangeSchema.nullable(),
    version: z.int()
});
export type ManagedStore = z.output<typeof managedStoreSchema>;

export const storeListQuerySchema = pageQuerySchema.extend({
    q: searchTextSchema.optional(),
    province: provinceCodeSchema.optional()
});
export type StoreListQuery = z.output<typeof storeListQuerySchema>;

export const managedStoreListQuerySchema = storeListQuerySchema.extend({
    status: storeStatusSchema.optional(),
    isFeatured: booleanParamSchema.optional(),
    sort: z.enum(['createdAt', 'name']).default('createdAt'),
    direction: sortDirectionSchema.default('desc')
});
export type ManagedStoreListQuery = z.output<typeof managedStoreListQuerySchema>;

export const storeQueueCountsSchema = z.object({ submittedCount: z.int(), pendingBankChangeCount: z.int() });
export type StoreQueueCounts = z.output<typeof storeQueueCountsSchema>;
