import { formatSignedNumber, type PointsAdjustment, type PointsTransaction } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { sendNotification } from '../notifications';
import { findUserRecord } from '../users';
import { applyPointsChange } from './ledger.service';
import { findLedgerEntry } from './points.repository';

export async function adjustPoints(
    context: Context,
    actor: Actor,
    { userId, delta, note }: PointsAdjustment & { userId: string },
    idempotencyKey: IdempotencyKey | null
): Promise<PointsTransaction> {
    const entryId = await runIdempotently(context, idempotencyKey, async (context) => {
        const user = requireFound(await findUserRecord(context.db, userId), `User ${userId}`);
        const entry = await applyPointsChange(context, {
            userId,
            delta,
            note,
            reason: 'admin_adjust',
            refId: createId(),
            actorId: actor.userId
        });
        await recordAudit(context, {
            actorId: actor.userId,
            action: 'user.adjust_points',
            entityId: userId,
            entityLabel: user.displayName,
            subjectUserId: userId,
            before: { pointsBalance: entry.balanceAfter - delta },
            after: { pointsBalance: entry.balanceAfter },
            reason: note
        });
        await sendNotification(context, {
            recipients: { userIds: [userId] },
            kind: 'account',
            title: { vi: `Điểm thưởng: ${formatSignedNumber(delta)}`, en: `Points: ${formatSignedNumber(delta)}` },
            body: { vi: note, en: note },
            target: { type: 'points' }
        });
        return entry.id;
    });
    return requireFound(await findLedgerEntry(context.db, entryId), `Points transaction ${entryId}`);
}
