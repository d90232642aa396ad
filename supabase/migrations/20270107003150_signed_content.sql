-- A sign-off recorded offline can reach the server after another device's edit of the same document.
-- This trigger resets the row to the first sign-off's content and reports the lost edit to that
-- device. `private.apply_change` handles the opposite order.
create function private.restore_signed_content() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  stored_row public.documents;
  signed_row public.documents;
  signed_content jsonb;
  signed_columns jsonb;
begin
  select * into stored_row from public.documents
  where id = new.document_id and workspace_id = new.workspace_id;
  select content into signed_content from public.signoffs
  where document_id = new.document_id order by created_at, id limit 1;

  -- The field names are SIGNED_FIELDS in functions/_shared/invoicing/ledger/content.js.
  select coalesce(jsonb_object_agg(column_name, signed_content -> field_name), '{}') into signed_columns
  from (values
    ('clientId', 'client_id'), ('projectId', 'project_id'), ('issueDate', 'issue_date'),
    ('termsDays', 'terms_days'), ('taxRate', 'tax_rate'), ('depositPercent', 'deposit_percent'),
    ('lateFeePercent', 'late_fee_percent'), ('notes', 'notes'), ('lines', 'lines'),
    ('evidenceIds', 'evidence_ids'), ('signatureFileId', 'signature_file_id')
  ) signed_fields (field_name, column_name)
  where signed_content ? field_name;

  signed_row := jsonb_populate_record(stored_row, signed_columns);
  if signed_row is distinct from stored_row then
    perform private.update_row('documents', stored_row.id, signed_columns);
    if stored_row.device_id is not null then
      perform private.report_lost_edit(new.workspace_id, stored_row.device_id, 'documents', stored_row.id);
    end if;
  end if;
  return null;
end $$;

create trigger restore_signed_content after insert on public.signoffs
  for each row execute function private.restore_signed_content();

revoke all on function private.restore_signed_content from public, anon, authenticated;
