import type { BankAccount, OrderAmounts, OrderStatus, PayMethod, StoreNextAction, Tier } from '@kho-zin/contract';
import { sql } from 'kysely';
import { definePreparedQuery, type ParamFactory } from '../../db';

interface NewOrderRow extends Omit<OrderAmounts, 'total'> {
    id: string;
    codePrefix: string;
    buyerId: string;
    storeId: string;
    status: OrderStatus;
    nextAction: StoreNextAction | null;
    payMethod: PayMethod;
    tier: Tier;
    address: object;
    vat: object | null;
    note: string | null;
    bankAccount: BankAccount | null;
    /** The search text without the code, which the statement generates. */
    searchText: string;
    /** A JSON array of `NewOrderLine`. */
    linesJson: string;
    expiresAt: Date | null;
    createdAt: Date;
}

/** Inserts an order with its lines, its points payment and its first event in one statement, and returns its code. */
export const insertOrder = definePreparedQuery(
    (_db, param: ParamFactory<NewOrderRow>) => sql<{ code: string }>`
        with numbered as (
            select ${param('codePrefix')} || to_char(nextval('order_numbers'), 'FM99999999000') as code
        ), created as (
            insert into orders (
                id, code, buyer_id, store_id, status, next_action, pay_method, tier,
                subtotal, shipping_fee, points_used, address, vat, note, bank_account,
                search_text, expires_at, waiting_since, created_at
            )
            select ${param('id')}, code, ${param('buyerId')}, ${param('storeId')},
                ${param('status')}, ${param('nextAction')}, ${param('payMethod')}, ${param('tier')},
                ${param('subtotal')}, ${param('shippingFee')}, ${param('pointsUsed')},
                ${param('address')}, ${param('vat')}, ${param('note')}, ${param('bankAccount')},
                ' ' || lower(code) || ${param('searchText')},
                ${param('expiresAt')}, ${param('createdAt')}, ${param('createdAt')}
            from numbered
            returning id, code, buyer_id, status, points_used, total, created_at
        ), lines as (
            insert into order_lines (
                order_id, line_number, product_id, sku, part_no, name, unit,
                unit_price, vat_rate, is_voucher_eligible, qty
            )
            select created.id, line.*
            from created, json_to_recordset(${param('linesJson')}) as line (
                "lineNumber" int, "productId" int, sku text, "partNo" text, name text, unit text,
                "unitPrice" bigint, "vatRate" int, "isVoucherEligible" boolean, qty int
            )
        ), points_payment as (
            insert into payment_proofs (order_id, kind, status, amount, created_at)
            select id, 'points', 'approved', points_used, created_at from created where points_used > 0
        ), first_event as (
            insert into order_events (order_id, type, status, party, actor_id, amount, created_at)
            select id, 'placed', status, 'buyer', buyer_id, total, created_at from created
        )
        select code from created`
);
