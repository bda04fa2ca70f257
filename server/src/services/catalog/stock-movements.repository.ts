import type { Page, StockMovementEntry, StockMovementQuery } from '@kho-zin/contract';
import { fetchPage, type Database } from '../../db';

export function findStockMovementPage(
    db: Database,
    { sku, kind, ...page }: StockMovementQuery
): Promise<Page<StockMovementEntry>> {
    let query = db
        .selectFrom('stockMovements as movement')
        .innerJoin('products', 'products.id', 'movement.productId')
        .select((eb) => [
            'movement.id',
            'sku',
            'name',
            'kind',
            'onHandDelta',
            'reservedDelta',
            'onHandAfter',
            'orderId',
            'createdAt',
            eb.selectFrom('orders').select('code').whereRef('orders.id', '=', 'movement.orderId').as('orderCode'),
            eb
                .selectFrom('users')
                .select('displayName')
                .whereRef('users.id', '=', 'movement.actorId')
                .where('movement.orderId', 'is', null)
                .as('actorName')
        ]);
    if (sku) query = query.where('productId', '=', db.selectFrom('products').select('id').where('sku', '=', sku));
    if (kind) query = query.where('kind', '=', kind);
    return fetchPage(query, page, { keys: ['movement.id'], direction: 'desc' });
}
