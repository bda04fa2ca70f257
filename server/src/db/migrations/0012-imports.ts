export default /* sql */ `
create table imports (
    id uuid primary key,
    kind text not null,
    store_id uuid references stores on delete cascade check ((kind = 'listings') = (store_id is not null)),
    file_id uuid not null references files,
    file_name text not null,
    sheets jsonb not null,
    layouts jsonb not null,
    status text not null check (status in ('uploaded', 'checking', 'previewed', 'applying', 'applied', 'failed')),
    progress_percent integer not null default 0,
    counts jsonb,
    failure_text text,
    actor_id uuid references users on delete set null,
    created_at timestamptz not null
);
create index on imports (actor_id);

-- No foreign key, which would be checked for each of up to 200,000 rows.
create table import_rows (
    import_id uuid not null,
    outcome text not null,
    position integer not null,
    result jsonb not null,
    primary key (import_id, outcome, position)
);
`;
