-- Evidence. It arrives sealed, and its time, place, author and hash never change.

create table public.evidence (
  like private.synced_row including all,
  project_id uuid not null,
  type text not null check (type in ('photo', 'video')),
  source text not null check (source in ('camera', 'import')),
  captured_at private.instant not null,
  utc_offset_minutes integer not null check (abs(utc_offset_minutes) <= 1080),
  location_state text check (location_state in ('off', 'located', 'unavailable')),
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  sha256 private.sha256 not null,
  width integer,
  height integer,
  duration_ms integer,
  stage text check (stage in ('before', 'during', 'after')),
  annotations jsonb not null default '[]' check (
    private.is_list(annotations, 500, 'strict $[*] ? (@.type() == "object")')
    and pg_column_size(annotations) <= 8000000),
  note private.note,
  constraint evidence_size_check check (least(width, height, duration_ms) >= 0),
  constraint evidence_place_check check (case when location_state = 'located'
    then (abs(lat) <= 90 and abs(lng) <= 180) is true and accuracy_m between 0 and 1e8
    else num_nonnulls(lat, lng, accuracy_m) = 0 end),
  foreign key (workspace_id, project_id) references public.projects (workspace_id, id)
);
create index on public.evidence (project_id);

call private.sync_table('evidence', 'project', p_project_columns => '{project_id}',
  p_fixed => '{type,source,captured_at,utc_offset_minutes,location_state,lat,lng,accuracy_m,sha256}');
