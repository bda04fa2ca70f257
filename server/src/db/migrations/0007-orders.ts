export default /* sql */ `
-- Eleven digits keep an order code within the 19 characters of a transfer reference.
create sequence order_numbers maxvalue 99999999999;

create table orders (
    id uuid primary key,
    code text collate "C" not null unique,
    buyer_id uuid references users on delete set null,
    store_id uuid not null references stores,
    status text not null,
    pay_method text not null,
    tier text not null,
    subtotal bigint not null,
    shipping_fee bigint not null,
    points_used bigint not null,
    total bigint not null generated always as (subtotal + shipping_fee - points_used) stored,
    cash_accepted bigint not null default 0,
    cash_refunded bigint not null default 0,
    due bigint not null generated always as (
        case when status = 'cancelled' then 0 else subtotal + shipping_fee - points_used end
            - cash_accepted + cash_refunded
    ) stored,
    address jsonb,
    vat jsonb,
    note text,
    bank_account jsonb,
    expires_at timestamptz,
    is_reminder_sent boolean not null default false,
    next_action text,
    waiting_since timestamptz not null,
    cod_to_collect bigint not null default 0,
    search_text text not null,
    created_at timestamptz not null,
    delivered_at timestamptz,
    constraint orders_points_check check (points_used between 0 and subtotal),
    constraint orders_refund_check check (cash_refunded between 0 and cash_accepted),
    constraint orders_prepayment_check
        check (pay_method = 'cod' or due <= 0 or status in ('pending_payment', 'awaiting_confirmation'))
);
create index on orders (created_at, id);
create index on orders (status, created_at, id);
create index on orders (total, id);
create index on orders (buyer_id, created_at, id);
create index on orders (store_id, created_at, id);
create index on orders (store_id, status, created_at, id);
create index on orders (store_id, total, id);
create index on orders using gin (search_text gin_trgm_ops);

-- Work queues.
create index on orders (created_at, id) include (waiting_since)
    where next_action in ('review_proof', 'confirm', 'create_batch', 'ship_batch');
create index on orders (store_id, created_at, id) include (waiting_since)
    where next_action in ('review_proof', 'confirm', 'create_batch', 'ship_batch');
create index on orders (created_at, id) where cod_to_collect > 0;
create index on orders (store_id, created_at, id) where cod_to_collect > 0;
create index on orders (created_at, id, store_id) where next_action = 'review_proof';
create index on orders (created_at, id, store_id) where due < 0;
create index on orders (buyer_id) where status = 'pending_payment';
create index on orders (expires_at, id) where status = 'pending_payment' and cash_accepted = 0;

-- Tier spend and points statements go by delivery date.
create index on orders (buyer_id, delivered_at) include (subtotal) where status = 'delivered';
create index on orders (store_id, delivered_at, id) where status = 'delivered' and points_used > 0;
create index on orders (delivered_at, id) where status = 'delivered' and points_used > 0;
-- The accounting export.
create index on orders (delivered_at, id) where status = 'delivered';

create table order_lines (
    order_id uuid not null references orders,
    product_id integer not null references products,
    line_number integer not null,
    sku text not null,
    part_no text not null,
    name text not null,
    unit text not null,
    unit_price bigint not null,
    vat_rate integer not null,
    is_voucher_eligible boolean not null,
    qty integer not null,
    batched_qty integer not null default 0,
    shipped_qty integer not null default 0,
    delivered_qty integer not null default 0,
    closed_qty integer not null default 0,
    primary key (order_id, product_id),
    constraint order_lines_quantity_check check (qty > 0 and closed_qty >= 0 and batched_qty + closed_qty <= qty)
);

create table order_events (
    order_id uuid not null references orders,
    sequence_number bigint generated always as identity,
    id uuid not null default gen_random_uuid(),
    type text not null,
    status text not null,
    party text not null,
    actor_id uuid references users on delete set null,
    amount bigint,
    batch_number integer,
    note text,
    created_at timestamptz not null,
    primary key (order_id, sequence_number)
);
create index on order_events (actor_id) where actor_id is not null;
create index on order_events (created_at, sequence_number)
    where type in ('proof_approved', 'transfer_recorded', 'cash_recorded', 'refund_paid');

create table payment_proofs (
    id uuid primary key default gen_random_uuid(),
    order_id uuid not null references orders,
    sequence_number bigint generated always as identity,
    kind text not null check (kind in ('transfer', 'cash', 'points')),
    status text not null check (status in ('submitted', 'approved', 'rejected', 'deleted')),
    amount bigint not null check (amount > 0),
    claimed_amount bigint,
    image_id uuid references files on delete set null,
    rejection_reason text,
    created_at timestamptz not null
);
create index on payment_proofs (order_id, sequence_number);
create index on payment_proofs (image_id) where image_id is not null;

-- A document has the id of its original file.
create table documents (
    id uuid primary key references files on delete cascade,
    name text not null,
    pages jsonb not null
);

create table batches (
    id uuid primary key,
    order_id uuid not null references orders,
    number integer not null,
    status text not null check (status in ('preparing', 'shipped', 'delivered', 'returned')),
    carrier text,
    tracking_no text,
    cod_amount bigint not null default 0 check (cod_amount >= 0),
    is_cod_collected boolean not null default false,
    handover_id uuid references documents on delete set null,
    created_at timestamptz not null,
    shipped_at timestamptz,
    delivered_at timestamptz,
    unique (order_id, number),
    check (status = 'preparing' or (carrier is not null and tracking_no is not null))
);
create index on batches (handover_id) where handover_id is not null;

create table batch_items (
    batch_id uuid not null references batches on delete cascade,
    order_id uuid not null,
    product_id integer not null,
    qty integer not null check (qty > 0),
    primary key (batch_id, product_id),
    foreign key (order_id, product_id) references order_lines
);

create table reviews (
    id uuid primary key,
    order_id uuid not null unique references orders,
    store_id uuid not null references stores,
    rating integer not null check (rating between 1 and 5),
    comment text not null,
    status text not null check (status in ('published', 'reported', 'kept', 'hidden')),
    report_reason text,
    created_at timestamptz not null
);
create index on reviews (created_at, id);
create index on reviews (store_id, created_at, id);
create index on reviews (status, created_at, id);
`;
