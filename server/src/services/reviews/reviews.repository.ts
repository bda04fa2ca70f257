import type { ManagedReview, Page, PageQuery, ReviewStatus, StoreReview } from '@kho-zin/contract';
import type { Insertable, Updateable } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

function selectPublicReviews(db: Database) {
    return db
        .selectFrom('reviews')
        .innerJoin('orders', 'orders.id', 'reviews.orderId')
        .innerJoin('stores', 'stores.id', 'reviews.storeId')
        .leftJoin('users', 'users.id', 'orders.buyerId')
        .select([
            'reviews.id',
            'reviews.rating',
            'reviews.comment',
            'reviews.createdAt',
            'users.displayName as buyerName',
            'users.businessType as buyerBusinessType'
        ]);
}

function selectManagedReviews(db: Database) {
    return selectPublicReviews(db).select([
        'reviews.status',
        'reviews.reportReason',
        'reviews.orderId',
        'reviews.storeId',
        'orders.code as orderCode',
        'stores.name as storeName'
    ]);
}

export function listStoreReviews(db: Database, storeId: string, page: PageQuery): Promise<Page<StoreReview>> {
    const query = selectPublicReviews(db)
        .where('reviews.storeId', '=', storeId)
        .where('reviews.status', '<>', 'hidden')
        .where('stores.status', '=', 'verified');
    return fetchPage(query, page, { keys: ['reviews.createdAt', 'reviews.id'], direction: 'desc' });
}

export function listManagedReviews(
    db: Database,
    { storeId, status, ...page }: PageQuery & { storeId?: string; status?: ReviewStatus }
): Promise<Page<ManagedReview>> {
    const query = selectManagedReviews(db).where((eb) =>
        eb.and({ 'reviews.storeId': storeId, 'reviews.status': status })
    );
    return fetchPage(query, page, { keys: ['reviews.createdAt', 'reviews.id'], direction: 'desc' });
}

export function lockReview(db: Database, key: 'id' | 'orderId', value: string): Promise<ManagedReview | undefined> {
    return selectManagedReviews(db).where(`reviews.${key}`, '=', value).forNoKeyUpdate('reviews').executeTakeFirst();
}

export async function insertReview(db: Database, review: Insertable<Tables['reviews']>): Promise<void> {
    await db.insertInto('reviews').values(review).execute();
}

export async function updateReview(db: Database, id: string, changes: Updateable<Tables['reviews']>): Promise<void> {
    await db.updateTable('reviews').set(changes).where('id', '=', id).execute();
}

/** Removes what users typed about an order's review; its rating stays. */
export async function clearReviewText(db: Database, orderId: string): Promise<void> {
    await db.updateTable('reviews').set({ comment: '', reportReason: null }).where('orderId', '=', orderId).execute();
}
