export default /* sql */ `
-- The distinct names and phone numbers on each buyer's orders: a far smaller index to search than that of all orders.
create table order_contacts (
    buyer_id uuid not null references users on delete cascade,
    search_text text not null
);
create unique index on order_contacts (buyer_id, md5(search_text));

create function remove_order_code(search_text text, code text) returns text language sql immutable as $$
    select substr(search_text, length(code) + 2)
$$;

create function add_order_contact() returns trigger language plpgsql as $$
begin
    insert into order_contacts values (new.buyer_id, remove_order_code(new.search_text, new.code)) on conflict do nothing;
    return null;
end $$;
create trigger add_order_contact after insert on orders for each row
    when (new.buyer_id is not null) execute function add_order_contact();

insert into order_contacts
select distinct buyer_id, remove_order_code(search_text, code) from orders where buyer_id is not null;
create index on order_contacts using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
analyze order_contacts;

-- An order that is under way keeps its contact after its buyer is erased.
create index on orders (id) where buyer_id is null and address is not null;

-- pg_trgm has no trigram across a space, and those are the rare ones in a phrase of common words.
drop index audit_entries_folded_label_idx, users_folded_name_phone_email_idx;
create index on audit_entries using gin (replace(folded_label, ' ', '') gin_trgm_ops);
create index on users using gin (replace(folded_name, ' ', '') gin_trgm_ops, phone gin_trgm_ops, email gin_trgm_ops);
analyze audit_entries, users;
`;
