export default /* sql */ `
create table saved_addresses (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    name text not null,
    phone text not null,
    province text not null,
    ward text not null,
    street text not null,
    is_default boolean not null default false,
    created_at timestamptz not null
);
create index on saved_addresses (user_id);
create unique index on saved_addresses (user_id) where is_default;
`;
