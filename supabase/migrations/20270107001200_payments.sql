-- The payments ledger. Every entry is stored, even a correction that two devices both made: what
-- counts is decided when the ledger is read, so no entry is refused for what another device did.

create table public.payments (
  like private.synced_row including all,
  kind text not null check (kind in ('payment', 'reversal', 'refund', 'write_off', 'credit', 'review')),
  client_id uuid not null,
  document_id uuid,
  amount private.cents not null check (amount > 0),
  method text check (method in ('cash', 'check', 'card', 'bank_transfer')),
  paid_on private.day not null,
  reference private.short_text,
  note private.note,
  reason text check (reason in ('mistake', 'bounced', 'chargeback')),
  detail jsonb check (jsonb_typeof(detail) = 'object' and pg_column_size(detail) <= 10000),
  group_id uuid not null,
  target_id uuid,
  check (deleted_at is null),
  foreign key (workspace_id, client_id) references public.clients (workspace_id, id),
  foreign key (workspace_id, document_id) references public.documents (workspace_id, id)
);
alter table public.payments
  add foreign key (workspace_id, target_id) references public.payments (workspace_id, id)
    deferrable initially deferred;
create index on public.payments (client_id);
create index on public.payments (document_id);
create index on public.payments (target_id) where target_id is not null;

call private.sync_table('payments', 'admin', 'append');
