import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { recordAudit, type AuditRecord } from '../audit';
import { getOwnerIds } from '../teams';
import { findMembers, type MemberRecord } from './members.repository';
import { findPartnerForUpdate, type PartnerRecord } from './partners.repository';

export interface LockedPartner extends PartnerRecord {
    members: MemberRecord[];
}

/** Takes the partner's row lock, which serializes its redemptions and every change to its status and team. */
export async function lockPartner({ db }: Context, partnerId: string): Promise<LockedPartner> {
    const partner = requireFound(await findPartnerForUpdate(db, partnerId), `Partner ${partnerId}`);
    return { ...partner, members: await findMembers(db, partnerId) };
}

/** Tells the partner's members and the admins to refetch. */
export function publishPartnerChange({ events }: Context, partner: LockedPartner): void {
    const userIds = partner.members.map((member) => member.userId);
    events.publish({ type: 'data.changed', topic: 'account', audience: { userIds } });
    events.publish({ type: 'data.changed', topic: 'queues', audience: { admins: true } });
}

export function runWithPartnerLock<Result>(
    context: Context,
    partnerId: string,
    work: (context: Context, partner: LockedPartner) => Promise<Result>
): Promise<Result> {
    return runInTransaction(context, async (context) => {
        const partner = await lockPartner(context, partnerId);
        const result = await work(context, partner);
        publishPartnerChange(context, partner);
        return result;
    });
}

export function assertPartnerVersion(partner: PartnerRecord, version: number): void {
    if (partner.version !== version)
        throw new AppError('stale_version', `version is ${version}, but the partner is at ${partner.version}.`);
}

/**
 * A small shop's name, address and phone number are its owner's personal data, so the owner is the default subject.
 * An entry about another member can outlive the owner, and therefore names the partner by its code.
 */
export function recordPartnerAudit(
    context: Context,
    partner: LockedPartner,
    record: Omit<AuditRecord, 'entityId' | 'entityLabel'>
): Promise<void> {
    return recordAudit(context, {
        entityId: partner.id,
        entityLabel: record.subjectUserId ? (partner.partnerCode ?? '') : partner.name,
        subjectUserId: getOwnerIds(partner.members)[0],
        before: partner,
        ...record
    });
}
