export default /* sql */ `
create table settings (
    name text primary key,
    value jsonb not null
);

create table files (
    id uuid primary key,
    owner_id uuid references users on delete set null,
    is_public boolean not null,
    content_type text not null,
    name text,
    byte_size integer not null,
    width integer,
    height integer,
    created_at timestamptz not null
);
create index on files (owner_id) where owner_id is not null;

-- Files whose bytes may be in storage without a row in files: deleted ones, and uploads that have not committed.
create table file_removals (
    file_id uuid primary key
);

create table audit_entries (
    id bigint generated always as identity primary key,
    actor_id uuid references users on delete set null,
    action text not null,
    entity_id text not null,
    entity_label text not null,
    folded_label text not null,
    subject_user_id uuid references users on delete cascade,
    changes jsonb not null,
    reason text,
    created_at timestamptz not null
);
create index on audit_entries (actor_id, created_at, id);
create index on audit_entries (action, created_at, id);
create index on audit_entries (entity_id, created_at, id);
create index on audit_entries (subject_user_id) where subject_user_id is not null;

create table idempotency_keys (
    user_id uuid not null references users on delete cascade,
    key text not null,
    fingerprint text not null,
    result jsonb,
    created_at timestamptz not null,
    primary key (user_id, key)
);

create table job_runs (
    name text primary key,
    last_started_at timestamptz not null,
    last_duration_ms integer not null,
    last_succeeded_at timestamptz,
    last_processed_count integer,
    last_failed_at timestamptz,
    last_error text,
    failure_count integer not null default 0
);

-- The layout that rate-limiter-flexible requires.
create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
);

-- The layout that @socket.io/postgres-adapter requires.
create unlogged table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
);
`;
