export default /* sql */ `
-- A total is the sum of its column. Each change appends a row, so writers share no lock, and a job merges the rows.
create table platform_totals (
    user_count bigint not null default 0,
    points bigint not null default 0,
    voucher_count bigint not null default 0,
    issued_voucher_count bigint not null default 0,
    redeemed_voucher_count bigint not null default 0
);

-- Every user has exactly one points account.
create function total_points_account() returns trigger language plpgsql as $$
begin
    insert into platform_totals (user_count, points)
    values (num_nonnulls(new.user_id) - num_nonnulls(old.user_id), coalesce(new.balance, 0) - coalesce(old.balance, 0));
    return null;
end $$;
create trigger total_points_account after insert or update or delete on points_accounts
    for each row execute function total_points_account();

create function total_voucher() returns trigger language plpgsql as $$
begin
    insert into platform_totals (voucher_count, issued_voucher_count, redeemed_voucher_count)
    select sum(sign), sum(sign * (status = 'issued')::integer), sum(sign * (status = 'redeemed')::integer)
    from (values (-1, old.status), (1, new.status)) as versions (sign, status) where status is not null;
    return null;
end $$;
create trigger total_voucher after insert or update of status or delete on vouchers
    for each row execute function total_voucher();

insert into platform_totals (user_count, points) select count(*), coalesce(sum(balance), 0) from points_accounts;
insert into platform_totals (voucher_count, issued_voucher_count, redeemed_voucher_count)
select count(*), count(*) filter (where status = 'issued'), count(*) filter (where status = 'redeemed') from vouchers;

-- The deletion screen counts a buyer's unsettled orders.
create index on orders (buyer_id)
    where status in ('pending_payment', 'awaiting_confirmation', 'confirmed', 'shipping')
        or next_action = 'review_proof' or due < 0;
`;
