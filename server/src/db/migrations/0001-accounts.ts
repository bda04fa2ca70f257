export default /* sql */ `
create extension if not exists pg_trgm;

-- Erasure deletes the users row, so every reference to it either cascades or is set to null.
create table users (
    id uuid primary key,
    phone text constraint users_phone_key unique,
    email text constraint users_email_key unique,
    is_phone_verified boolean not null default false,
    is_email_verified boolean not null default false,
    password_hash text not null,
    display_name text not null,
    folded_name text not null,
    is_admin boolean not null default false,
    tier text not null default 'RETAIL' check (tier in ('RETAIL', 'C04', 'C03', 'C02', 'C01')),
    tier_hold_until date,
    spend12m bigint not null default 0,
    business_type text,
    language text not null default 'vi',
    vat jsonb,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    created_at timestamptz not null,
    check (phone is not null or email is not null)
);
create index on users (created_at, id);
create index on users (deletion_requested_at) where deletion_requested_at is not null;
create index on users (id) where is_admin;

create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    device_name text,
    push_token text unique,
    generation integer not null default 1,
    previous_generation integer,
    refreshed_at timestamptz not null,
    created_at timestamptz not null
);
create index on sessions (user_id);

create table verification_codes (
    user_id uuid not null references users on delete cascade,
    purpose text not null,
    login text not null,
    code_hash text not null,
    attempt_count integer not null default 0,
    expires_at timestamptz not null,
    primary key (user_id, purpose)
);
`;
