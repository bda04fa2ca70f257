export default /* sql */ `
-- Totals of delivered orders, so that a report over all stores does not read every order of its period.
create table daily_sales (
    date date not null,
    store_id uuid not null references stores on delete cascade,
    has_points boolean not null,
    amount bigint not null,
    order_count integer not null,
    points bigint not null,
    primary key (date, store_id, has_points)
);
create index on daily_sales (store_id, date);

create function get_sales_date(delivered_at timestamptz) returns date language sql immutable parallel safe as $$
    select (delivered_at at time zone 'Asia/Ho_Chi_Minh')::date
$$;

create function update_daily_sales() returns trigger language plpgsql as $$
begin
    insert into daily_sales as totals
    select get_sales_date(delivered_at), store_id, points_used > 0,
        sum(sign * subtotal), sum(sign), sum(sign * points_used)
    from (select -1 as sign, (old).* union all select 1, (new).*) as versions
    where status = 'delivered' and delivered_at is not null
    group by 1, 2, 3
    on conflict (date, store_id, has_points) do update
    set amount = totals.amount + excluded.amount,
        order_count = totals.order_count + excluded.order_count,
        points = totals.points + excluded.points;
    return null;
end $$;

-- Deferred, so that the row which a store's deliveries share is locked last and only during the commit.
create constraint trigger add_daily_sales after insert on orders initially deferred for each row
when (new.status = 'delivered') execute function update_daily_sales();
create constraint trigger update_daily_sales after update on orders initially deferred for each row
when ('delivered' in (old.status, new.status)
    and (old.status, old.delivered_at, old.subtotal, old.points_used)
        is distinct from (new.status, new.delivered_at, new.subtotal, new.points_used))
execute function update_daily_sales();
`;
