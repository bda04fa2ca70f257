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
    read_at timestamptz,
    created_at timestamptz not null
);
create index on notifications (user_id, sequence_number);
create index on notifications (subject_user_id) where subject_user_id is not null;
`;
