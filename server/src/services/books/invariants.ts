interface Invariant {
    description: string;
    /** Selects, as its only column, the code, SKU or id of each record that breaks the invariant. */
    breachQuery: string;
}

const MONEY_INVARIANTS: Invariant[] = [
    {
        description: 'total = subtotal + shippingFee - pointsUsed, and 0 <= pointsUsed <= subtotal',
        breachQuery: /* sql */ `
            select code from orders
            where total <> subtotal + shipping_fee - points_used or points_used not between 0 and subtotal`
    },
    {
        description: 'subtotal is the value of the units that are not closed',
        breachQuery: /* sql */ `
            select code from orders
            left join (
                select order_id, sum((qty - closed_qty) * unit_price) as goods_value from order_lines group by order_id
            ) lines on lines.order_id = orders.id
            where subtotal is distinct from goods_value`
    },
    {
        description: 'due = (0 if cancelled, else total) - approved payments + refunds paid',
        breachQuery: /* sql */ `
            select code from orders
            left join (
                select order_id, sum(amount) as amount from payment_proofs
                where status = 'approved' and kind <> 'points' group by order_id
            ) payments on payments.order_id = orders.id
            left join (
                select order_id, sum(amount) as amount from order_events where type = 'refund_paid' group by order_id
            ) refunds on refunds.order_id = orders.id
            where cash_accepted <> coalesce(payments.amount, 0)
                or cash_refunded <> coalesce(refunds.amount, 0)
                or due <> case when status = 'cancelled' then 0 else total end - cash_accepted + cash_refunded`
    },
    {
        description: 'a VietQR order is confirmed only at due <= 0',
        breachQuery: /* sql */ `
            select code from orders
            where pay_method = 'vietqr' and status in ('confirmed', 'shipping', 'delivered') and due > 0`
    },
    {
        description: 'an unconfirmed order is pending_payment exactly when a transfer is due and no proof is waiting',
        breachQuery: /* sql */ `
            select code from orders
            left join (
                select distinct order_id from payment_proofs where status = 'submitted'
            ) waiting on waiting.order_id = orders.id
            where status in ('pending_payment', 'awaiting_confirmation')
                and (status = 'pending_payment') <> (pay_method = 'vietqr' and due > 0 and waiting.order_id is null)`
    },
    {
        description: 'the uncollected COD amounts of an order do not exceed what is due',
        breachQuery: /* sql */ `
            select code from orders
            join (
                select order_id, sum(cod_amount) as amount from batches
                where status <> 'returned' and not is_cod_collected group by order_id
            ) uncollected on uncollected.order_id = orders.id
            where uncollected.amount > greatest(due, 0)`
    },
    {
        description: 'daily sales are the sums of the delivered orders',
        breachQuery: /* sql */ `
            select store_id || ' ' || date from (
                select date, store_id, has_points, amount, order_count, points from daily_sales
                union all
                select get_sales_date(delivered_at), store_id, points_used > 0, -subtotal, -1, -points_used
                from orders where status = 'delivered'
            ) entries
            group by date, store_id, has_points
            having (sum(amount), sum(order_count), sum(points)) <> (0, 0, 0)`
    },
    {
        description: 'the invoices of a delivered order add up to its subtotal, shippingFee and pointsUsed',
        breachQuery: /* sql */ `
            select code from orders
            left join (
                select order_id, sum(subtotal) as goods, sum(shipping_fee) as fee, sum(points_used) as points
                from invoices group by order_id
            ) invoiced on invoiced.order_id = orders.id
            where status = 'delivered' and (vat is not null or invoiced.order_id is not null)
                and (subtotal, shipping_fee, points_used) is distinct from (goods, fee, points)`
    }
];

const POINTS_INVARIANTS: Invariant[] = [
    {
        description: 'a points balance equals the sum of its ledger and is not negative',
        breachQuery: /* sql */ `
            select user_id from points_accounts
            full join (select user_id, sum(delta) as total from points_transactions group by user_id) ledger using (user_id)
            where coalesce(balance, 0) <> coalesce(total, 0) or balance < 0`
    },
    {
        description: 'balanceAfter is the running sum of the ledger',
        breachQuery: /* sql */ `
            select id from (
                select id, balance_after, sum(delta) over (partition by user_id order by sequence_number) as running_sum
                from points_transactions
            ) entries
            where balance_after <> running_sum`
    },
    {
        description: 'the points that an order spent, less its refunds, are its pointsUsed, or 0 once cancelled',
        // An erased buyer's ledger is deleted with the account.
        breachQuery: /* sql */ `
            select code from orders
            left join (
                select order_id, -sum(delta) as net_spent from points_transactions
                where reason in ('order_spend', 'cancel_refund', 'payment_delete_refund', 'short_supply_refund')
                group by order_id
            ) ledger on ledger.order_id = orders.id
            where buyer_id is not null
                and coalesce(net_spent, 0) <> case when status = 'cancelled' then 0 else points_used end`
    },
    {
        description: 'the points payment of an order equals its pointsUsed',
        breachQuery: /* sql */ `
            select code from orders
            left join payment_proofs proofs on order_id = orders.id and kind = 'points' and proofs.status = 'approved'
            where points_used <> coalesce(amount, 0)`
    }
];

const DELIVERY_INVARIANTS: Invariant[] = [
    {
        description: 'reserved stock is the unshipped units of open orders, and does not exceed on hand',
        breachQuery: /* sql */ `
            select (select sku from products where id = product_id) from stock
            left join (
                select product_id, sum(qty - closed_qty - shipped_qty) as unshipped_qty
                from order_lines join orders on orders.id = order_id
                where status not in ('delivered', 'cancelled') group by product_id
            ) open_lines using (product_id)
            where reserved <> coalesce(unshipped_qty, 0) or reserved > on_hand`
    },
    {
        description: 'line quantities match their batches, and batched + closed <= ordered',
        breachQuery: /* sql */ `
            select (select code from orders where id = order_id) || ' ' || sku from order_lines
            left join (
                select items.order_id, product_id,
                    sum(qty) as batched,
                    sum(qty) filter (where status <> 'preparing') as shipped,
                    sum(qty) filter (where status = 'delivered') as delivered
                from batch_items items join batches on batches.id = batch_id
                where status <> 'returned' group by items.order_id, product_id
            ) live using (order_id, product_id)
            where (batched_qty, shipped_qty, delivered_qty)
                    <> (coalesce(batched, 0), coalesce(shipped, 0), coalesce(delivered, 0))
                or batched_qty + closed_qty > qty`
    },
    {
        description:
            'an order is shipping once a unit has shipped, and delivered once every unit is delivered or closed',
        breachQuery: /* sql */ `
            select code from orders
            join (
                select order_id, bool_or(shipped_qty > 0) as has_shipped,
                    bool_and(delivered_qty + closed_qty = qty) as is_complete
                from order_lines group by order_id
            ) lines on lines.order_id = orders.id
            where (status in ('shipping', 'delivered')) <> has_shipped or (status = 'delivered') <> is_complete`
    },
    {
        description: 'only a delivered order has unused vouchers',
        breachQuery: /* sql */ `
            select orders.code from vouchers join orders on orders.id = vouchers.order_id
            where vouchers.status = 'issued' and orders.status <> 'delivered'`
    }
];

const REDEMPTION_INVARIANTS: Invariant[] = [
    {
        description: 'a voucher is redeemed exactly when it has a redemption that is not reversed',
        breachQuery: /* sql */ `
            select code from vouchers
            left join redemptions on voucher_id = vouchers.id and reversed_at is null
            where (status = 'redeemed') <> (redemptions.id is not null)`
    },
    {
        description: 'installation rewards and their reversals in the ledger match the redemptions',
        breachQuery: /* sql */ `
            select coalesce(expected.id, entries.ref_id) from (
                select id, mechanic_id, reason, delta from redemptions, lateral (values
                    ('install_reward', reward_points),
                    ('install_reversal', case when reversed_at is null then 0 else unrecovered_points - reward_points end)
                ) as changes (reason, delta)
                where mechanic_id is not null and delta <> 0
            ) expected
            full join (
                select * from points_transactions where reason in ('install_reward', 'install_reversal')
            ) entries on entries.ref_id = expected.id and entries.reason = expected.reason
            where (entries.user_id, entries.delta) is distinct from (expected.mechanic_id, expected.delta)`
    },
    {
        description: "a partner's installation count is its redemptions that are not reversed",
        breachQuery: /* sql */ `
            select id from partners where installation_count <> (
                select count(*) from redemptions where partner_id = partners.id and reversed_at is null
            )`
    }
];

const DERIVED_DATA_INVARIANTS: Invariant[] = [
    {
        description: "the panel's totals of users, points and vouchers match their tables",
        breachQuery: /* sql */ `
            select 'users and points' from platform_totals
            having (sum(user_count), sum(points)) is distinct from
                ((select count(*) from users), (select coalesce(sum(balance), 0) from points_accounts))
            union all
            select 'vouchers' from platform_totals
            having (sum(voucher_count), sum(issued_voucher_count), sum(redeemed_voucher_count)) <> (
                select count(*), count(*) filter (where status = 'issued'), count(*) filter (where status = 'redeemed')
                from vouchers
            )`
    },
    {
        description: "the search's sort keys match the listings",
        breachQuery: /* sql */ `
            select distinct id from (
                select *, 1 as sign from search_sort_keys union all select *, -1 from current_sort_keys
            ) as versions
            group by id, kind, is_primary, store_id, part_key, retail_price, price_c04, price_c03, price_c02, price_c01
            having sum(sign) <> 0`
    }
];

export const INVARIANTS = [
    ...MONEY_INVARIANTS,
    ...POINTS_INVARIANTS,
    ...DELIVERY_INVARIANTS,
    ...REDEMPTION_INVARIANTS,
    ...DERIVED_DATA_INVARIANTS
];
