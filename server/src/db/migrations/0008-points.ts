export default /* sql */ `
create table points_accounts (
    user_id uuid primary key references users on delete cascade,
    balance bigint not null check (balance >= 0)
);
create index on points_accounts (balance, user_id);

-- Every user has an account, so that users can be sorted by balance on an index.
create function open_points_account() returns trigger language plpgsql as $$
begin
    insert into points_accounts (user_id, balance) values (new.id, 0);
    return null;
end $$;
create trigger open_points_account after insert on users for each row execute function open_points_account();

create table points_transactions (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    delta bigint not null check (delta <> 0),
    reason text not null,
    ref_id uuid not null,
    order_id uuid,
    note text not null,
    actor_id uuid references users on delete set null,
    balance_after bigint not null check (balance_after >= 0),
    created_at timestamptz not null,
    unique (ref_id, reason)
);
create index on points_transactions (user_id, sequence_number);
create index on points_transactions (actor_id) where actor_id is not null;
-- An order's points are refunded once, whichever of the two reasons comes first.
create unique index on points_transactions (ref_id) where reason in ('cancel_refund', 'payment_delete_refund');

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
    raise exception 'points_transactions is append-only';
end $$;
-- Depth 0 excludes the foreign key actions of an account erasure.
create trigger reject_ledger_change before update or delete on points_transactions for each row
    when (pg_trigger_depth() = 0) execute function reject_ledger_change();
`;
