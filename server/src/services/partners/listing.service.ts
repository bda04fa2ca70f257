import type { ManagedPartner, PartnerListingUpdate, PartnerMember } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor } from '../access';
import { findMemberPartnerId, findMembers, toPartnerMember } from './members.repository';
import { assertPartnerVersion, recordPartnerAudit, runWithPartnerLock } from './partner-changes';
import { getManagedPartner } from './partner-views.repository';
import { updatePartnerRecord } from './partners.repository';

export async function getOwnPartner({ db }: Context, userId: string): Promise<ManagedPartner | null> {
    const partnerId = await findMemberPartnerId(db, userId);
    return partnerId ? getManagedPartner(db, partnerId) : null;
}

export async function getPartnerWithMembers(
    { db }: Context,
    partnerId: string
): Promise<ManagedPartner & { members: PartnerMember[] }> {
    const [partner, members] = await Promise.all([getManagedPartner(db, partnerId), findMembers(db, partnerId)]);
    return { ...partner, members: members.map(toPartnerMember) };
}

export function updatePartnerListing(
    context: Context,
    actor: Actor,
    partnerId: string,
    { version, ...listing }: PartnerListingUpdate
): Promise<ManagedPartner> {
    return runWithPartnerLock(context, partnerId, async (context, partner) => {
        assertPartnerVersion(partner, version);
        await updatePartnerRecord(context.db, partnerId, { ...listing, version: version + 1 });
        await recordPartnerAudit(context, partner, { actorId: actor.userId, action: 'partner.update', after: listing });
        return getManagedPartner(context.db, partnerId);
    });
}
