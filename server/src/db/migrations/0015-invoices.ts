export default /* sql */ `
-- An invoice holds copies of its parties and lines, and no reference to a user, so it outlives the buyer's erasure.
create table invoices (
    id uuid primary key,
    order_id uuid not null references orders,
    batch_number integer not null,
    store_id uuid not null references stores,
    status text not null check (status in ('draft', 'signed', 'cancelled')),
    seller jsonb not null,
    buyer jsonb not null,
    lines jsonb not null,
    subtotal bigint not null,
    shipping_fee bigint not null check (shipping_fee >= 0),
    points_used bigint not null check (points_used between 0 and subtotal),
    total bigint not null generated always as (subtotal + shipping_fee - points_used) stored,
    vat_amount bigint not null,
    draft_document_id uuid references documents,
    signed_document_id uuid references documents,
    signed_series text,
    signed_number text,
    created_at timestamptz not null,
    unique (order_id, batch_number),
    foreign key (order_id, batch_number) references batches (order_id, number),
    check (status <> 'signed' or (signed_document_id is not null and signed_number is not null))
);
create index on invoices (store_id, status, created_at, id);
create index on invoices (draft_document_id) where draft_document_id is not null;
create index on invoices (signed_document_id) where signed_document_id is not null;
`;
