import { z } from 'zod';
import { storeRoleSchema, type PartnerRole, type StoreRole } from '../auth';
import { createIssueOptions, idSchema, timestampSchema, type LocalizedText } from '../core';

// A team is the members of a store or of a service partner.

export const MAX_TEAM_SIZE = 50;
export const MAX_OPEN_INVITATIONS = 10;
export const INVITATION_LIFETIME_HOURS = 72;
export const INVITATION_CODE_LENGTH = 8;

export const TEAM_ROLE_LABELS: Record<StoreRole | PartnerRole, LocalizedText> = {
    owner: { vi: 'Chủ cửa hàng', en: 'Owner' },
    staff: { vi: 'Nhân viên', en: 'Staff' },
    mechanic: { vi: 'Thợ', en: 'Mechanic' }
};

export const storeMemberSchema = z.object({
    userId: idSchema,
    displayName: z.string(),
    /** The member's phone number or e-mail address; only owners and admins receive it. */
    contact: z.string().nullable(),
    role: storeRoleSchema,
    joinedAt: timestampSchema
});
export type StoreMember = z.output<typeof storeMemberSchema>;
export type TeamMember = Omit<StoreMember, 'role'> & { role: StoreRole | PartnerRole };

export const invitationSchema = z.object({ id: idSchema, code: z.string(), expiresAt: timestampSchema });
export type Invitation = z.output<typeof invitationSchema>;

export const storeTeamSchema = z.object({
    members: z.array(storeMemberSchema),
    /** The unused codes; empty unless the caller is an owner. */
    invitations: z.array(invitationSchema)
});
export type StoreTeam = z.output<typeof storeTeamSchema>;

export const invitationRedemptionSchema = z.object({
    code: z
        .string()
        .trim()
        .min(1)
        .max(40)
        .transform((text) => text.replace(/[\s.-]/g, '').toUpperCase())
        .refine(
            (code) => code.length === INVITATION_CODE_LENGTH,
            createIssueOptions({
                vi: `Mã mời gồm ${INVITATION_CODE_LENGTH} ký tự`,
                en: `An invitation code has ${INVITATION_CODE_LENGTH} characters`
            })
        )
});

/** Groups a code for reading aloud: "7KQM-2XHD". */
export function formatInvitationCode(code: string): string {
    return code.replace(/^(.{4})/, '$1-');
}
