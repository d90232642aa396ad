-- Every workspace sends through the operator's one SMTP account, so each has an hourly allowance.

create table private.mail_allowances (
  workspace_id uuid primary key references public.workspaces on delete cascade,
  hour_began_at timestamptz not null default now(),
  used integer not null default 1
);
alter table private.mail_allowances enable row level security;

create function public.claim_mail_allowance(p_workspace_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare used_now integer;
begin
  if (p_workspace_id in (select private.admin_workspaces())) is not true then
    raise exception 'Only an admin can send e-mail.' using errcode = 'PT403';
  end if;
  delete from private.mail_allowances
  where workspace_id = p_workspace_id and hour_began_at <= now() - interval '1 hour';
  insert into private.mail_allowances as a (workspace_id) values (p_workspace_id)
  on conflict (workspace_id) do update set used = a.used + 1
  returning used into used_now;
  if used_now > 100 then
    raise exception 'A workspace can send 100 e-mails an hour. Try again later.'
      using errcode = 'PT409', hint = 'mailLimit';
  end if;
end $$;

revoke all on function public.claim_mail_allowance from public, anon;
grant execute on function public.claim_mail_allowance to authenticated;
