export default /* sql */ `
create index on users (folded_name, id);
create index on users (spend12m, id);
create index on users (tier, created_at, id) where tier <> 'RETAIL';
create index on users (created_at, id) where suspended_at is not null;
create index on users using gin (folded_name gin_trgm_ops, phone gin_trgm_ops, email gin_trgm_ops);

create index on audit_entries (created_at, id);
create index on audit_entries using gin (folded_label gin_trgm_ops);
`;
