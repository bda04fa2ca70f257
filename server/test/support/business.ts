import { getPartKey } from '@kho-zin/contract';
import type { DevServer } from '../../../dev/server/dev-server';
import type { ApiClient } from './api-client';
import { deliverOrder, placeOrder } from './orders';
import { createProduct } from './products';
import type { TestStore } from './stores';

export const TEST_VAT = { taxCode: '9900000104', company: 'Công ty TNHH Phụ tùng Mẫu', address: '2 Đường Mẫu, Hà Nội' };

/** Has `store` deliver an order of goods worth `subtotal` to `buyer`. */
export async function deliverPurchase(server: DevServer, store: TestStore, buyer: ApiClient, subtotal: number) {
    const order = await placeOrder(buyer, [await createProduct(server, store.id, { retailPrice: subtotal })]);
    await deliverOrder(store.owner, order);
    return order;
}

export async function linkSubstitute(server: DevServer, partNo: string, substituteNo: string) {
    await server.context.db
        .insertInto('partSubstitutes')
        .values({ partNo, partKey: getPartKey(partNo), substituteNo, substituteKey: getPartKey(substituteNo) })
        .execute();
}
