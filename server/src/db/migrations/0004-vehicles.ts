export default /* sql */ `
create table makers (
    id integer generated always as identity primary key,
    name text not null,
    name_key text not null unique
);
-- Known from the start, so that a first price list's "Honda Vision" and "Vision" are one line.
insert into makers (name, name_key)
values ('Honda', 'honda'), ('Yamaha', 'yamaha'), ('Suzuki', 'suzuki'), ('SYM', 'sym'), ('Piaggio', 'piaggio');

create table model_lines (
    id integer generated always as identity primary key,
    maker_id integer references makers,
    name text not null,
    name_key text not null unique,
    body_style text not null default 'scooter',
    image_id uuid references files on delete set null,
    sort_order integer not null default 1000
);

create table model_codes (
    code text primary key,
    model_line_id integer not null references model_lines,
    name text not null,
    name_key text not null default '',
    year_from integer not null,
    year_to integer check (year_to >= year_from),
    engine_cc integer,
    image_id uuid references files on delete set null
);
create index on model_codes (model_line_id);

create table saved_bikes (
    id uuid not null,
    user_id uuid not null references users on delete cascade,
    model_code text not null references model_codes on delete cascade,
    nickname text not null,
    year integer,
    is_primary boolean not null,
    created_at timestamptz not null,
    -- The client chooses the id, so it is unique only within an account.
    primary key (user_id, id)
);
create index on saved_bikes (model_code);
create unique index on saved_bikes (user_id) where is_primary;
`;
