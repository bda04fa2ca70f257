export default /* sql */ `
create table brands (
    name_key text primary key,
    name text not null
);

create table products (
    id integer generated always as identity primary key,
    sku text collate "C" not null constraint products_sku_key unique,
    store_id uuid not null references stores,
    part_no text not null,
    part_key text collate "C" not null,
    name text not null,
    brand text not null default '',
    unit text not null default 'Cái',
    description text not null default '',
    vat_rate integer not null,
    barcode text,
    barcode_key text,
    retail_price bigint not null check (retail_price > 0),
    price_c04 bigint check (price_c04 between 1 and retail_price),
    price_c03 bigint check (price_c03 between 1 and coalesce(price_c04, retail_price)),
    price_c02 bigint check (price_c02 between 1 and coalesce(price_c03, price_c04, retail_price)),
    price_c01 bigint check (price_c01 between 1 and coalesce(price_c02, price_c03, price_c04, retail_price)),
    is_retail_serviceable boolean not null default false,
    needs_service_review boolean not null default false,
    image_ids uuid[] not null default '{}',
    model_line_ids integer[] not null default '{}',
    model_codes text[] not null default '{}',
    archived_at timestamptz,
    version integer not null default 1,
    updated_at timestamptz not null,
    constraint products_part_store_key unique (part_key, store_id)
);
create index on products (store_id, id);
create index on products (barcode_key) where barcode_key is not null;
create index on products (id) where archived_at is not null;
create index on products (id) where needs_service_review;

-- Photos that were uploaded but are not yet part of a listing.
create table listing_image_uploads (
    file_id uuid primary key references files on delete cascade,
    uploader_id uuid references users on delete set null,
    created_at timestamptz not null
);
create index on listing_image_uploads (uploader_id);

-- Free space on each page lets the frequent quantity updates skip the index.
create table stock (
    product_id integer primary key references products,
    on_hand integer not null,
    reserved integer not null default 0 check (reserved >= 0),
    sold_count integer not null default 0,
    -- Indexed in place of the quantities, so that a reservation rarely touches an index.
    is_low boolean not null generated always as (on_hand - reserved <= 5) stored,
    version integer not null default 1,
    updated_at timestamptz not null,
    constraint stock_available_check check (on_hand >= reserved)
) with (fillfactor = 80);
create index on stock (sold_count, product_id);
create index on stock (on_hand, product_id);
create index on stock (product_id) where is_low;

create table stock_movements (
    id bigint generated always as identity,
    product_id integer not null,
    kind text not null,
    on_hand_delta integer not null,
    reserved_delta integer not null,
    on_hand_after integer not null,
    order_id uuid,
    actor_id uuid references users on delete set null,
    created_at timestamptz not null,
    primary key (product_id, id)
);
create index on stock_movements (id);
create index on stock_movements (kind, id) where kind <> 'reserve';
create index on stock_movements (actor_id) where actor_id is not null;

create table part_substitutes (
    part_key text collate "C" not null,
    part_no text not null,
    substitute_key text collate "C" not null check (substitute_key <> part_key),
    substitute_no text not null,
    primary key (part_key, substitute_key)
);
create index on part_substitutes (substitute_key);

create table part_prefixes (
    prefix text collate "C" primary key,
    maker text not null,
    name text not null,
    folded_name text not null
);

-- Maintained by triggers, because counting a large store's listings on every Home request is too slow.
create table store_product_counts (
    store_id uuid primary key references stores on delete cascade,
    product_count integer not null
);

create function count_inserted_products() returns trigger language plpgsql as $$
begin
    insert into store_product_counts as counts
    select store_id, count(*) from inserted_rows where archived_at is null group by store_id
    on conflict (store_id) do update set product_count = counts.product_count + excluded.product_count;
    return null;
end $$;
create trigger count_inserted_products after insert on products
    referencing new table as inserted_rows for each statement execute function count_inserted_products();

create function count_archived_product() returns trigger language plpgsql as $$
begin
    update store_product_counts
    set product_count = product_count + case when new.archived_at is null then 1 else -1 end
    where store_id = new.store_id;
    return null;
end $$;
create trigger count_archived_product after update of archived_at on products for each row
    when ((old.archived_at is null) <> (new.archived_at is null)) execute function count_archived_product();
`;
