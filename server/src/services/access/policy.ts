import type { AccessLevel } from '@kho-zin/contract';
import { AppError } from '../../errors';
import type { Actor } from './actor';

// Who may do what. HTTP routes, file downloads and socket events all decide through this file.

const ACCESS_CHECKS: Record<Exclude<AccessLevel, 'public'>, (actor: Actor) => boolean> = {
    user: () => true,
    staff: (actor) => actor.store !== null,
    storeOwner: (actor) => actor.store?.role === 'owner',
    partner: (actor) => actor.partner !== null,
    partnerOwner: (actor) => actor.partner?.role === 'owner',
    admin: (actor) => actor.isAdmin
};

export function assertAccessLevel(actor: Actor | null, level: AccessLevel): void {
    if (level === 'public') return;
    if (!actor) throw new AppError('unauthenticated', 'An access token is required.');
    if (!ACCESS_CHECKS[level](actor)) throw new AppError('forbidden', `The caller lacks the "${level}" access level.`);
}

/** How a caller relates to a record between a buyer and a store, such as an order or a conversation. */
export type Party = 'buyer' | 'staff' | 'admin';

export interface OwnedRecord {
    buyerId?: string | null;
    storeId: string;
}

/** Returns every relation that `actor` has to `record`; an admin can also be its buyer. */
export function getParties(actor: Actor, record: OwnedRecord): Party[] {
    const parties: Party[] = [];
    if (actor.userId === record.buyerId) parties.push('buyer');
    if (actor.store?.id === record.storeId) parties.push('staff');
    if (actor.isAdmin) parties.push('admin');
    return parties;
}

/** Returns the first of `allowedParties` that `actor` is for `record`, or throws `forbidden`. */
export function requireParty<Allowed extends Party>(
    actor: Actor,
    record: OwnedRecord,
    allowedParties: Allowed[]
): Allowed {
    const parties = getParties(actor, record);
    const party = allowedParties.find((allowedParty) => parties.includes(allowedParty));
    if (!party) throw new AppError('forbidden', `The caller must be this record's ${allowedParties.join(' or ')}.`);
    return party;
}

/** Covers the order and everything under it: proofs, batches, handover records and invoices. */
export function assertCanReadOrder(actor: Actor, order: OwnedRecord): void {
    requireParty(actor, order, ['buyer', 'staff', 'admin']);
}

export function assertCanManageStore(actor: Actor, storeId: string): void {
    requireParty(actor, { storeId }, ['staff', 'admin']);
}

/** Admins are not a party to conversations; they see only what a participant reports. */
export function requireConversationParty(actor: Actor, conversation: OwnedRecord): 'buyer' | 'staff' {
    return requireParty(actor, conversation, ['buyer', 'staff']);
}

/** `ownerIds` are the current owners. Unlike the roles in `actor`, they include an applicant and can be read under a lock. */
export function assertTeamOwnerOrAdmin(actor: Actor, ownerIds: string[]): void {
    if (!actor.isAdmin && !ownerIds.includes(actor.userId))
        throw new AppError('forbidden', "The caller must be this team's owner or an admin.");
}

/** Covers the members' contact details and the unused invitation codes. */
export function canManageStoreTeam(actor: Actor): boolean {
    return ACCESS_CHECKS.storeOwner(actor);
}

export function canManagePartnerTeam(actor: Actor): boolean {
    return ACCESS_CHECKS.partnerOwner(actor);
}

export function assertCanReadPartnerPhoto(actor: Actor, uploaderId: string): void {
    if (!actor.isAdmin && actor.userId !== uploaderId)
        throw new AppError('forbidden', "The caller must be this photo's uploader or an admin.");
}

/** `members` is the redeeming partner's whole team, so that colleagues cannot redeem for each other. */
export function assertNoConflictOfInterest(
    members: { userId: string; storeId: string | null }[],
    voucher: OwnedRecord
): void {
    if (members.some(({ userId }) => userId === voucher.buyerId))
        throw new AppError('voucher_own', "The voucher's buyer is a member of the caller's partner.");
    if (members.some(({ storeId }) => storeId === voucher.storeId))
        throw new AppError('voucher_own_store', "A member of the caller's partner belongs to the selling store.");
}
