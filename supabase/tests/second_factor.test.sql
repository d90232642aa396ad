-- Once a user has a verified factor, a token from a password alone gets nothing.
begin;
select plan(7);

do $$ begin
  if to_regclass('auth.mfa_factors') is null then
    create table auth.mfa_factors
      (id uuid, user_id uuid, factor_type text, status text, created_at timestamptz, updated_at timestamptz);
  end if;
end $$;

select gen_random_uuid() as person, gen_random_uuid() as workspace, gen_random_uuid() as member,
  gen_random_uuid() as logo \gset
insert into auth.users (id, email) values (:'person', :'person' || '@example.com');
select set_config('request.jwt.claim.sub', :'person', true),
  set_config('request.jwt.claims', json_build_object('sub', :'person', 'aal', 'aal1')::text, true) \gset
select public.create_workspace(:'workspace', :'member', 'Summit Roofing', 'USD', null),
  public.set_workspace_plan(:'workspace', 'professional') \gset
insert into public.brandings (id, workspace_id) values (:'workspace', :'workspace');
insert into public.files (id, workspace_id, created_by, owner_table, owner_id, variant, mime, bytes, sha256)
values (:'logo', :'workspace', :'member', 'brandings', :'workspace', 'logo', 'image/png', 1, repeat('a', 64));
insert into storage.objects (bucket_id, name)
select 'media', private.object_key(f) from public.files f where id = :'logo';
insert into auth.mfa_factors (id, user_id, factor_type, status, created_at, updated_at)
values (gen_random_uuid(), :'person', 'totp', 'unverified', now(), now());

create function pg_temp.readable() returns setof text language plpgsql as $$
declare
  relation regclass;
  any_row boolean;
begin
  for relation in
    select oid from pg_class where relkind = 'r' and has_table_privilege(oid, 'select')
      and (relnamespace = 'public'::regnamespace or oid = 'storage.objects'::regclass)
  loop
    execute format('select exists (select from %s)', relation) into any_row;
    if any_row then return next relation::text; end if;
  end loop;
end $$;
grant execute on function pg_temp.readable to authenticated;
\set everything '{workspaces,members,brandings,files,storage.objects}'

set local role authenticated;
select set_eq('select pg_temp.readable()', :'everything'::text[], 'an unfinished enrollment changes nothing');

reset role;
update auth.mfa_factors set status = 'verified' where user_id = :'person';
set local role authenticated;
select is_empty('select pg_temp.readable()', 'a password alone reads no table and no bucket');
select throws_ok(call, 'PT403', 'Sign in again to continue.', 'a password alone is refused: ' || call)
from unnest(array[
  format('select public.pull_changes(%L)', :'workspace'),
  format('select public.push_changes(%L, gen_random_uuid(), now(), ''[]'')', :'workspace'),
  format('select public.assign_numbers(%L)', :'workspace'),
  'select public.create_workspace(gen_random_uuid(), gen_random_uuid(), ''Other'', ''USD'', null)'
]) call;

select set_config('request.jwt.claims', json_build_object('sub', :'person', 'aal', 'aal2')::text, true) \gset
select set_eq('select pg_temp.readable()', :'everything'::text[], 'the second step opens it all again');

select * from finish();
rollback;
