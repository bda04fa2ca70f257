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
`;
