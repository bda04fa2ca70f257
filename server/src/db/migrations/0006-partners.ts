export default /* sql */ `
create sequence partner_numbers;

create table partners (
    id uuid primary key,
    partner_code text unique,
    name text not null,
    folded_name text not null,
    status text not null check (status in ('submitted', 'needs_info', 'certified', 'rejected', 'suspended')),
    status_reason text,
    status_changed_at timestamptz not null,
    province text not null,
    ward text not null,
    street text not null,
    phone text not null,
    opening_hours text not null,
    note text not null default '',
    installation_count integer not null default 0 check (installation_count >= 0),
    version integer not null default 1,
    created_at timestamptz not null,
    constraint partners_code_check check ((partner_code is not null) = (status in ('certified', 'suspended')))
);
create index on partners (folded_name, id);
create index on partners (province, folded_name, id);
create index on partners (ward, folded_name, id);
create index on partners (status_changed_at, id);
create index on partners (status, status_changed_at, id);

create table partner_members (
    user_id uuid primary key references users on delete cascade,
    partner_id uuid not null references partners on delete cascade,
    role text not null check (role in ('owner', 'mechanic')),
    created_at timestamptz not null
);
create index on partner_members (partner_id);

create table partner_photos (
    file_id uuid primary key references files on delete cascade,
    uploader_id uuid not null references users on delete cascade,
    partner_id uuid references partners
);
create index on partner_photos (uploader_id);
create index on partner_photos (partner_id);

create table consultants (
    id uuid primary key,
    name text not null,
    specialty text not null,
    phone text not null,
    working_hours text not null,
    sort_order integer not null,
    active boolean not null,
    search_text text not null,
    version integer not null default 1
);
create index on consultants (sort_order, id);
`;
