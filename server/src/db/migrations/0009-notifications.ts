export default /* sql */ `
create table notifications (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    kind text not null,
    title jsonb not null,
    body jsonb not null,
    target jsonb not null,
    subject_user_id uuid references users on delete cascade,
    is_silent boolean not null default false,
    -- Set with the notification and cleared when its mail job is queued, so that a checkout pays for no job insert.
    is_mail_pending boolean not null default false,
    read_at timestamptz,
    created_at timestamptz not null
);
create index on notifications (user_id, created_at, sequence_number);
create index on notifications (user_id) where read_at is null;
create index on notifications (subject_user_id) where subject_user_id is not null;
create index on notifications (sequence_number) where is_mail_pending;

-- A user without a row has every kind and order mail switched on.
create table notification_settings (
    user_id uuid primary key references users on delete cascade,
    silent_kinds text[] not null,
    is_order_mail_enabled boolean not null
);
`;
