import {
    getRemainingQty,
    orderRoutes,
    type Batch,
    type InputPart,
    type Order,
    type SkuQuantity
} from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import type { ApiClient } from './api-client';
import { createPhotoFile } from './files';
import { createProduct } from './products';
import { createStore, TEST_ADDRESS } from './stores';
import { createUser } from './users';

type CheckoutOptions = Partial<InputPart<typeof orderRoutes.placeOrders, 'body'>>;

/** A `products` row, optionally with a quantity (default 1) and the buyer's tier price (default retail). */
type CartEntry = { sku: string; retailPrice: number; qty?: number; unitPrice?: number };

export const TEST_TRACKING = { carrier: 'Chuyển phát Mẫu', trackingNo: 'VD0000000001' };

export function buildCheckoutBody(entries: CartEntry[], options: CheckoutOptions = {}) {
    const items = entries.map(({ sku, retailPrice, qty = 1, unitPrice = retailPrice }) => ({ sku, qty, unitPrice }));
    return { items, payMethod: 'cod' as const, address: TEST_ADDRESS, ...options };
}

/** Places a COD order, unless `options` says otherwise, for listings of one store. */
export async function placeOrder(buyer: ApiClient, entries: CartEntry[], options?: CheckoutOptions) {
    const { orders } = await buyer.call(orderRoutes.placeOrders, { body: buildCheckoutBody(entries, options) });
    return orders[0]!;
}

export function fetchOrder(viewer: ApiClient, { id }: { id: string }) {
    return viewer.call(orderRoutes.getOrder, { params: { id } });
}

/** Uploads a transfer photo and returns the route parameters of the new proof. */
export async function uploadProof(buyer: ApiClient, order: Order, amount = order.due) {
    const { id, proofs } = await buyer.call(orderRoutes.uploadProof, {
        params: { id: order.id },
        body: { amount },
        file: await createPhotoFile()
    });
    return { id, proofId: proofs.at(-1)!.id };
}

/** Records a transfer, by default of everything due, which confirms the order. */
export function payOrder(staff: ApiClient, order: Order, amount = order.due) {
    return staff.call(orderRoutes.recordTransfer, { params: { id: order.id }, body: { amount } });
}

/** Confirms an order, after paying it if it awaits a transfer. */
export function confirmOrder(staff: ApiClient, order: Order) {
    if (order.payMethod === 'vietqr' && order.due > 0) return payOrder(staff, order);
    return staff.call(orderRoutes.confirmOrder, { params: { id: order.id } });
}

/** Creates a batch of `items`, by default of all remaining units. It confirms the order first if needed. */
export async function createBatch(staff: ApiClient, order: Order, items?: SkuQuantity[]) {
    const current = await fetchOrder(staff, order);
    if (!current.actions.includes('create_batch')) await confirmOrder(staff, current);
    const remainingItems = current.items
        .map((line) => ({ sku: line.sku, qty: getRemainingQty(line) }))
        .filter((item) => item.qty > 0);
    return staff.call(orderRoutes.createBatch, {
        params: { id: order.id },
        body: { items: items ?? remainingItems, ...TEST_TRACKING }
    });
}

/** Like `createBatch`, and ships the batch. */
export async function shipOrder(staff: ApiClient, order: Order, items?: SkuQuantity[]): Promise<Batch> {
    const { id } = await createBatch(staff, order, items);
    return staff.call(orderRoutes.shipBatch, { params: { id }, body: {} });
}

/** Like `shipOrder`, and marks the batch as delivered. */
export async function deliverOrder(staff: ApiClient, order: Order, items?: SkuQuantity[]): Promise<Batch> {
    const { id } = await shipOrder(staff, order, items);
    return staff.call(orderRoutes.deliverBatch, { params: { id } });
}

/** Creates a store, a serviceable listing at 100,000 with 10 on hand, a buyer with 100,000 points, and their order. */
export async function createOrderFixture(
    server: DevServer,
    { qty = 2, ...options }: CheckoutOptions & { qty?: number } = {}
) {
    const points = Math.max(options.pointsUsed ?? 0, 100_000);
    const [store, buyer] = await Promise.all([createStore(server), createUser(server, { points })]);
    const product = await createProduct(server, store.id, { isRetailServiceable: true });
    const order = await placeOrder(buyer, [{ ...product, qty }], options);
    return { store, staff: store.owner, buyer, product, order, params: { id: order.id } };
}

export function getStockLevels(server: DevServer, product: { id: number }) {
    return server.context.db
        .selectFrom('stock')
        .select(['onHand', 'reserved'])
        .where('productId', '=', product.id)
        .executeTakeFirstOrThrow();
}
