import { createHash } from 'node:crypto';
import { formatDateTime } from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import type { PartnerActor } from '../access';
import {
    deleteFailuresBefore,
    findFailureTimes,
    insertFailure,
    lockAddress,
    type FailureKeys
} from './lookup-failures.repository';

// A business rule with a rolling window, so it does not use services/rate-limits, which RATE_LIMIT_FACTOR scales.

const WINDOW_HOURS = 24;
/** A partner and a network address serve several accounts, so their limit is this multiple of an account's. */
const SHARED_LIMIT_FACTOR = 4;

export function buildFailureKeys(actor: PartnerActor, clientAddress: string): FailureKeys {
    // `ipKeyGenerator` maps the addresses of one IPv6 subnet to one key.
    const addressHash = createHash('sha256').update(ipKeyGenerator(clientAddress)).digest('base64url');
    return { userId: actor.userId, partnerId: actor.partner.id, addressHash };
}

/**
 * Returns how many unknown codes the caller may still type, or throws `voucher_entry_locked` when that is 0.
 * The caller must hold the partner's lock; with the address lock taken here, parallel attempts are counted exactly.
 */
export async function requireTypedAttempts(
    { db, clock }: Context,
    { userId, partnerId, addressHash }: FailureKeys,
    accountLimit: number
): Promise<number> {
    await lockAddress(db, addressHash);
    const now = clock.now();
    const startTime = subHours(now, WINDOW_HOURS);
    const sharedLimit = accountLimit * SHARED_LIMIT_FACTOR;
    const counters = [
        { limit: accountLimit, failureTimes: await findFailureTimes(db, { userId }, startTime) },
        { limit: sharedLimit, failureTimes: await findFailureTimes(db, { partnerId }, startTime) },
        { limit: sharedLimit, failureTimes: await findFailureTimes(db, { addressHash }, startTime) }
    ];
    // A counter falls below its limit when its `limit`-th newest failure leaves the window.
    const blockingTimes = counters.flatMap(({ limit, failureTimes }) => failureTimes[limit - 1] ?? []);
    if (blockingTimes.length > 0) {
        const unlockTime = addHours(max(blockingTimes), WINDOW_HOURS);
        throw new AppError(
            'voucher_entry_locked',
            `Codes without a secret are refused until ${unlockTime.toISOString()}.`,
            {
                unlockTime: formatDateTime(unlockTime),
                retryAfterSeconds: differenceInSeconds(unlockTime, now, { roundingMethod: 'ceil' })
            }
        );
    }
    return Math.min(...counters.map(({ limit, failureTimes }) => limit - failureTimes.length));
}

export function recordLookupFailure({ db, clock }: Context, keys: FailureKeys): Promise<void> {
    return insertFailure(db, { ...keys, id: createId(), createdAt: clock.now() });
}

export function deleteExpiredLookupFailures({ db, clock }: Context): Promise<number> {
    return deleteFailuresBefore(db, subHours(clock.now(), WINDOW_HOURS));
}
