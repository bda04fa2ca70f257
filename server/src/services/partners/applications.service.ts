import {
    isActivePartnerStatus,
    type ManagedPartner,
    type PartnerApplication,
    type PartnerListing
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { assertCanBeOwner } from '../teams';
import { lockUserRecord } from '../users';
import { findMemberPartnerId, insertMember } from './members.repository';
import { recordPartnerAudit, runWithPartnerLock } from './partner-changes';
import { getManagedPartner } from './partner-views.repository';
import { deletePartnerRecord, insertPartner, updatePartnerRecord } from './partners.repository';
import { deletePartnerPhotos, replacePhotos } from './photos.service';

async function createApplication({ db, clock }: Context, userId: string, listing: PartnerListing): Promise<string> {
    const id = createId();
    const now = clock.now();
    await insertPartner(db, { ...listing, id, status: 'submitted', statusChangedAt: now, createdAt: now });
    await insertMember(db, { partnerId: id, userId, role: 'owner', createdAt: now });
    return id;
}

/** Creates the caller's application, or replaces the existing one and returns it to the review queue. */
export function submitPartnerApplication(
    context: Context,
    { userId }: Actor,
    { photoIds, note, ...listing }: PartnerApplication
): Promise<ManagedPartner> {
    return runInTransaction(context, async (context) => {
        // The user's lock makes two simultaneous submissions one application.
        assertCanBeOwner(requireFound(await lockUserRecord(context.db, userId), `User ${userId}`));
        const partnerId =
            (await findMemberPartnerId(context.db, userId)) ?? (await createApplication(context, userId, listing));

        return runWithPartnerLock(context, partnerId, async (context, partner) => {
            if (isActivePartnerStatus(partner.status))
                throw new AppError('already_partner_member', `The caller is a member of partner ${partnerId}.`);
            const changes = { ...listing, note, status: 'submitted' } as const;
            await replacePhotos(context, { partnerId, uploaderId: userId }, photoIds);
            await updatePartnerRecord(context.db, partnerId, {
                ...changes,
                statusReason: null,
                statusChangedAt: context.clock.now(),
                version: partner.version + 1
            });
            await recordPartnerAudit(context, partner, { actorId: userId, action: 'partner.apply', after: changes });
            return getManagedPartner(context.db, partnerId);
        });
    });
}

export async function withdrawPartnerApplication(context: Context, { userId }: Actor): Promise<void> {
    const partnerId = requireFound(await findMemberPartnerId(context.db, userId), "The caller's partner application");
    await runWithPartnerLock(context, partnerId, async (context, partner) => {
        if (isActivePartnerStatus(partner.status))
            throw new AppError('partner_status_conflict', `Partner ${partnerId} is ${partner.status}.`);
        await deletePartnerPhotos(context, partnerId);
        await deletePartnerRecord(context.db, partnerId);
        await recordPartnerAudit(context, partner, { actorId: userId, action: 'partner.withdraw' });
    });
}
