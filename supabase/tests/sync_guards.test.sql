-- What holds for every writer, the database's owner included.
begin;
select plan(30);

create function pg_temp.id(name text) returns uuid language sql as $$ select md5(name)::uuid $$;

insert into workspaces (id, name, currency, plan) values
  (pg_temp.id('ours'), 'Ours', 'USD', 'premium'), (pg_temp.id('theirs'), 'Theirs', 'USD', 'premium');
insert into members (id, workspace_id, role, status)
values (pg_temp.id('stranger'), pg_temp.id('theirs'), 'admin', 'active');
insert into clients (id, workspace_id, name) values
  (pg_temp.id('client'), pg_temp.id('ours'), 'Dana'), (pg_temp.id('their client'), pg_temp.id('theirs'), 'Lee');
insert into projects (id, workspace_id, client_id, name, status)
values (pg_temp.id('project'), pg_temp.id('ours'), pg_temp.id('client'), 'Elm', 'active');
insert into evidence (id, workspace_id, project_id, type, source, captured_at, utc_offset_minutes, sha256)
values (pg_temp.id('photo'), pg_temp.id('ours'), pg_temp.id('project'), 'photo', 'camera', now(), 0, repeat('a', 64));
insert into documents (id, workspace_id, client_id, kind, number, created_on, issue_date, terms_days, tax_rate)
select pg_temp.id(name), pg_temp.id(workspace), pg_temp.id(client), 'invoice', 'INV-0001', now(), now(), 30, 8.25
from (values ('invoice', 'ours', 'client'), ('their invoice', 'theirs', 'their client')) v (name, workspace, client);
insert into payments (id, workspace_id, client_id, document_id, kind, amount, paid_on, group_id)
values (pg_temp.id('payment'), pg_temp.id('ours'), pg_temp.id('client'), pg_temp.id('invoice'),
  'payment', 99999999999, now(), pg_temp.id('payment'));
insert into activity_entries (id, workspace_id, action, entity_type)
values (pg_temp.id('entry'), pg_temp.id('ours'), 'created', 'clients');

create function pg_temp.edit(target text, name text, changes text) returns text language sql as $$
  select format('update %I set %s where id = %L', target, changes, pg_temp.id(name))
$$;
create function pg_temp.with_lines(count integer, quantity text) returns text language sql as $$
  select pg_temp.edit('documents', 'invoice', format('lines = %L',
    jsonb_agg(jsonb_build_object('quantity', quantity, 'unitPrice', '-40.01'))))
  from generate_series(1, count)
$$;
create function pg_temp.add_original(workspace text, hash text) returns text language sql as $$
  select format('insert into files (workspace_id, owner_table, owner_id, variant, mime, bytes, sha256)
    values (%L, ''evidence'', %L, ''original'', ''image/jpeg'', 1, %L)',
    pg_temp.id(workspace), pg_temp.id('photo'), repeat(hash, 64))
$$;

select is_empty($$
  select from private.synced_tables, unnest('{anon,authenticated,service_role}'::text[]) role
  where has_table_privilege(role, name, 'insert, update, delete, truncate')
$$, 'no API role writes a table directly');
select is_empty($$
  select from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity
$$, 'every table has policies switched on');
select is_empty($$
  select conname from pg_constraint
  where contype = 'f' and connamespace = 'public'::regnamespace and cardinality(conkey) = 1
    and confrelid not in ('workspaces'::regclass, 'auth.users'::regclass, 'private.plans'::regclass)
$$, 'every reference between rows names the workspace');

select throws_ok(pg_temp.edit('projects', 'project', $$client_id = pg_temp.id('their client')$$),
  '23503', null, 'a project cannot point into another workspace');
select throws_ok(pg_temp.add_original('theirs', 'a'), '23503', null, 'nor can a file');
select throws_ok(
  pg_temp.edit('documents', 'their invoice', $$evidence_ids = jsonb_build_array(pg_temp.id('photo'))$$),
  'PT403', null, 'nor a document’s evidence');
select throws_ok($$
  insert into clients (workspace_id, name, created_by) values (pg_temp.id('ours'), 'X', pg_temp.id('stranger'))
$$, '23503', null, 'nor an author');

select throws_ok(pg_temp.edit('payments', 'payment', 'amount = 1'), 'PT409', null, 'a payment never changes');
select throws_ok($$delete from payments where id = pg_temp.id('payment')$$, 'PT409', null, 'or goes');
select throws_ok(pg_temp.edit('activity_entries', 'entry', $$label = 'X'$$), 'PT409', null,
  'a log entry never changes');
select throws_ok($$delete from activity_entries where id = pg_temp.id('entry')$$, 'PT409', null, 'or goes');

select throws_ok(pg_temp.edit('evidence', 'photo', changes), 'PT409', null, 'sealed evidence refuses ' || changes)
from unnest(array[
  $$captured_at = '2020-01-01'$$, $$sha256 = repeat('b', 64)$$, $$location_state = 'located', lat = 1, lng = 1$$
]) changes;
select throws_ok(pg_temp.add_original('ours', 'b'), 'PT409', null, 'an original has the sealed hash');
select lives_ok(pg_temp.add_original('ours', 'a'), 'and is taken when it does');

select throws_ok(pg_temp.edit('documents', 'invoice', $$number = 'INV-0002'$$), 'PT409', null,
  'a final number never changes');
select throws_ok(pg_temp.edit('documents', 'their invoice', 'deleted_at = now()'), 'PT409', null,
  'a numbered document is never deleted');

select lives_ok(pg_temp.with_lines(500, '2.123456'), '500 lines with six decimals fit');
select throws_ok(pg_temp.with_lines(501, '1'), '23514', null, '501 lines do not');
select throws_ok(pg_temp.with_lines(1, '1e3'), '23514', null, 'nor a quantity that is no plain decimal');
select lives_ok(pg_temp.edit('clients', 'client', $$name = repeat('王', 200)$$), 'a name of 200 characters fits');
select throws_ok(pg_temp.edit('clients', 'client', $$name = repeat('a', 201)$$), '23514', null, '201 do not');
select throws_ok(pg_temp.edit('documents', 'invoice', $$tax_rate = 'NaN'$$), '23514', null, 'a rate is a number');
select throws_ok('select 100000000000::private.cents', '23514', null, 'amounts end at 999,999,999.99');

select is((select client_name::text from projects where id = pg_temp.id('project')), repeat('王', 200),
  'a project follows its client’s name');
select is((select revision from payments where id = pg_temp.id('payment')),
  (select revision from activity_entries where id = pg_temp.id('entry')), 'rows saved together share a revision');

update documents set evidence_ids = jsonb_build_array(pg_temp.id('photo')) where id = pg_temp.id('invoice');
insert into document_events (workspace_id, document_id, kind, day)
values (pg_temp.id('ours'), pg_temp.id('invoice'), 'sent', now());
select throws_ok(pg_temp.edit('evidence', 'photo', 'deleted_at = now()'), 'PT409', null,
  'evidence on a sent document is never deleted');

select lives_ok($$delete from workspaces where id = pg_temp.id('ours'); set constraints all immediate$$,
  'a whole workspace can go');
select is_empty($$select from payments where id = pg_temp.id('payment')$$, 'and takes its ledger with it');

select * from finish();
rollback;
