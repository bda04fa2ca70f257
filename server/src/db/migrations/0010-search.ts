export default /* sql */ `
create table search_documents (
    product_id integer primary key references products on delete cascade,
    lexicon_version integer not null,
    rank bigint not null,
    store_id uuid not null,
    is_archived boolean not null,
    kind text collate "C" not null,
    lexemes tsvector not null
);
create index on search_documents (rank);
create index on search_documents (kind, rank);
create index on search_documents (store_id, rank);
create index on search_documents (lexicon_version);
-- Every lookup reads the whole pending list, so it is kept short.
create index on search_documents using gin (lexemes) with (gin_pending_list_limit = 256);

create index on stores (id) where status <> 'verified';

-- One index for each tier's price, for the price sort.
create index on products ((coalesce(retail_price)), id);
create index on products ((coalesce(price_c04, retail_price)), id);
create index on products ((coalesce(price_c03, price_c04, retail_price)), id);
create index on products ((coalesce(price_c02, price_c03, price_c04, retail_price)), id);
create index on products ((coalesce(price_c01, price_c02, price_c03, price_c04, retail_price)), id);

-- Lowest first: in stock, then sales in powers of two, then a permutation of the id.
-- The permutation makes ranks unique and spreads each import evenly, so a short index walk is a fair sample.
create function get_search_rank(product_id integer, available integer, sold_count integer) returns bigint
language sql immutable as $$
    select ((case when available > 0 then 32 else 96 end - floor(ln(greatest(sold_count, 0) + 1.5::float8) / ln(2::float8)))::bigint << 32)
        + product_id * 2654435761 % 4294967296
$$;

create function update_search_rank() returns trigger language plpgsql as $$
begin
    update search_documents set rank = get_search_rank(new.product_id, new.on_hand - new.reserved, new.sold_count)
    where product_id = new.product_id;
    return null;
end $$;
create trigger update_search_rank after update on stock for each row
    when (get_search_rank(0, old.on_hand - old.reserved, old.sold_count)
        <> get_search_rank(0, new.on_hand - new.reserved, new.sold_count))
    execute function update_search_rank();

create table search_terms (
    id uuid primary key,
    phrase text not null,
    folded_phrase text not null unique,
    type text not null check (type in ('part', 'symptom', 'model')),
    targets text[] not null,
    created_at timestamptz not null
);

create table search_misses (
    id uuid primary key,
    query text not null,
    folded_query text not null unique,
    ignored_words text[] not null,
    search_count integer not null,
    last_searched_at timestamptz not null
);
create index on search_misses (search_count, id);
create index on search_misses (last_searched_at, id);
`;
