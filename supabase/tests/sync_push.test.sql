-- What `push_changes` does with a device that cannot be trusted.
begin;
select plan(19);

create function pg_temp.id(name text) returns uuid language sql as $$ select md5(name)::uuid $$;

-- Pushes one save of one row, and gives the refusal's code or 'accepted'.
create function pg_temp.push(target text, name text, sent jsonb, save text default null)
returns text language sql as $$
  select coalesce(public.push_changes(pg_temp.id('ours'), pg_temp.id('device'), now(), jsonb_build_array(
    jsonb_build_object('id', coalesce(pg_temp.id(save), gen_random_uuid()), 'changes', jsonb_build_array(
      jsonb_build_object('id', gen_random_uuid(), 'table', target,
        'sequence', (extract(epoch from clock_timestamp()) * 1e6)::bigint,
        'row', jsonb_build_object('id', pg_temp.id(name), 'created_at', now(), 'edited_at', now()) || sent)))
  )) #>> '{refused,0,code}', 'accepted')
$$;

insert into auth.users (id, email) values (pg_temp.id('user'), 'push@example.com');
insert into workspaces (id, name, currency, plan) values
  (pg_temp.id('ours'), 'Ours', 'USD', 'professional'), (pg_temp.id('theirs'), 'Theirs', 'USD', 'premium');
insert into members (id, workspace_id, user_id, role, status, joined_at) values
  (pg_temp.id('founder'), pg_temp.id('ours'), null, 'admin', 'active', now() - interval '1 day'),
  (pg_temp.id('me'), pg_temp.id('ours'), pg_temp.id('user'), 'admin', 'active', now());
insert into clients (id, workspace_id, name) values (pg_temp.id('their client'), pg_temp.id('theirs'), 'Lee');

do $$ begin
  perform set_config('request.jwt.claim.sub', pg_temp.id('user')::text, true);
  perform set_config('request.jwt.claims', json_build_object('sub', pg_temp.id('user'))::text, true);
end $$;
set local role authenticated;

select is(pg_temp.push('clients', 'client', '{"name": "Dana", "edited_at": "2999-01-01Z"}', 'first'), 'accepted');
select ok((select edited_at < now() + interval '1 minute' from clients), 'no edit is later than the server’s now');
select results_eq('select action::text, created_by from activity_entries', $$values ('created', pg_temp.id('me'))$$,
  'a change is logged although the device left that out');
select is(pg_temp.push('clients', 'client', '{"name": "Again"}', 'first'), 'accepted');
select is((select name::text from clients), 'Dana', 'a repeated save applies nothing');

select is(pg_temp.push('clients', 'forged', jsonb_build_object('name', 'X', 'created_by', pg_temp.id('founder'))),
  'refused', 'nobody else can be named as the author');
select is(pg_temp.push('clients', 'their client', '{"name": "Taken"}'), 'invalid',
  'another workspace’s row cannot be taken over');
select is(pg_temp.push('workspaces', 'theirs', '{"name": "Taken"}'), 'refused', 'nor the workspace itself');
select is(pg_temp.push('members', 'founder', '{"status": "removed"}'), 'refused', 'members are the server’s');
select is(pg_temp.push('activity_entries', 'entry', '{}'), 'refused', 'and so is the log');
select is(pg_temp.push('signoffs', 'signoff', '{"channel": "portal"}'), 'refused', 'and a portal sign-off');
select is(pg_temp.push('brandings', 'ours', jsonb_build_object('logo_file_id', pg_temp.id('nothing'))), 'parent',
  'a reference that is checked late refuses its own save, not the batch');
select is(pg_temp.push('expenses', 'expense', '{}'), 'plan', 'expenses need Premium');
select is(pg_temp.push('evidence', 'photo', '{"lat": 1}'), 'plan', 'and so do coordinates');

reset role;
insert into members (workspace_id, role, status, joined_at)
select pg_temp.id('ours'), 'field', 'active', now() - interval '1 hour' from generate_series(1, 9);
select is(pg_temp.push('clients', 'client', '{"name": "Eleventh"}'), 'plan', 'the eleventh member is read-only');
select is(pg_temp.push('payments', 'payment', jsonb_build_object('kind', 'payment', 'amount', 100,
    'paid_on', current_date, 'client_id', pg_temp.id('client'), 'group_id', pg_temp.id('payment'))),
  'accepted', 'but can record a payment');

delete from members where workspace_id = pg_temp.id('ours') and id <> pg_temp.id('me');
do $$ begin perform set_workspace_plan(pg_temp.id('ours'), 'free'); end $$;
select is(pg_temp.push('clients', 'client', '{"name": "Queued"}'), 'accepted',
  'a device that has not heard of a downgrade still uploads');
do $$ begin perform pull_changes(pg_temp.id('ours'), pg_temp.id('device'), p_known_plan => 'free'); end $$;
select is(pg_temp.push('clients', 'client', '{"name": "Later"}'), 'plan', 'and no longer once it has');

select throws_ok($$select push_changes(pg_temp.id('theirs'), null, now(), '[]')$$, 'PT403', null,
  'a stranger cannot push');

select * from finish();
rollback;
