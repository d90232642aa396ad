-- Of the private functions so far, users may run only those that policies and the pull call.

revoke all on all routines in schema private from public, anon, authenticated;

grant execute on function
  private.caller_id, private.member_workspaces, private.admin_workspaces, private.own_members,
  private.assigned_projects, private.require_caller, private.require_member, private.require_admin,
  private.plan_of, private.plan_has, private.honored_plan
to authenticated, service_role;

grant select on private.synced_tables to authenticated;
grant execute on function
  private.column_list, private.range_source, private.pages_between, private.packed,
  private.rows_between, private.standing, private.departed, private.edits_lost, private.changes_after,
  private.note_contact
to authenticated;
