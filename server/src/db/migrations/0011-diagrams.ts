export default /* sql */ `
-- Copies share an image, and an upload precedes its save, so unused images are deleted later.
create table diagram_images (
    file_id uuid primary key references files on delete cascade,
    last_used_at timestamptz not null
);

-- The author's working copy. Publishing copies it to diagrams and diagram_rows, which hold only what buyers see.
create table diagram_drafts (
    id uuid primary key,
    model_code text not null references model_codes,
    section text not null check (section in ('engine', 'frame')),
    group_code text not null,
    name text not null,
    folded_name text not null,
    sort_key text collate "C" not null,
    image_id uuid references files,
    spots jsonb not null default '[]',
    rows jsonb not null default '[]',
    needs_review boolean not null default false,
    version integer not null default 1,
    updated_at timestamptz not null,
    constraint diagram_drafts_group_key unique (model_code, group_code)
);
create index on diagram_drafts (model_code, sort_key, id);
create index on diagram_drafts (image_id);

create table diagrams (
    id uuid primary key references diagram_drafts on delete cascade,
    draft_version integer not null,
    model_code text not null references model_codes,
    section text not null,
    group_code text not null,
    name text not null,
    folded_name text not null,
    sort_key text collate "C" not null,
    image_id uuid not null references files,
    spots jsonb not null,
    part_count integer not null
);
create index on diagrams (model_code, sort_key, id);
create index on diagrams (image_id);

create table diagram_rows (
    diagram_id uuid not null references diagrams on delete cascade,
    row_index integer not null,
    callout_no integer not null check (callout_no > 0),
    part_no text not null,
    part_key text collate "C" not null,
    name text not null,
    folded_name text not null,
    quantity integer not null check (quantity > 0),
    note text not null,
    primary key (diagram_id, row_index)
);
create index on diagram_rows (part_key);
`;
