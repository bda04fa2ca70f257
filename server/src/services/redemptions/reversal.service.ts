import type { ManagedRedemption, RedemptionReversal } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { sendNotification } from '../notifications';
import { addToInstallationCount, lockPartner, publishPartnerChange } from '../partners';
import { applyPointsChange, getPointsBalance } from '../points';
import { issueVouchers, setVoucherStatus } from '../vouchers';
import { getManagedRedemption } from './redemption-views.repository';
import { findVoucherForUpdate, lockOrder, updateRedemption, type VoucherRecord } from './redemptions.repository';

/** Deducts as much of the reward as the mechanic's balance covers, and returns that amount. */
async function recoverReward(context: Context, admin: Actor, redemption: ManagedRedemption): Promise<number> {
    const { id, code, mechanicId, rewardPoints } = redemption;
    if (!mechanicId) return 0;
    const recoveredPoints = Math.min(rewardPoints, await getPointsBalance(context.db, mechanicId, { lock: true }));
    if (recoveredPoints > 0) {
        await applyPointsChange(context, {
            userId: mechanicId,
            delta: -recoveredPoints,
            reason: 'install_reversal',
            refId: id,
            note: code,
            actorId: admin.userId
        });
    }
    return recoveredPoints;
}

function notifyMechanic(
    context: Context,
    mechanicId: string,
    { code, buyerId }: VoucherRecord,
    reason: string
): Promise<void> {
    return sendNotification(context, {
        recipients: { userIds: [mechanicId] },
        subjectUserId: buyerId ?? undefined,
        kind: 'account',
        title: { vi: `Lượt lắp đặt ${code} bị thu hồi`, en: `The installation ${code} was reversed` },
        body: { vi: reason, en: reason },
        target: { type: 'points' }
    });
}

async function applyReversal(
    context: Context,
    admin: Actor,
    redemptionId: string,
    { reason, shouldReissue }: RedemptionReversal
): Promise<void> {
    // The lock order is partner, order, voucher, balance, as in redemptions, returns and erasure.
    const { partnerId, orderId } = await getManagedRedemption(context.db, redemptionId);
    const partner = partnerId ? await lockPartner(context, partnerId) : null;
    await lockOrder(context.db, orderId);
    const redemption = await getManagedRedemption(context.db, redemptionId);
    if (redemption.status === 'reversed')
        throw new AppError('redemption_already_reversed', `Redemption ${redemptionId} is already reversed.`);

    const isReissued = shouldReissue && redemption.canReissue;
    const voucher = requireFound(await findVoucherForUpdate(context.db, redemption.code), 'The redeemed voucher');
    await setVoucherStatus(context, voucher, 'void');
    // The buyer gets a new code and secret, because the partner knows the old ones.
    const order = { id: orderId, code: redemption.orderCode, buyerId: voucher.buyerId };
    if (isReissued) await issueVouchers(context, order, [voucher.productId]);

    const recoveredPoints = await recoverReward(context, admin, redemption);
    const unrecoveredPoints = redemption.rewardPoints - recoveredPoints;
    await updateRedemption(context.db, redemptionId, {
        reversedAt: context.clock.now(),
        reversalReason: reason,
        unrecoveredPoints
    });
    // The reason is not logged, because it can name two people; it stays on the redemption, which erasure redacts.
    await recordAudit(context, {
        actorId: admin.userId,
        action: 'redemption.reverse',
        entityId: redemptionId,
        entityLabel: redemption.code,
        after: { recoveredPoints, unrecoveredPoints, isReissued }
    });
    if (redemption.mechanicId) await notifyMechanic(context, redemption.mechanicId, voucher, reason);
    if (partner) {
        await addToInstallationCount(context.db, partner.id, -1);
        publishPartnerChange(context, partner);
    }
}

export async function reverseRedemption(
    context: Context,
    admin: Actor,
    { id, ...reversal }: RedemptionReversal & { id: string },
    idempotencyKey: IdempotencyKey | null
): Promise<ManagedRedemption> {
    await runIdempotently(context, idempotencyKey, (context) => applyReversal(context, admin, id, reversal));
    return getManagedRedemption(context.db, id);
}
