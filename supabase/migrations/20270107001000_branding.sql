-- Business details and branding. Each has at most one row, whose id is the workspace's.
-- A file is saved after the row that owns it, so references to files are checked late.

create table public.business_settings (
  like private.synced_row including all,
  address private.address,
  phone private.short_text,
  email private.email,
  license_number private.short_text,
  tax_id private.short_text,
  payment_instructions private.note,
  locale private.code,
  paper text check (paper in ('letter', 'a4')),
  default_tax_rate private.percent,
  default_terms_days integer check (default_terms_days between 0 and 3650),
  default_deposit_percent private.percent,
  default_late_fee_percent private.percent,
  default_notes private.note,
  standard_terms private.note,
  footer text check (char_length(footer) <= 500),
  signature_file_id uuid,
  check (id = workspace_id),
  foreign key (workspace_id, signature_file_id) references public.files (workspace_id, id)
    deferrable initially deferred
);

create table public.brandings (
  like private.synced_row including all,
  logo_file_id uuid,
  logo_size text check (logo_size in ('small', 'medium', 'large')),
  logo_tone text check (logo_tone in ('dark', 'light')),
  primary_color private.color,
  accent_color private.color,
  template_id text check (template_id in ('classic', 'modern', 'compact')),
  photos_per_row integer check (photos_per_row between 1 and 6),
  check (id = workspace_id),
  foreign key (workspace_id, logo_file_id) references public.files (workspace_id, id)
    deferrable initially deferred
);

call private.sync_table('business_settings', 'admin');
call private.sync_table('brandings', 'all');
