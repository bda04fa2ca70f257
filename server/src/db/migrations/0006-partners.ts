export default /* sql */ `
create table partners (
    id uuid primary key,
    partner_code text unique,
    name text not null,
    folded_name text not null,
    status text not null check (status in ('submitted', 'needs_info', 'certified', 'rejected', 'suspended')),
    province text not null,
    ward text not null,
    street text not null,
    phone text not null,
    created_at timestamptz not null
);

create table partner_members (
    user_id uuid primary key references users on delete cascade,
    partner_id uuid not null references partners on delete cascade,
    role text not null check (role in ('owner', 'mechanic')),
    created_at timestamptz not null
);
create index on partner_members (partner_id);
`;
