-- The list of synced tables, and two functions that read and write a row of any of them as JSON.

create table private.synced_tables (
  name text primary key,
  position integer generated always as identity,
  audience text not null check (audience in ('all', 'admin', 'project', 'self', 'owner')),
  mode text not null check (mode in ('edit', 'append', 'server')),
  project_columns text[] not null,
  fixed text[] not null,
  server_owned text[] not null
);

create function private.column_list(p_pattern text, p_columns text[], p_joint text default ', ')
returns text language sql immutable set search_path = '' as $$
  select string_agg(format(p_pattern, name), p_joint) from unnest(p_columns) name
$$;

-- The functions are generated, with a branch for each table, because dynamic SQL would be planned
-- again for every row. Call this again after adding a column to a synced table.
create procedure private.generate_row_access() language plpgsql set search_path = '' as $$
declare
  reads text;
  inserts text;
  updates text;
begin
  select
    string_agg(format(
      'when %1$L then return (select to_jsonb(t) from public.%1$I t where id = p_id);', name), E'\n'),
    string_agg(format(
      'when %1$L then insert into public.%1$I
         select * from jsonb_populate_record(null::public.%1$I, p_row);', name), E'\n'),
    string_agg(format(
      'when %1$L then update public.%1$I t set (%2$s) =
         (select %2$s from jsonb_populate_record(t, p_values)) where id = p_id;',
      name, private.column_list('%I', changeable)), E'\n')
  into reads, inserts, updates
  from private.synced_tables, lateral (
    select array_agg(attname::text) as changeable from pg_catalog.pg_attribute
    where attrelid = format('public.%I', name)::regclass and attnum > 0 and not attisdropped
      and (attname = 'revision' or mode = 'edit' and attname <> all (fixed || server_owned))
  ) columns
  where mode <> 'server';

  execute format($sql$
    create or replace function private.read_row(p_table text, p_id uuid) returns jsonb
    language plpgsql set search_path = '' as $f$ begin case p_table %s end case; end $f$;

    create or replace function private.insert_row(p_table text, p_row jsonb) returns void
    language plpgsql set search_path = '' as $f$ begin case p_table %s end case; end $f$;

    create or replace function private.update_row(p_table text, p_id uuid, p_values jsonb) returns void
    language plpgsql set search_path = '' as $f$ begin case p_table %s end case; end $f$;
  $sql$, reads, inserts, updates);
end $$;
