export default /* sql */ `
create table stores (
    id uuid primary key,
    short_code text not null unique,
    name text not null,
    folded_name text not null,
    status text not null check (status in ('submitted', 'verified', 'declined', 'suspended')),
    status_reason text,
    status_changed_at timestamptz,
    is_featured boolean not null default false,
    province text not null,
    ward text not null,
    street text not null,
    phone text not null,
    tax_code text not null,
    description text not null default '',
    opening_hours text not null default '',
    license_id uuid references files on delete set null,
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
create index on stores ((not is_featured), folded_name, id) where status = 'verified';
create index on stores (is_featured desc, rating_sum desc, id) where status = 'verified';
create index on stores (status, created_at, id);
create index on stores (created_at, id);
create index on stores (folded_name, id);
create index on stores (license_id) where license_id is not null;
create index on stores (logo_id) where logo_id is not null;
create index on stores (cover_id) where cover_id is not null;

create table store_members (
    user_id uuid primary key references users on delete cascade,
    store_id uuid not null references stores on delete cascade,
    role text not null check (role in ('owner', 'staff')),
    created_at timestamptz not null
);
create index on store_members (store_id);

create table bank_changes (
    id uuid primary key,
    sequence_number bigint generated always as identity unique,
    store_id uuid not null references stores on delete cascade,
    requester_id uuid references users on delete set null,
    status text not null check (status in ('pending', 'approved', 'rejected', 'cancelled')),
    account jsonb not null,
    previous_account jsonb,
    rejection_reason text,
    created_at timestamptz not null
);
create unique index on bank_changes (store_id) where status = 'pending';
create index on bank_changes (store_id, sequence_number);
create index on bank_changes (status, sequence_number);
create index on bank_changes (requester_id);

-- team_id is a store's or a partner's id, according to team_type.
create table invitations (
    id uuid primary key,
    team_type text not null check (team_type in ('store', 'partner')),
    team_id uuid not null,
    code text not null unique,
    expires_at timestamptz not null
);
create index on invitations (team_id);
`;
