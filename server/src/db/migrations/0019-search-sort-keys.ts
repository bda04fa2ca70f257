export default /* sql */ `
-- One row for each kind of part that a listing's name mentions. It is primary when the listing is that part.
create view current_sort_keys as
select product_id as id, substr(lexeme, 3) collate "C" as kind, substr(lexeme, 3) = kind as is_primary,
    listing.store_id, part_key, retail_price, price_c04, price_c03, price_c02, price_c01
from search_documents,
    lateral (
        select store_id, part_key, retail_price, price_c04, price_c03, price_c02, price_c01
        from products where id = product_id limit 1
    ) as listing,
    unnest(tsvector_to_array(lexemes)) as lexeme
where lexeme like 'k:%';

-- A copy of that view, which lets a search for one kind walk its listings by price or part number. It is apart from
-- search_documents, so that a price change neither rewrites the GIN index nor locks a row that checkout needs.
create table search_sort_keys (like current_sort_keys);

create function insert_sort_keys() returns trigger language plpgsql as $$
begin
    insert into search_sort_keys select * from current_sort_keys where id = any(array(select product_id from inserted_rows));
    return null;
end $$;
create trigger insert_sort_keys after insert on search_documents
    referencing new table as inserted_rows for each statement execute function insert_sort_keys();

create function replace_sort_keys() returns trigger language plpgsql as $$
begin
    delete from search_sort_keys where id = new.product_id;
    insert into search_sort_keys select * from current_sort_keys where id = new.product_id;
    return null;
end $$;
create trigger replace_sort_keys after update of lexemes on search_documents for each row
    when (old.lexemes <> new.lexemes) execute function replace_sort_keys();

-- A listing's store and part key never change.
create function update_sort_key_prices() returns trigger language plpgsql as $$
begin
    update search_sort_keys set (retail_price, price_c04, price_c03, price_c02, price_c01) =
        (new.retail_price, new.price_c04, new.price_c03, new.price_c02, new.price_c01)
    where id = new.id;
    return null;
end $$;
create trigger update_sort_key_prices after update on products for each row
    when ((old.retail_price, old.price_c04, old.price_c03, old.price_c02, old.price_c01)
        is distinct from (new.retail_price, new.price_c04, new.price_c03, new.price_c02, new.price_c01))
    execute function update_sort_key_prices();

insert into search_sort_keys select * from current_sort_keys;

create index on search_sort_keys (id);
create index on search_sort_keys (kind, part_key, store_id);
create index on search_sort_keys (kind, (coalesce(retail_price)), id);
create index on search_sort_keys (kind, (coalesce(retail_price)), id) where is_primary;
create index on search_sort_keys (kind, (coalesce(price_c04, retail_price)), id) where is_primary;
create index on search_sort_keys (kind, (coalesce(price_c03, price_c04, retail_price)), id) where is_primary;
create index on search_sort_keys (kind, (coalesce(price_c02, price_c03, price_c04, retail_price)), id) where is_primary;
create index on search_sort_keys (kind, (coalesce(price_c01, price_c02, price_c03, price_c04, retail_price)), id)
    where is_primary;
analyze search_sort_keys;
`;
