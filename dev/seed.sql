-- For local development and tests only. Never run this on a hosted project.

-- Behind the billing fake: lets an admin pick any plan without paying.
create or replace function public.dev_choose_plan(p_workspace_id uuid, p_plan text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if p_workspace_id not in (select private.admin_workspaces()) then
    raise exception 'Only an admin can change the plan.' using errcode = 'PT403';
  end if;
  perform public.set_workspace_plan(p_workspace_id, p_plan);
end $$;

revoke all on function public.dev_choose_plan from public, anon;
grant execute on function public.dev_choose_plan to authenticated;
