import type { Context } from '../../context';
import { revokeAllInvitations } from '../invitations';
import { canBeOwner, getOwnerIds } from '../teams';
import { deleteMember, findMemberPartnerId, updateMemberRole } from './members.repository';
import { runWithPartnerLock } from './partner-changes';
import { deletePartnerRecord } from './partners.repository';
import { deletePartnerPhotos } from './photos.service';

/**
 * Call it before erasing the user. A partner with no other member is deleted, since its listing is that person's
 * contact; its redemptions stay, unlinked. One that loses its last owner passes to its longest-serving member.
 */
export async function releasePartnerMembership(context: Context, userId: string): Promise<void> {
    const partnerId = await findMemberPartnerId(context.db, userId);
    if (!partnerId) return;
    await runWithPartnerLock(context, partnerId, async (context, partner) => {
        const remainingMembers = partner.members.filter((member) => member.userId !== userId);
        await deleteMember(context.db, userId);
        if (getOwnerIds(remainingMembers).length > 0) return;

        await revokeAllInvitations(context, { teamType: 'partner', teamId: partnerId });
        const successor = remainingMembers.find(canBeOwner) ?? remainingMembers[0];
        if (successor) return updateMemberRole(context.db, successor.userId, 'owner');
        await deletePartnerPhotos(context, partnerId);
        await deletePartnerRecord(context.db, partnerId);
    });
}
