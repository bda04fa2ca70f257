import type { ChatBuyerProfile, OrderChatCard, Page, PageQuery } from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';

interface Participants {
    buyerId: string;
    storeId: string;
}

function selectOrderCards(db: Database): SelectQueryBuilder<Tables, 'orders', OrderChatCard> {
    return db.selectFrom('orders').select((eb) => {
        const lines = eb.selectFrom('orderLines').whereRef('orderLines.orderId', '=', 'orders.id');
        const firstLine = lines.orderBy('lineNumber').limit(1);
        const imageId = firstLine
            .innerJoin('products', 'products.id', 'orderLines.productId')
            .select(sql<string | null>`products.image_ids[1]`.as('imageId'));
        return [
            sql.lit('order' as const).as('type'),
            'orders.id as orderId',
            'orders.code',
            'orders.status',
            'orders.total',
            'orders.createdAt',
            lines.select(eb.fn.countAll<number>().as('lineCount')).$asScalar().$notNull().as('lineCount'),
            firstLine.select('orderLines.name').$asScalar().$notNull().as('firstLineName'),
            selectMediaUrl(imageId.$asScalar()).as('imageUrl')
        ];
    });
}

export function findOrderCards(db: Database, orderIds: string[]): Promise<OrderChatCard[]> {
    return selectOrderCards(db).where('orders.id', 'in', orderIds).execute();
}

export function findOrdersBetween(
    db: Database,
    { buyerId, storeId }: Participants,
    page: PageQuery
): Promise<Page<OrderChatCard>> {
    const query = selectOrderCards(db).where((eb) => eb.and({ buyerId, storeId }));
    return fetchPage(query, page, { keys: ['orders.createdAt', 'orders.id'], direction: 'desc' });
}

export async function isOrderBetween(db: Database, id: string, { buyerId, storeId }: Participants): Promise<boolean> {
    const order = await db
        .selectFrom('orders')
        .select('id')
        .where((eb) => eb.and({ id, buyerId, storeId }))
        .executeTakeFirst();
    return order !== undefined;
}

export function findBuyerProfile(db: Database, { buyerId, storeId }: Participants): Promise<ChatBuyerProfile> {
    const bikes = db
        .selectFrom('savedBikes')
        .innerJoin('modelCodes', 'modelCodes.code', 'savedBikes.modelCode')
        .select(['savedBikes.id', 'savedBikes.modelCode', 'savedBikes.year', 'modelCodes.name'])
        .where('savedBikes.userId', '=', buyerId)
        .orderBy('savedBikes.isPrimary', 'desc')
        .orderBy('savedBikes.createdAt');
    return db
        .selectFrom('orders')
        .select((eb) => [
            db.selectFrom('users').select('businessType').where('users.id', '=', buyerId).as('businessType'),
            jsonArrayFrom(bikes).as('bikes'),
            eb.fn.countAll<number>().as('orderCount'),
            sql<number>`coalesce(sum(subtotal) filter (where status = 'delivered'), 0)`.as('deliveredTotal')
        ])
        .where((eb) => eb.and({ buyerId, storeId }))
        .executeTakeFirstOrThrow();
}
