import { sumAmounts } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { requireFound } from '../../../server/src/errors';
import type { Actor } from '../../../server/src/services/access';
import { placeOrders } from '../../../server/src/services/checkout';
import { selectProductSummaries } from '../../../server/src/services/listings';
import { getOrder } from '../../../server/src/services/orders';
import { moveStock } from '../../../server/src/services/stock';
import { buildCart, findAssortment } from './orders/carts';
import { COMPLETE_PREPAID } from './orders/plans';
import type { SampleContext, SampleStore } from './sample-context';

/** `buyer` is an account, or an index into `otherBuyers`. */
type BulkOrderPlan = [ageDays: number, buyer: 'c04' | 'c01' | number, storeIndex: number, goodsValue: number];

/** The purchases that earned each buyer's tier: oldest first, and older than every other sample order. */
const BULK_ORDER_PLANS: BulkOrderPlan[] = [
    [290, 'c01', 0, 460_000_000],
    [262, 3, 2, 610_000_000],
    [240, 'c04', 0, 48_000_000],
    [221, 'c01', 1, 350_000_000],
    [204, 0, 0, 255_000_000],
    [183, 1, 1, 58_000_000],
    [165, 'c01', 0, 410_000_000],
    [148, 'c04', 0, 71_000_000]
];

/** Orders the store's best sellers, which it first buys in, so that its stock ends where it began. */
async function placeBulkOrder(
    context: SampleContext,
    buyer: Actor,
    store: SampleStore,
    goodsValue: number
): Promise<string> {
    const assortment = await findAssortment(context, store.id);
    const listings = await selectProductSummaries(context.db, buyer.tier)
        .select('products.id')
        .where('sku', 'in', assortment)
        .orderBy('products.id')
        .execute();
    const qty = Math.ceil(goodsValue / sumAmounts(listings.map((listing) => listing.price)));
    await moveStock(context, {
        kind: 'import',
        actorId: store.owner.userId,
        changes: listings.map(({ id }) => ({ productId: id, onHandDelta: qty, reservedDelta: 0 }))
    });
    const { orders } = await placeOrders(context, buyer, {
        ...(await buildCart(context, buyer, assortment, 0)),
        items: listings.map(({ sku, price }) => ({ sku, qty, unitPrice: price })),
        payMethod: 'vietqr',
        pointsUsed: 0
    });
    return requireFound(orders[0], `The bulk order of ${buyer.displayName}`).id;
}

export async function seedBusiness(context: SampleContext): Promise<void> {
    const { actors, otherBuyers, stores, clock } = context;
    const now = clock.now();
    for (const [ageDays, buyerKey, storeIndex, goodsValue] of BULK_ORDER_PLANS) {
        const buyer = requireFound(
            typeof buyerKey === 'number' ? otherBuyers[buyerKey] : actors[buyerKey],
            `Buyer ${buyerKey}`
        );
        const store = requireFound(stores[storeIndex], `Store ${storeIndex}`);
        clock.set(subDays(now, ageDays));
        const orderId = await placeBulkOrder(context, buyer, store, goodsValue);
        for (const step of COMPLETE_PREPAID) {
            clock.advance({ hours: step.delayHours });
            await step.run({
                context,
                buyer,
                staff: store.owner,
                order: await getOrder(context, store.owner, orderId)
            });
        }
    }
}
