import {
    getVietnamMonth,
    getVietnamMonthRange,
    type PartnerActivity,
    type Redemption,
    type VoucherPreview
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import type { PartnerActor } from '../access';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { sendNotification } from '../notifications';
import { addToInstallationCount, publishPartnerChange } from '../partners';
import { applyPointsChange } from '../points';
import { getSettings } from '../settings';
import { getOwnerIds } from '../teams';
import { setVoucherStatus } from '../vouchers';
import { getRedemption } from './redemption-views.repository';
import { countRedemptions, insertRedemption } from './redemptions.repository';
import {
    checkVoucher,
    countTodayRedemptions,
    type RedeemableVoucher,
    type UnknownCode,
    type VoucherAttempt
} from './voucher-check.service';

function createUnknownCodeError({ remainingCount }: UnknownCode): AppError {
    return new AppError('voucher_unknown', `No voucher has this code; ${remainingCount} attempts remain.`, {
        remainingCount
    });
}

/** Keeps the last three digits, which the mechanic can ask the customer for. */
function maskPhoneNumber(phone: string): string {
    return `${phone.slice(0, 2)}•• ••• ${phone.slice(-3)}`;
}

export async function lookUpVoucher(
    context: Context,
    actor: PartnerActor,
    attempt: VoucherAttempt
): Promise<VoucherPreview> {
    const result = await runInTransaction(context, (context) => checkVoucher(context, actor, attempt));
    if ('remainingCount' in result) throw createUnknownCodeError(result);
    const { code, part, buyerPhone, storeName, issuedAt } = result.voucher;
    const maskedBuyerPhone = buyerPhone && maskPhoneNumber(buyerPhone);
    return { code, part, maskedBuyerPhone, storeName, issuedAt, rewardPoints: result.rewardPoints };
}

async function notifyBuyer(context: Context, { voucher, partner }: RedeemableVoucher): Promise<void> {
    if (!voucher.buyerId) return;
    const partnerLabel = `${partner.name} (${partner.partnerCode})`;
    await sendNotification(context, {
        recipients: { userIds: [voucher.buyerId] },
        subjectUserId: getOwnerIds(partner.members)[0],
        kind: 'voucher',
        title: { vi: `Phiếu ${voucher.code} đã được dùng`, en: `Voucher ${voucher.code} was redeemed` },
        body: {
            vi: `${partnerLabel} xác nhận đã lắp ${voucher.part.name}. Nếu không đúng, hãy báo cho Kho Zin.`,
            en: `${partnerLabel} confirmed installing ${voucher.part.name}. If that is wrong, tell Kho Zin.`
        },
        target: { type: 'voucher', code: voucher.code }
    });
}

async function createRedemption(
    context: Context,
    mechanicId: string,
    redeemable: RedeemableVoucher
): Promise<{ id: string }> {
    const { voucher, partner, rewardPoints } = redeemable;
    const id = createId();
    await insertRedemption(context.db, {
        id,
        voucherId: voucher.id,
        partnerId: partner.id,
        mechanicId,
        rewardPoints,
        redeemedAt: context.clock.now()
    });
    await setVoucherStatus(context, voucher, 'redeemed');
    await addToInstallationCount(context.db, partner.id, 1);
    await applyPointsChange(context, {
        userId: mechanicId,
        delta: rewardPoints,
        reason: 'install_reward',
        refId: id,
        note: voucher.code
    });
    await notifyBuyer(context, redeemable);
    publishPartnerChange(context, partner);
    return { id };
}

export async function redeemVoucher(
    context: Context,
    actor: PartnerActor,
    attempt: VoucherAttempt,
    idempotencyKey: IdempotencyKey | null
): Promise<Redemption> {
    const result = await runIdempotently(context, idempotencyKey, async (context) => {
        const checkResult = await checkVoucher(context, actor, attempt);
        return 'remainingCount' in checkResult ? checkResult : createRedemption(context, actor.userId, checkResult);
    });
    if ('remainingCount' in result) throw createUnknownCodeError(result);
    return getRedemption(context.db, result.id);
}

export async function getPartnerActivity(context: Context, partnerId: string): Promise<PartnerActivity> {
    const [month, todayRedemptionCount, { maxDailyRedemptions }] = await Promise.all([
        countRedemptions(context.db, partnerId, getVietnamMonthRange(getVietnamMonth(context.clock.now()))),
        countTodayRedemptions(context, partnerId),
        getSettings(context)
    ]);
    return {
        monthInstallationCount: month.totalCount - month.reversedCount,
        todayRedemptionCount,
        maxDailyRedemptions
    };
}
