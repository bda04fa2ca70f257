import { z } from 'zod';
import { partnerRoleSchema, partnerStatusSchema, type PartnerStatus } from '../auth';
import {
    createIssueOptions,
    createTextSchema,
    idSchema,
    pageQuerySchema,
    reasonSchema,
    searchTextSchema,
    sortDirectionSchema,
    timestampSchema,
    type LocalizedText
} from '../core';
import type { Tone } from '../design';
import { phoneNumberSchema } from '../identifiers';
import { locationSchema, provinceCodeSchema, wardCodeSchema } from '../places';
import { invitationSchema, storeMemberSchema } from '../stores/team.schemas';

export const MAX_PARTNER_PHOTOS = 5;

export const PARTNER_STATUS_LABELS: Record<PartnerStatus, LocalizedText> = {
    submitted: { vi: 'Chờ duyệt', en: 'Under review' },
    needs_info: { vi: 'Cần bổ sung', en: 'Needs information' },
    certified: { vi: 'Đã chứng nhận', en: 'Certified' },
    rejected: { vi: 'Bị từ chối', en: 'Rejected' },
    suspended: { vi: 'Tạm ngưng', en: 'Suspended' }
};

export const PARTNER_STATUS_TONES: Record<PartnerStatus, Tone> = {
    submitted: 'amber',
    needs_info: 'violet',
    certified: 'green',
    rejected: 'red',
    suspended: 'neutral'
};

const versionSchema = z.int32().min(1);

const partnerListingSchema = locationSchema.safeExtend({
    name: createTextSchema(100, 2),
    phone: phoneNumberSchema,
    openingHours: createTextSchema(120)
});
export type PartnerListing = z.output<typeof partnerListingSchema>;

export const partnerListingUpdateSchema = partnerListingSchema.safeExtend({ version: versionSchema });
export type PartnerListingUpdate = z.output<typeof partnerListingUpdateSchema>;

export const partnerApplicationSchema = partnerListingSchema.safeExtend({
    /** For the reviewer: experience, equipment, or the answer to a request for information. */
    note: createTextSchema(1000, 0).default(''),
    photoIds: z
        .array(idSchema)
        .max(MAX_PARTNER_PHOTOS)
        .refine(
            (photoIds) => photoIds.length > 0,
            createIssueOptions({ vi: 'Thêm ít nhất một ảnh của tiệm', en: 'Add at least one photo of the shop' })
        )
});
export type PartnerApplication = z.output<typeof partnerApplicationSchema>;

/** A directory entry. */
export const partnerSchema = z.object({
    id: idSchema,
    /** Assigned at certification. */
    partnerCode: z.string().nullable(),
    /** The longest-serving owner. */
    userId: idSchema.nullable(),
    name: z.string(),
    province: z.string(),
    ward: z.string(),
    street: z.string(),
    phone: z.string(),
    certified: z.boolean(),
    openingHours: z.string(),
    installationCount: z.int()
});
export type Partner = z.output<typeof partnerSchema>;

/** A partner or an application, as its members and admins see it. */
export const managedPartnerSchema = partnerSchema.extend({
    status: partnerStatusSchema,
    /** What an admin asked for, or why the partner was rejected or suspended. */
    statusReason: z.string().nullable(),
    statusChangedAt: timestampSchema,
    ownerName: z.string().nullable(),
    note: z.string(),
    photoIds: z.array(idSchema),
    version: z.int(),
    createdAt: timestampSchema
});
export type ManagedPartner = z.output<typeof managedPartnerSchema>;

export const partnerListQuerySchema = pageQuerySchema.extend({
    q: searchTextSchema.optional(),
    province: provinceCodeSchema.optional(),
    ward: wardCodeSchema.optional()
});
export type PartnerListQuery = z.output<typeof partnerListQuerySchema>;

export const managedPartnerListQuerySchema = partnerListQuerySchema.extend({
    status: partnerStatusSchema.optional(),
    sort: z.enum(['statusChangedAt', 'name']).default('statusChangedAt'),
    direction: sortDirectionSchema.default('desc')
});
export type ManagedPartnerListQuery = z.output<typeof managedPartnerListQuerySchema>;

/** `version` is the version of the application that the admin reviewed. */
export const partnerDecisionSchema = z.discriminatedUnion('action', [
    z.object({ action: z.literal('certify'), version: versionSchema }),
    z.object({ action: z.enum(['request_info', 'reject']), version: versionSchema, reason: reasonSchema }),
    z.object({ action: z.literal('suspend'), reason: reasonSchema }),
    z.object({ action: z.literal('restore') })
]);
export type PartnerDecision = z.output<typeof partnerDecisionSchema>;

export const partnerMemberSchema = storeMemberSchema.extend({ role: partnerRoleSchema });
export type PartnerMember = z.output<typeof partnerMemberSchema>;

export const partnerTeamSchema = z.object({
    members: z.array(partnerMemberSchema),
    /** The unused codes; empty unless the caller is an owner. */
    invitations: z.array(invitationSchema)
});
export type PartnerTeam = z.output<typeof partnerTeamSchema>;
