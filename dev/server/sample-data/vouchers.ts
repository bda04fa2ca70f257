import { getVietnamDate, getVietnamDateRange, type Redemption } from '@kho-zin/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { requireFound } from '../../../server/src/errors';
import type { Actor } from '../../../server/src/services/access';
import { placeOrders } from '../../../server/src/services/checkout';
import { findProductSummaries } from '../../../server/src/services/listings';
import { getOrder } from '../../../server/src/services/orders';
import { redeemVoucher, reverseRedemption } from '../../../server/src/services/redemptions';
import { buildCart, findAssortment } from './orders/carts';
import { CONFIRM, DELIVER, packLines, RECORD_CASH, SHIP } from './orders/steps';
import type { SampleContext } from './sample-context';

/** Oldest first, because the ledger lists entries in insertion order. None is today, so the daily limit is unused. */
const INSTALLATION_AGES_IN_DAYS = [7, 6, 5, 4, 3, 2, 1];

/** Sets the clock to a time in working hours, `dayCount` days ago. */
function setClockDaysAgo({ clock }: SampleContext, dayCount: number): void {
    clock.reset();
    const { start } = getVietnamDateRange(getVietnamDate(subDays(clock.now(), dayCount)));
    clock.set(addMinutes(start, 8 * 60 + ((dayCount * 500) % 540)));
}

/** Delivers an order of up to `lineCount` serviceable parts, and returns its voucher codes. */
async function deliverServiceableParts(context: SampleContext, buyer: Actor, lineCount: number): Promise<string[]> {
    const { id: storeId, owner: staff } = requireFound(context.stores[0], 'A sample store');
    const assortment = await findAssortment(context, storeId);
    const items = (await findProductSummaries(context.db, assortment, buyer.tier))
        .filter((listing) => listing.isRetailServiceable && listing.stock > 0)
        .slice(0, lineCount)
        .map(({ sku, price }) => ({ sku, qty: 1, unitPrice: price }));
    const cart = { ...(await buildCart(context, buyer, assortment, 0)), items };
    const { orders } = await placeOrders(context, buyer, { ...cart, payMethod: 'cod', pointsUsed: 0 });
    const { id } = requireFound(orders[0], 'The placed order');
    for (const step of [CONFIRM, packLines(), SHIP, DELIVER, RECORD_CASH]) {
        context.clock.advance({ minutes: step.delayHours * 60 });
        await step.run({ context, buyer, staff, order: await getOrder(context, staff, id) });
    }
    const { vouchers } = await getOrder(context, buyer, id);
    return vouchers.flatMap((voucher) => voucher.code ?? []);
}

function redeemDaysAgo(
    context: SampleContext,
    mechanic: Actor,
    code: string | undefined,
    dayCount: number
): Promise<Redemption> {
    setClockDaysAgo(context, dayCount);
    const actor = { ...mechanic, partner: requireFound(mechanic.partner, "The mechanic's partner") };
    return redeemVoucher(context, actor, { code: requireFound(code, 'A sample voucher'), clientAddress: '' }, null);
}

export async function seedVouchers(context: SampleContext): Promise<void> {
    const { actors, otherBuyers } = context;
    setClockDaysAgo(context, 13);
    const [reversedCode, redeemedCode] = await deliverServiceableParts(context, actors.retail, 3);
    const { id } = await redeemDaysAgo(context, actors.partner, reversedCode, 11);
    setClockDaysAgo(context, 10);
    const reversal = { id, reason: 'Thợ xác nhận nhầm phiếu, khách chưa lắp.', shouldReissue: true };
    await reverseRedemption(context, actors.admin, reversal, null);
    await redeemDaysAgo(context, actors.partner, redeemedCode, 9);

    const customer = requireFound(
        otherBuyers.find((buyer) => buyer.tier === 'RETAIL'),
        'A sample retail buyer'
    );
    const codes = await deliverServiceableParts(context, customer, INSTALLATION_AGES_IN_DAYS.length);
    for (const [index, dayCount] of INSTALLATION_AGES_IN_DAYS.slice(-codes.length).entries()) {
        await redeemDaysAgo(context, actors.partner, codes[index], dayCount);
    }
}
