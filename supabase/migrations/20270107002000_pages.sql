-- Reads ranges of revisions from every synced table. These run as the caller, so the tables'
-- policies alone decide what is seen.

-- A `from` clause whose parameters are the workspace, the range, and perhaps a list of projects.
create function private.range_source(p_table private.synced_tables, p_by_project boolean) returns text
language sql immutable set search_path = '' as $$
  select format('from public.%I where workspace_id = $1 and revision > $2 and revision <= $3', p_table.name)
    || case when not p_by_project then '' else format(' and (%s)',
      coalesce(private.column_list('%I = any ($4)', p_table.project_columns, ' or '), 'false')) end
$$;

-- Cuts a range into pages of about `p_page_rows`. Each is the last revision in it and its tables.
create function private.pages_between(
  p_workspace_id uuid, p_after bigint, p_until bigint, p_projects uuid[], p_page_rows integer
) returns table (until bigint, tables text[]) language plpgsql stable set search_path = '' as $$
begin
  return query execute format($sql$
    select max(revision), array_agg(distinct name) from (
      select name, revision, (sum(size) over (order by revision) - 1)::bigint / $5 as page from (%s) counts
    ) numbered group by page order by page
  $sql$, (
    select string_agg(format('select %L::text as name, revision, count(*) as size %s group by revision',
      name, private.range_source(t, p_projects is not null)), ' union all ')
    from private.synced_tables t
  )) using p_workspace_id, p_after, p_until, p_projects, p_page_rows;
end $$;

-- One column of a page: the list of its values or, if every row has the same, just that value.
create function private.packed(p_values anyarray) returns json
language sql stable set search_path = '' as $$
  select case when p_values = array_fill(p_values[1], array[cardinality(p_values)])
    then to_json(p_values[1]) else to_json(p_values) end
$$;

-- A table's rows as packed columns by name, with the values that a device stores; `id` is always a
-- list. It is null for no rows. With `p_newest` it has only so many of the latest rows.
create function private.rows_between(
  p_table private.synced_tables, p_workspace_id uuid, p_after bigint, p_until bigint,
  p_projects uuid[], p_newest integer default null
) returns json language plpgsql stable set search_path = '' as $$
declare
  columns text;
  page json;
begin
  select string_agg(format('%L, private.packed(array_agg(%s))', attname, format(
    case coalesce(nullif(typbasetype, 0), atttypid)
      when 'timestamptz'::regtype then $sql$to_char(%I at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')$sql$
      when 'numeric'::regtype then '%I::text'
      when 'jsonb'::regtype then '%I::text'
      else '%I' end, attname)), ', ')
  into columns
  from pg_catalog.pg_attribute join pg_catalog.pg_type t on t.oid = atttypid
  where attrelid = format('public.%I', p_table.name)::regclass and attnum > 0
    and attname not in ('id', 'workspace_id', 'revision', 'device_id', 'device_sequence', 'device_edits');

  execute format(
    'select json_build_object(''id'', array_agg(id), %s) from (select * %s %s) page having count(*) > 0',
    columns, private.range_source(p_table, p_projects is not null),
    'order by created_at desc limit ' || p_newest)
  into page using p_workspace_id, p_after, p_until, p_projects;
  return page;
end $$;
