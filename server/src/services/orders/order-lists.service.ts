import type { BuyerOrderPage, OrderListQuery, OrderSummary, Page } from '@kho-zin/contract';
import type { Context } from '../../context';
import { countOrders, listOrderSummaries } from './order-lists.repository';
import { buildProofImageUrl } from './order-view.service';

/** The caller limits `query` to the orders that the viewer may read, through `buyerId` or `storeId`. */
export async function listOrders({ db, clock }: Context, query: OrderListQuery): Promise<Page<OrderSummary>> {
    const { items, nextCursor } = await listOrderSummaries(db, query, clock.now());
    return {
        items: items.map(({ waitingProof, ...order }) => ({
            ...order,
            waitingProof: waitingProof && { ...waitingProof, imageUrl: buildProofImageUrl(order.id, waitingProof.id) }
        })),
        nextCursor
    };
}

export async function listBuyerOrders(
    context: Context,
    buyerId: string,
    query: OrderListQuery
): Promise<BuyerOrderPage> {
    const [page, actionNeededCount] = await Promise.all([
        listOrders(context, { ...query, buyerId }),
        countOrders(context.db, { buyerId, queue: 'awaitingPayment' }, context.clock.now())
    ]);
    return { ...page, actionNeededCount };
}
