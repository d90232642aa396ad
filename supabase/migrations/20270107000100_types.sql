-- The private schema, which the API does not serve, and the column types that tables share.

create schema private;
grant usage on schema private to authenticated, service_role;

create domain private.short_text as text check (char_length(value) <= 200);
create domain private.address as text check (char_length(value) <= 1000);
create domain private.note as text check (char_length(value) <= 10000);
create domain private.email as text check (char_length(value) <= 320);
create domain private.code as text check (char_length(value) <= 40);
create domain private.color as text check (value ~ '^#[0-9A-Fa-f]{6}$');
create domain private.sha256 as text check (char_length(value) = 64 and value !~ '[^0-9a-f]');
create domain private.cents as bigint check (abs(value) <= 99999999999);
create domain private.quantity as numeric check (abs(value) <= 999999999.99 and scale(value) <= 6);
create domain private.percent as numeric check (value between 0 and 100 and min_scale(value) <= 4);

-- Postgres also takes 'infinity' and years that no device can read back.
create domain private.day as date check (value between '0001-01-01' and '9999-12-31');
create domain private.instant as timestamptz(3)
  check (value between '0001-01-01 00:00Z' and '9999-12-31 00:00Z');

-- The columns that every synced table starts with: `like private.synced_row including all`.
create table private.synced_row (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null,
  revision bigint not null default 0,
  -- The device that wrote this version, and the version's place among that device's changes.
  device_id uuid,
  device_sequence bigint,
  -- When each device last made an edit that this version still carries.
  device_edits jsonb,
  created_at private.instant not null default now(),
  created_by uuid,
  edited_at private.instant not null default now(),
  deleted_at private.instant,
  -- References name the workspace too, so that no row can point into another.
  unique (id, workspace_id)
);

create function private.is_list(p_list jsonb, p_most integer, p_items jsonpath) returns boolean
language plpgsql immutable strict set search_path = '' as $$
begin
  return jsonb_typeof(p_list) = 'array'
    and jsonb_array_length(p_list) <= p_most
    and jsonb_array_length(p_list) = jsonb_array_length(jsonb_path_query_array(p_list, p_items));
end $$;
