export default /* sql */ `
create table stores (
    id uuid primary key,
    short_code text not null unique,
    name text not null,
    folded_name text not null,
    status text not null check (status in ('submitted', 'verified', 'declined', 'suspended')),
    is_featured boolean not null default false,
    province text not null,
    ward text not null,
    street text not null,
    phone text not null,
    tax_code text not null,
    description text not null default '',
    opening_hours text not null default '',
    logo_id uuid references files on delete set null,
    cover_id uuid references files on delete set null,
    same_province_fee bigint not null default 0 check (same_province_fee >= 0),
    other_province_fee bigint not null default 0 check (other_province_fee >= 0),
    free_shipping_from bigint check (free_shipping_from >= 0),
    bank_account jsonb,
    rating_sum integer not null default 0,
    rating_count integer not null default 0,
    version integer not null default 1,
    created_at timestamptz not null
);

create table store_members (
    user_id uuid primary key references users on delete cascade,
    store_id uuid not null references stores on delete cascade,
    role text not null check (role in ('owner', 'staff')),
    created_at timestamptz not null
);
create index on store_members (store_id);
`;
