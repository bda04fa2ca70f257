import type { ManagedPartner, PartnerDecision, PartnerStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { sendNotification } from '../notifications';
import { assertPartnerVersion, recordPartnerAudit, runWithPartnerLock } from './partner-changes';
import { buildDecisionNotification } from './partner-notifications';
import { getManagedPartner } from './partner-views.repository';
import { generatePartnerCode, updatePartnerRecord } from './partners.repository';

const TRANSITIONS: Record<PartnerDecision['action'], { from: PartnerStatus; to: PartnerStatus }> = {
    certify: { from: 'submitted', to: 'certified' },
    request_info: { from: 'submitted', to: 'needs_info' },
    reject: { from: 'submitted', to: 'rejected' },
    suspend: { from: 'certified', to: 'suspended' },
    restore: { from: 'suspended', to: 'certified' }
};

export function decidePartnerStatus(
    context: Context,
    admin: Actor,
    partnerId: string,
    decision: PartnerDecision
): Promise<ManagedPartner> {
    const { action } = decision;
    const { from, to } = TRANSITIONS[action];
    const reason = 'reason' in decision ? decision.reason : undefined;
    return runWithPartnerLock(context, partnerId, async (context, partner) => {
        if (partner.status !== from)
            throw new AppError('partner_status_conflict', `Partner ${partnerId} is ${partner.status}, not ${from}.`);
        if ('version' in decision) assertPartnerVersion(partner, decision.version);

        const partnerCode = action === 'certify' ? await generatePartnerCode(context.db) : partner.partnerCode;
        await updatePartnerRecord(context.db, partnerId, {
            partnerCode,
            status: to,
            statusReason: reason ?? null,
            statusChangedAt: context.clock.now()
        });
        await recordPartnerAudit(context, partner, {
            actorId: admin.userId,
            action: `partner.${action}`,
            after: { status: to, partnerCode },
            reason
        });
        const userIds = partner.members.map((member) => member.userId);
        await sendNotification(context, {
            recipients: { userIds },
            ...buildDecisionNotification(decision, partnerCode)
        });
        context.events.publish({ type: 'access.changed', userIds });
        return getManagedPartner(context.db, partnerId);
    });
}
