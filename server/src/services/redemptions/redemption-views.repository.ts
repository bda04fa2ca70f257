import {
    getVietnamDateRange,
    normalizeVoucherCode,
    type ManagedRedemption,
    type Page,
    type Redemption,
    type RedemptionListQuery
} from '@kho-zin/contract';
import { sql, type Expression, type ExpressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';
import { requireFound } from '../../errors';
import { REPLACEMENT_CODE, selectVoucherLines, VOUCHER_PART } from '../vouchers';

type JoinedTable = 'redemptions' | 'vouchers' | 'orderLines' | 'orders';
type RedemptionQuery<Row> = SelectQueryBuilder<Tables, JoinedTable, Row>;

function selectRedemptions(db: Database): RedemptionQuery<Redemption> {
    return selectVoucherLines(db)
        .innerJoin('redemptions', 'redemptions.voucherId', 'vouchers.id')
        .select(['redemptions.id', 'vouchers.code', 'sku', 'partnerId', 'mechanicId', 'rewardPoints', 'redeemedAt'])
        .select(['reversedAt', 'reversalReason', 'unrecoveredPoints', VOUCHER_PART.as('part')])
        .select([
            sql<Redemption['status']>`case when reversed_at is null then 'redeemed' else 'reversed' end`.as('status'),
            sql<string | null>`(select display_name from users where id = mechanic_id)`.as('mechanicName')
        ]);
}

function selectManagedRedemptions(db: Database): RedemptionQuery<ManagedRedemption> {
    return selectRedemptions(db).select([
        'vouchers.orderId',
        'orders.code as orderCode',
        sql<string | null>`(select name from partners where id = partner_id)`.as('partnerName'),
        sql<string | null>`(select partner_code from partners where id = partner_id)`.as('partnerCode'),
        sql<string | null>`(select display_name from users where id = vouchers.buyer_id)`.as('buyerName'),
        sql<boolean>`orders.status = 'delivered' and vouchers.buyer_id is not null`.as('canReissue'),
        REPLACEMENT_CODE.as('replacementCode')
    ]);
}

/** Picks one column by the code's form, so that the search uses an index. */
function buildCodeCondition(eb: ExpressionBuilder<Tables, JoinedTable>, text: string): Expression<SqlBool> {
    const voucherCode = normalizeVoucherCode(text);
    if (voucherCode) return eb('vouchers.code', '=', voucherCode);
    const code = text.toUpperCase();
    if (!code.startsWith('DT-')) return eb('orders.code', '=', code);
    return eb('partnerId', '=', eb.selectFrom('partners').select('partners.id').where('partnerCode', '=', code));
}

function fetchRedemptionPage<Row>(
    baseQuery: RedemptionQuery<Row>,
    { q, partnerId, mechanicId, status, from, to, ...page }: RedemptionListQuery
): Promise<Page<Row>> {
    let query = baseQuery.where((eb) => eb.and({ partnerId, mechanicId }));
    if (q) query = query.where((eb) => buildCodeCondition(eb, q));
    if (status) query = query.where('reversedAt', status === 'reversed' ? 'is not' : 'is', null);
    if (from) query = query.where('redeemedAt', '>=', getVietnamDateRange(from).start.toISOString());
    if (to) query = query.where('redeemedAt', '<', getVietnamDateRange(to).end.toISOString());
    return fetchPage(query, page, { keys: ['redeemedAt', 'redemptions.id'], direction: 'desc' });
}

export function findRedemptions(db: Database, listQuery: RedemptionListQuery): Promise<Page<Redemption>> {
    return fetchRedemptionPage(selectRedemptions(db), listQuery);
}

export function findManagedRedemptions(db: Database, listQuery: RedemptionListQuery): Promise<Page<ManagedRedemption>> {
    return fetchRedemptionPage(selectManagedRedemptions(db), listQuery);
}

export function getRedemption(db: Database, redemptionId: string): Promise<Redemption> {
    return selectRedemptions(db).where('redemptions.id', '=', redemptionId).executeTakeFirstOrThrow();
}

export async function getManagedRedemption(db: Database, redemptionId: string): Promise<ManagedRedemption> {
    const redemption = await selectManagedRedemptions(db).where('redemptions.id', '=', redemptionId).executeTakeFirst();
    return requireFound(redemption, `Redemption ${redemptionId}`);
}
