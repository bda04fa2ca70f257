export default /* sql */ `
create table conversations (
    id uuid primary key,
    buyer_id uuid not null references users on delete cascade,
    store_id uuid not null references stores on delete cascade,
    last_seq integer not null default 0,
    last_message_at timestamptz not null,
    buyer_read_seq integer not null default 0 check (buyer_read_seq <= last_seq),
    staff_read_seq integer not null default 0 check (staff_read_seq <= last_seq),
    buyer_unread_count integer not null default 0 check (buyer_unread_count >= 0),
    staff_unread_count integer not null default 0 check (staff_unread_count >= 0),
    is_blocked_by_buyer boolean not null default false,
    is_blocked_by_staff boolean not null default false,
    needs_reply boolean not null default false,
    -- Removing a member from the store releases that member's conversations.
    assignee_id uuid references store_members on delete set null,
    unique (buyer_id, store_id)
);
create index on conversations (store_id, last_message_at, id);
create index on conversations (store_id, last_message_at, id) where needs_reply;
create index on conversations (assignee_id, last_message_at, id) where assignee_id is not null;

create table conversation_mutes (
    user_id uuid not null references users on delete cascade,
    conversation_id uuid not null references conversations on delete cascade,
    primary key (user_id, conversation_id)
);
create index on conversation_mutes (conversation_id);

create table messages (
    conversation_id uuid not null references conversations on delete cascade,
    seq integer not null,
    side text not null check (side in ('buyer', 'staff')),
    sender_id uuid references users on delete set null,
    client_id text collate "C" not null,
    kind text not null,
    text text not null,
    photos jsonb not null default '[]',
    card jsonb,
    created_at timestamptz not null,
    primary key (conversation_id, seq),
    constraint messages_client_id_key unique (sender_id, conversation_id, client_id)
);

create table chat_photos (
    file_id uuid primary key references files on delete cascade,
    conversation_id uuid not null references conversations on delete cascade,
    is_sent boolean not null default false
);
create index on chat_photos (conversation_id);
create index on chat_photos (file_id) where not is_sent;

create table saved_replies (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    text text not null
);
create index on saved_replies (store_id, id);

create table chat_reports (
    id uuid primary key,
    conversation_id uuid not null references conversations on delete cascade,
    reporter_id uuid references users on delete set null,
    reporter_side text not null check (reporter_side in ('buyer', 'staff')),
    reason text not null,
    last_seq integer not null,
    status text not null default 'open' check (status in ('open', 'upheld', 'dismissed')),
    resolution_note text,
    created_at timestamptz not null
);
create index on chat_reports (status, id);
create index on chat_reports (conversation_id);
create index on chat_reports (reporter_id);
create unique index on chat_reports (conversation_id, reporter_side) where status = 'open';

-- A conversation has one inbox entry per recipient, which each new message replaces.
alter table notifications add column conversation_id uuid references conversations on delete cascade;
create unique index on notifications (conversation_id, user_id) where conversation_id is not null;
`;
