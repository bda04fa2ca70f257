import { DEALER_TIERS, getVietnamDate, TIER_SPEND_MONTHS } from '@kho-zin/contract';
import { subMonths } from 'date-fns/subMonths';
import { iterateBatches } from '../../batches';
import { runInTransaction, type Context } from '../../context';
import { notifyTierChange } from './tier-notifications';
import { findOutdatedBuyerIds, lockBuyers, promoteBuyers, recountSpend } from './tiers.repository';

export function getSpendPeriodStart({ clock }: Context): Date {
    return subMonths(clock.now(), TIER_SPEND_MONTHS);
}

/** Recounts the buyers' spend, tells their open screens, and returns the ids that it locked. Needs a transaction. */
export async function refreshSpend(context: Context, buyerIds: string[]): Promise<string[]> {
    const userIds = await lockBuyers(context.db, buyerIds);
    await recountSpend(context.db, userIds, getSpendPeriodStart(context));
    context.events.publish({ type: 'data.changed', topic: 'account', audience: { userIds: buyerIds } });
    return userIds;
}

async function recalculateBatch(context: Context, buyerIds: string[], today: string): Promise<number> {
    const promotions = await promoteBuyers(context.db, await refreshSpend(context, buyerIds), today);
    for (const tier of DEALER_TIERS) {
        const userIds = promotions.filter((promotion) => promotion.tier === tier).map(({ id }) => id);
        if (userIds.length === 0) continue;
        // The notification must reach the sockets before `access.changed` disconnects them.
        await notifyTierChange(context, { userIds, tier, cause: 'promotion' });
        context.events.publish({ type: 'access.changed', userIds });
    }
    return promotions.length;
}

/** Brings every buyer's spend up to date, raises the tiers that it earns, and returns the number of promotions. */
export async function recalculateTiers(context: Context): Promise<number> {
    const today = getVietnamDate(context.clock.now());
    const outdatedIds = await findOutdatedBuyerIds(context.db, getSpendPeriodStart(context), today);
    let promotionCount = 0;
    for await (const buyerIds of iterateBatches(outdatedIds)) {
        promotionCount += await runInTransaction(context, (context) => recalculateBatch(context, buyerIds, today));
    }
    return promotionCount;
}
