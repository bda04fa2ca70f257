export default /* sql */ `
-- Sales and points statements. The index for one store's sales is with the orders table.
create index on orders (delivered_at) include (subtotal, points_used) where status = 'delivered';
create index on orders (store_id, delivered_at, id) include (subtotal, points_used)
    where status = 'delivered' and points_used > 0;
create index on orders (delivered_at, id) include (store_id, subtotal, points_used)
    where status = 'delivered' and points_used > 0;
`;
