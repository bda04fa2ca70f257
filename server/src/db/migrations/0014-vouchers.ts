export default /* sql */ `
create table vouchers (
    id uuid primary key,
    code text collate "C" not null unique check (code ~ '^SV-[0-9]{6}$'),
    secret text not null,
    order_id uuid not null,
    product_id integer not null,
    buyer_id uuid references users on delete set null,
    status text not null check (status in ('issued', 'redeemed', 'void')),
    created_at timestamptz not null,
    foreign key (order_id, product_id) references order_lines
);
create index on vouchers (order_id);
create index on vouchers (buyer_id, created_at, id);
create unique index on vouchers (order_id, product_id) where status <> 'void';

create table redemptions (
    id uuid primary key,
    voucher_id uuid not null unique references vouchers,
    partner_id uuid references partners on delete set null,
    mechanic_id uuid references users on delete set null,
    reward_points bigint not null check (reward_points > 0),
    redeemed_at timestamptz not null,
    reversed_at timestamptz,
    reversal_reason text,
    unrecovered_points bigint not null default 0,
    constraint redemptions_recovery_check
        check (unrecovered_points between 0 and case when reversed_at is null then 0 else reward_points end)
);
create index on redemptions (redeemed_at, id);
create index on redemptions (redeemed_at, id) where reversed_at is not null;
create index on redemptions (partner_id, redeemed_at, id);
create index on redemptions (mechanic_id, redeemed_at, id);

create table voucher_lookup_failures (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    partner_id uuid not null references partners on delete cascade,
    address_hash text not null,
    created_at timestamptz not null
);
create index on voucher_lookup_failures (user_id, created_at);
create index on voucher_lookup_failures (partner_id, created_at);
create index on voucher_lookup_failures (address_hash, created_at);
`;
