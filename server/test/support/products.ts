import { randomBytes } from 'node:crypto';
import { getBarcodeKey, getPartKey } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import type { DevServer } from '../../../dev/server/dev-server';
import type { Tables } from '../../src/db';
import { indexProducts } from '../../src/services/search';
import { moveStock } from '../../src/services/stock';

/** Creates a listing at 100,000 with 10 on hand, and returns its `products` row. */
export async function createProduct(
    server: DevServer,
    storeId: string,
    { onHand = 10, ...overrides }: Partial<Insertable<Tables['products']>> & { onHand?: number } = {}
) {
    const { db, clock } = server.context;
    const partNo = overrides.partNo ?? `TEST-${randomBytes(4).toString('hex').toUpperCase()}-X`;
    const product = await db
        .insertInto('products')
        .values({
            storeId,
            sku: partNo,
            partNo,
            partKey: getPartKey(partNo),
            barcodeKey: overrides.barcode && getBarcodeKey(overrides.barcode),
            name: 'Bộ má phanh trước',
            brand: 'Honda',
            vatRate: 10,
            retailPrice: 100_000,
            updatedAt: clock.now(),
            ...overrides
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    await db.insertInto('stock').values({ productId: product.id, onHand, updatedAt: clock.now() }).execute();
    await indexProducts(server.context, [product.id]);
    return product;
}

/** Moves stock as an order does: `reserve` holds units, and `ship` takes reserved units out. */
export function moveProductStock(server: DevServer, productId: number, kind: 'reserve' | 'ship', qty: number) {
    const change =
        kind === 'reserve' ? { onHandDelta: 0, reservedDelta: qty } : { onHandDelta: -qty, reservedDelta: -qty };
    return moveStock(server.context, { kind, changes: [{ productId, ...change }] });
}
