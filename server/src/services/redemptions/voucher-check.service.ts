import { timingSafeEqual } from 'node:crypto';
import { getVietnamDate, getVietnamDateRange, type VoucherCredential } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { assertNoConflictOfInterest, type PartnerActor } from '../access';
import { lockPartner, type LockedPartner } from '../partners';
import { getSettings } from '../settings';
import { buildFailureKeys, recordLookupFailure, requireTypedAttempts } from './entry-lockout.service';
import { countRedemptions, findVoucherForUpdate, type VoucherRecord } from './redemptions.repository';

export interface VoucherAttempt extends VoucherCredential {
    clientAddress: string;
}

export interface RedeemableVoucher {
    voucher: VoucherRecord;
    partner: LockedPartner;
    rewardPoints: number;
}

/** Returned, not thrown, because a rollback would discard the recorded failure. */
export interface UnknownCode {
    remainingCount: number;
}

async function requireScannedVoucher({ db }: Context, code: string, secret: string): Promise<VoucherRecord> {
    const voucher = await findVoucherForUpdate(db, code);
    // One error for both cases, so that a made-up secret does not reveal which codes exist.
    if (!voucher || !timingSafeEqual(Buffer.from(voucher.secret), Buffer.from(secret)))
        throw new AppError('voucher_qr_invalid', 'No voucher has this code and secret.');
    return voucher;
}

async function findTypedVoucher(
    context: Context,
    actor: PartnerActor,
    { code, clientAddress }: VoucherAttempt,
    accountLimit: number
): Promise<VoucherRecord | UnknownCode> {
    const keys = buildFailureKeys(actor, clientAddress);
    const attemptCount = await requireTypedAttempts(context, keys, accountLimit);
    const voucher = await findVoucherForUpdate(context.db, code);
    if (voucher) return voucher;
    await recordLookupFailure(context, keys);
    return { remainingCount: attemptCount - 1 };
}

/** Reversed redemptions count, so that reversing a fraud does not make room for another. */
export async function countTodayRedemptions({ db, clock }: Context, partnerId: string): Promise<number> {
    const { totalCount } = await countRedemptions(db, partnerId, getVietnamDateRange(getVietnamDate(clock.now())));
    return totalCount;
}

/** Applies every redemption rule. Needs a transaction, in which it locks the partner and then the voucher. */
export async function checkVoucher(
    context: Context,
    actor: PartnerActor,
    attempt: VoucherAttempt
): Promise<RedeemableVoucher | UnknownCode> {
    const { installRewardPoints, maxUnknownVoucherCodes, maxDailyRedemptions } = await getSettings(context);
    const partner = await lockPartner(context, actor.partner.id);
    if (!partner.members.some(({ userId }) => userId === actor.userId))
        throw new AppError('forbidden', `The caller left partner ${partner.id} while this request was waiting.`);
    if (partner.status !== 'certified') throw new AppError('partner_suspended', `Partner ${partner.id} is suspended.`);

    const voucher = attempt.secret
        ? await requireScannedVoucher(context, attempt.code, attempt.secret)
        : await findTypedVoucher(context, actor, attempt, maxUnknownVoucherCodes);
    if ('remainingCount' in voucher) return voucher;

    if (voucher.status === 'redeemed') throw new AppError('voucher_already_used', 'The voucher is already used.');
    if (voucher.status === 'void') throw new AppError('voucher_void', 'The voucher is void.');
    assertNoConflictOfInterest(partner.members, voucher);
    if ((await countTodayRedemptions(context, partner.id)) >= maxDailyRedemptions) {
        throw new AppError('daily_redemption_limit', `The partner has made ${maxDailyRedemptions} redemptions today.`, {
            maxCount: maxDailyRedemptions
        });
    }
    return { voucher, partner, rewardPoints: installRewardPoints };
}
