import type { TimeRange, VoucherPart, VoucherStatus } from '@kho-zin/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db';
import { selectVoucherLines, VOUCHER_PART } from '../vouchers';

export interface VoucherRecord {
    id: string;
    code: string;
    secret: string;
    status: VoucherStatus;
    productId: number;
    buyerId: string | null;
    buyerPhone: string | null;
    storeId: string;
    storeName: string;
    part: VoucherPart;
    issuedAt: string;
}

export function findVoucherForUpdate(db: Database, code: string): Promise<VoucherRecord | undefined> {
    return selectVoucherLines(db)
        .innerJoin('stores', 'stores.id', 'orders.storeId')
        .select(['vouchers.id', 'vouchers.code', 'secret', 'vouchers.status', 'vouchers.productId', 'vouchers.buyerId'])
        .select(['vouchers.createdAt as issuedAt', 'storeId', 'stores.name as storeName', VOUCHER_PART.as('part')])
        .select(sql<string | null>`orders.address ->> 'phone'`.as('buyerPhone'))
        .where('vouchers.code', '=', code)
        .forNoKeyUpdate('vouchers')
        .executeTakeFirst();
}

/** Keeps the order from being returned or redacted until the transaction ends. */
export async function lockOrder(db: Database, orderId: string): Promise<void> {
    await db.selectFrom('orders').select('id').where('id', '=', orderId).forNoKeyUpdate().execute();
}

export async function insertRedemption(db: Database, redemption: Insertable<Tables['redemptions']>): Promise<void> {
    await db.insertInto('redemptions').values(redemption).execute();
}

export async function updateRedemption(
    db: Database,
    redemptionId: string,
    changes: Updateable<Tables['redemptions']>
): Promise<void> {
    await db.updateTable('redemptions').set(changes).where('id', '=', redemptionId).execute();
}

export function countRedemptions(
    db: Database,
    partnerId: string,
    { start, end }: TimeRange
): Promise<{ totalCount: number; reversedCount: number }> {
    return db
        .selectFrom('redemptions')
        .select(({ fn }) => [
            fn.countAll<number>().as('totalCount'),
            fn.count<number>('reversedAt').as('reversedCount')
        ])
        .where('partnerId', '=', partnerId)
        .where('redeemedAt', '>=', start.toISOString())
        .where('redeemedAt', '<', end.toISOString())
        .executeTakeFirstOrThrow();
}

/** Call it before erasing the user: an admin's reason can name the mechanic or the buyer. */
export async function redactReversalReasons(db: Database, userId: string): Promise<void> {
    const redaction = db.updateTable('redemptions').set({ reversalReason: null }).where('reversedAt', 'is not', null);
    await redaction.where('mechanicId', '=', userId).execute();
    await redaction
        .where('voucherId', 'in', db.selectFrom('vouchers').select('id').where('buyerId', '=', userId))
        .execute();
}
