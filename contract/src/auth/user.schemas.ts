import { z } from 'zod';
import { createTextSchema, idSchema, LANGUAGES, tierSchema, timestampSchema, type LocalizedText } from '../core';

export const BUSINESS_TYPES = [
    'self_repairer',
    'mechanic',
    'garage',
    'showroom',
    'retail_shop',
    'wholesale_shop',
    'distributor_level_3',
    'distributor_level_2',
    'distributor_level_1',
    'service_shop'
] as const;
export const businessTypeSchema = z.enum(BUSINESS_TYPES);
export type BusinessType = z.output<typeof businessTypeSchema>;

export const BUSINESS_TYPE_LABELS: Record<BusinessType, LocalizedText> = {
    self_repairer: { vi: 'Tự sửa xe', en: 'Self-repairer' },
    mechanic: { vi: 'Thợ sửa xe', en: 'Mechanic' },
    garage: { vi: 'Gara', en: 'Garage' },
    showroom: { vi: 'Cửa hàng bán xe', en: 'Showroom' },
    retail_shop: { vi: 'Cửa hàng bán lẻ', en: 'Retail shop' },
    wholesale_shop: { vi: 'Cửa hàng bán sỉ', en: 'Wholesale shop' },
    distributor_level_3: { vi: 'Nhà phân phối cấp 3', en: 'Level 3 distributor' },
    distributor_level_2: { vi: 'Nhà phân phối cấp 2', en: 'Level 2 distributor' },
    distributor_level_1: { vi: 'Nhà phân phối cấp 1', en: 'Level 1 distributor' },
    service_shop: { vi: 'Tiệm dịch vụ', en: 'Service shop' }
};

export const userRoleSchema = z.enum(['buyer', 'dealer_staff', 'partner', 'admin']);
export type UserRole = z.output<typeof userRoleSchema>;

export const storeRoleSchema = z.enum(['owner', 'staff']);
export type StoreRole = z.output<typeof storeRoleSchema>;

export const partnerRoleSchema = z.enum(['owner', 'mechanic']);
export type PartnerRole = z.output<typeof partnerRoleSchema>;

export const storeStatusSchema = z.enum(['submitted', 'verified', 'declined', 'suspended']);
export type StoreStatus = z.output<typeof storeStatusSchema>;

export const partnerStatusSchema = z.enum(['submitted', 'needs_info', 'certified', 'rejected', 'suspended']);
export type PartnerStatus = z.output<typeof partnerStatusSchema>;

export const displayNameSchema = createTextSchema(100);

/** The signed-in user, as only that user receives it. */
export const userSchema = z.object({
    id: idSchema,
    phone: z.string().nullable(),
    email: z.string().nullable(),
    isPhoneVerified: z.boolean(),
    isEmailVerified: z.boolean(),
    displayName: z.string(),
    /** Derived from the memberships below; the widest one wins. */
    role: userRoleSchema,
    tier: tierSchema,
    pointsBalance: z.int(),
    spend12m: z.int(),
    businessType: businessTypeSchema.nullable(),
    language: z.enum(LANGUAGES),
    /** Saved invoice details, which prefill checkout. */
    vat: z.object({ taxCode: z.string(), company: z.string(), address: z.string() }).nullable(),
    pushTokens: z.array(z.string()),
    deletionRequestedAt: timestampSchema.nullable(),
    storeId: idSchema.nullable(),
    store: z.object({ name: z.string(), status: storeStatusSchema, role: storeRoleSchema }).nullable(),
    partnerId: idSchema.nullable(),
    partner: z
        .object({
            name: z.string(),
            partnerCode: z.string().nullable(),
            status: partnerStatusSchema,
            role: partnerRoleSchema
        })
        .nullable(),
    createdAt: timestampSchema
});
export type User = z.output<typeof userSchema>;

/** A deletion request can be cancelled for this long; afterwards sign-in fails and the account is erased. */
export const DELETION_GRACE_HOURS = 24;

/** Members of a verified store are staff, and stay so during a suspension in order to finish open orders. */
export const ACTIVE_STORE_STATUSES: readonly StoreStatus[] = ['verified', 'suspended'];

export function isActiveStoreStatus(status: StoreStatus | null | undefined): boolean {
    return ACTIVE_STORE_STATUSES.some((activeStatus) => activeStatus === status);
}

/** Members of a certified partner keep partner mode and their history during a suspension. */
export function isActivePartnerStatus(status: PartnerStatus | null | undefined): boolean {
    return status === 'certified' || status === 'suspended';
}
