import {
    isOpenOrderStatus,
    ORDER_STATUSES,
    type DeletionPreview,
    type PartnerRole,
    type StoreRole
} from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db';

const MAX_PREVIEW_ORDERS = 5;

/** Needs a transaction. Requests take turns, so that two owners or admins cannot both count on the other staying. */
export async function lockDeletionRequests(db: Database): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended('deletion-requests', 0))`.execute(db);
}

export async function findOpenOrders(
    db: Database,
    buyerId: string
): Promise<Pick<DeletionPreview, 'openOrders' | 'openOrderCount'>> {
    const rows = await db
        .selectFrom('orders')
        .innerJoin('stores', 'stores.id', 'orders.storeId')
        .select(['orders.id', 'code', 'orders.status', 'total', 'stores.name as storeName'])
        .select((eb) => eb.fn.countAll<number>().over().as('rowCount'))
        .where('buyerId', '=', buyerId)
        .where((eb) =>
            eb.or([
                eb('orders.status', 'in', ORDER_STATUSES.filter(isOpenOrderStatus)),
                eb('nextAction', '=', 'review_proof'),
                eb('due', '<', 0)
            ])
        )
        .orderBy('orders.createdAt', 'desc')
        .orderBy('orders.id', 'desc')
        .limit(MAX_PREVIEW_ORDERS)
        .execute();
    return { openOrders: rows.map(({ rowCount, ...order }) => order), openOrderCount: rows[0]?.rowCount ?? 0 };
}

export async function countUnusedVouchers(db: Database, buyerId: string): Promise<number> {
    const { voucherCount } = await db
        .selectFrom('vouchers')
        .select((eb) => eb.fn.countAll<number>().as('voucherCount'))
        .where('buyerId', '=', buyerId)
        .where('status', '=', 'issued')
        .executeTakeFirstOrThrow();
    return voucherCount;
}

/** The users other than `userId` who can sign in and have not asked to be deleted. */
function selectRemainingUsers(db: Database, userId: string): SelectQueryBuilder<Tables, 'users', object> {
    return db
        .selectFrom('users')
        .where('users.id', '!=', userId)
        .where('deletionRequestedAt', 'is', null)
        .where('suspendedAt', 'is', null);
}

export async function hasRemainingAdmin(db: Database, userId: string): Promise<boolean> {
    const admins = await selectRemainingUsers(db, userId).select('id').where('isAdmin', '=', true).limit(1).execute();
    return admins.length > 0;
}

export function findRemainingStoreMembers(
    db: Database,
    userId: string,
    storeId: string
): Promise<{ role: StoreRole }[]> {
    return selectRemainingUsers(db, userId)
        .innerJoin('storeMembers', 'storeMembers.userId', 'users.id')
        .select('role')
        .where('storeId', '=', storeId)
        .execute();
}

export function findRemainingPartnerMembers(
    db: Database,
    userId: string,
    partnerId: string
): Promise<{ role: PartnerRole }[]> {
    return selectRemainingUsers(db, userId)
        .innerJoin('partnerMembers', 'partnerMembers.userId', 'users.id')
        .select('role')
        .where('partnerId', '=', partnerId)
        .execute();
}
