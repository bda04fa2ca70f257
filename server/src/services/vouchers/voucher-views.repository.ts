import {
    buildVoucherQrPayload,
    VOUCHER_CODE_CAPACITY,
    type Page,
    type ServiceVoucher,
    type VoucherCodeUsage,
    type VoucherListQuery,
    type VoucherPart
} from '@kho-zin/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fetchPage, selectMediaUrl, type Database, type Tables } from '../../db';
import { requireFound } from '../../errors';

type VoucherRow = Omit<ServiceVoucher, 'qrPayload'> & { secret: string };

/** Needs the tables of `selectVoucherLines`. */
export const VOUCHER_PART = sql<VoucherPart>`(
    select json_build_object(
        'name', order_lines.name, 'partNo', order_lines.part_no, 'qty', order_lines.qty - order_lines.closed_qty,
        'imageUrl', ${selectMediaUrl(sql`image_ids[1]`)},
        'modelLines', array(select name from model_lines where id = any(model_line_ids) order by sort_order, id)
    )
    from products where products.id = order_lines.product_id
)`;

export const REPLACEMENT_CODE = sql<string | null>`(
    select later.code from vouchers later
    where later.order_id = vouchers.order_id and later.product_id = vouchers.product_id and later.id > vouchers.id
    order by later.id limit 1
)`;

/** Joins each voucher to its order line and order. */
export function selectVoucherLines(
    db: Database
): SelectQueryBuilder<Tables, 'vouchers' | 'orderLines' | 'orders', object> {
    return db
        .selectFrom('vouchers')
        .innerJoin('orderLines', (join) =>
            join
                .onRef('orderLines.orderId', '=', 'vouchers.orderId')
                .onRef('orderLines.productId', '=', 'vouchers.productId')
        )
        .innerJoin('orders', 'orders.id', 'vouchers.orderId');
}

function selectBuyerVouchers(db: Database, buyerId: string) {
    return selectVoucherLines(db)
        .innerJoin('stores', 'stores.id', 'orders.storeId')
        .leftJoin('redemptions', (join) =>
            join.onRef('redemptions.voucherId', '=', 'vouchers.id').on('redemptions.reversedAt', 'is', null)
        )
        .leftJoin('partners', 'partners.id', 'redemptions.partnerId')
        .select(['vouchers.code', 'vouchers.secret', 'vouchers.orderId', 'vouchers.status', 'vouchers.createdAt'])
        .select(['orders.code as orderCode', 'orderLines.sku', 'stores.name as storeName'])
        .select(['redemptions.partnerId', 'redeemedAt', 'partners.name as partnerName', 'partnerCode'])
        .select((eb) => [
            eb.ref('vouchers.buyerId').$notNull().as('buyerId'),
            sql<string | null>`orders.address ->> 'province'`.as('province'),
            sql<string | null>`orders.address ->> 'ward'`.as('ward'),
            VOUCHER_PART.as('part'),
            REPLACEMENT_CODE.as('replacementCode')
        ])
        .where('vouchers.buyerId', '=', buyerId);
}

function toServiceVoucher({ secret, ...voucher }: VoucherRow): ServiceVoucher {
    const { code, status } = voucher;
    return { ...voucher, qrPayload: status === 'issued' ? buildVoucherQrPayload({ code, secret }) : null };
}

export async function findBuyerVouchers(
    db: Database,
    buyerId: string,
    { status, ...page }: VoucherListQuery
): Promise<Page<ServiceVoucher>> {
    let query = selectBuyerVouchers(db, buyerId);
    if (status) query = query.where('vouchers.status', '=', status);
    const { items, nextCursor } = await fetchPage(query, page, {
        keys: ['vouchers.createdAt', 'vouchers.id'],
        direction: 'desc'
    });
    return { items: items.map(toServiceVoucher), nextCursor };
}

/** Another buyer's code is `not_found`, like an unknown one, so that this cannot be used to test codes. */
export async function getBuyerVoucher(db: Database, buyerId: string, code: string): Promise<ServiceVoucher> {
    const row = await selectBuyerVouchers(db, buyerId).where('vouchers.code', '=', code).executeTakeFirst();
    return toServiceVoucher(requireFound(row, "The caller's voucher"));
}

export function getVoucherCodeUsage(db: Database): Promise<VoucherCodeUsage> {
    return db
        .selectFrom('platformTotals')
        .select(({ fn }) => [
            fn.sum<number>('voucherCount').as('takenCount'),
            fn.sum<number>('issuedVoucherCount').as('issuedCount'),
            fn.sum<number>('redeemedVoucherCount').as('redeemedCount'),
            sql<boolean>`sum(voucher_count) >= ${VOUCHER_CODE_CAPACITY / 2}`.as('isRunningLow')
        ])
        .executeTakeFirstOrThrow();
}
