import type { VoucherStatus } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

/** Skips each voucher whose code is taken, and returns the product ids of the others. */
export async function insertVouchers(db: Database, vouchers: Insertable<Tables['vouchers']>[]): Promise<number[]> {
    const rows = await db
        .insertInto('vouchers')
        .values(vouchers)
        .onConflict((conflict) => conflict.column('code').doNothing())
        .returning('productId')
        .execute();
    return rows.map((row) => row.productId);
}

export async function voidIssuedVouchers(db: Database, orderId: string): Promise<void> {
    await db
        .updateTable('vouchers')
        .set({ status: 'void' })
        .where('orderId', '=', orderId)
        .where('status', '=', 'issued')
        .execute();
}

export async function updateVoucherStatus(db: Database, voucherId: string, status: VoucherStatus): Promise<void> {
    await db.updateTable('vouchers').set({ status }).where('id', '=', voucherId).execute();
}
