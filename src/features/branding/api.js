import { readColor } from '#invoicing/paper/colors.js';
import { brandingOf, keptLook, lookOf, settingsOf } from '#invoicing/paper/look.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { planRefusal } from '../../shared/access/access';

const ownRow = (reader, table) => reader.get(table, reader.workspaceId);

/** The `business_settings` values with defaults filled in: 30 days, no tax, the locale's paper. */
export async function readSettings(reader) {
  const row = await ownRow(reader, 'business_settings');
  return settingsOf({ ...row, locale: row?.locale ?? reader.locale });
}

/** The saved branding, whether or not the plan uses it. */
export const readBranding = async (reader) => brandingOf(await ownRow(reader, 'brandings'));

/** The look that a paper made now gets; `#invoicing/paper/look.js` gives its shape. */
export const currentLook = async (reader) =>
  lookOf({
    workspace: await ownRow(reader, 'workspaces'),
    settings: await readSettings(reader),
    branding: await readBranding(reader),
  });

/** The look that a sent document keeps; null until it is sent. */
export const readKeptLook = async (reader, documentId) =>
  keptLook(
    await reader.rows('document_events', 'select * from {document_events} where documentId = ?', [
      documentId,
    ]),
  );

/** Whether a document was sent with another look or other business details than today's. */
export async function looksDated(reader, documentId) {
  const kept = await readKeptLook(reader, documentId);
  if (!kept) return false;
  return Object.entries(await currentLook(reader)).some(([key, value]) => value !== kept[key]);
}

/** Gives a sent document today's look and business details. */
export const refreshLook = (store, documentId) =>
  store.write(async (tx) => {
    const { number } = await tx.get('documents', documentId);
    return tx.insert(
      'document_events',
      { documentId, kind: 'restyled', day: tx.today(), look: await currentLook(tx) },
      { action: 'restyled', label: number },
    );
  });

/** All that Business details and Branding edit, flat, with `logo` and `signature` as `files` rows. */
export async function readProfile(reader) {
  const { name, currency } = await ownRow(reader, 'workspaces');
  const values = {
    name,
    currency,
    ...(await readSettings(reader)),
    ...(await readBranding(reader)),
  };
  // During a first sync a file's row may still be on its way, and saving must not drop it.
  const fileAt = async (id) =>
    id && ((await reader.get('files', id)) ?? { id, ownerId: reader.workspaceId });
  return {
    ...values,
    logo: await fileAt(values.logoFileId),
    signature: await fileAt(values.signatureFileId),
  };
}

/** Saves a workspace's one row of `table`. A `file` of null clears `column`; undefined leaves it. */
async function saveOwnRow(tx, table, values, column, file) {
  const id = tx.workspaceId;
  await tx.save(table, { ...values, id, [column]: file && file.id });
  if (file && !file.ownerId && !(await tx.get('files', file.id))) {
    await tx.insert('files', { ...file, ownerTable: table, ownerId: id });
  }
}

const saveSettings = (tx, { signature, ...settings }) =>
  saveOwnRow(tx, 'business_settings', settings, 'signatureFileId', signature);

/** Saves the workspace's `name`, a `signature` file and any columns of `business_settings`. */
export const saveBusiness = (store, { name, ...settings }) =>
  store.write(async (tx) => {
    await tx.update('workspaces', tx.workspaceId, { name });
    await saveSettings(tx, settings);
  });

function colorIn(values, field) {
  if (values[field] === undefined) return undefined;
  const color = readColor(values[field]);
  if (!color) throw new Refusal(t('branding.color.unreadable'), { field });
  return color;
}

/** Saves a `logo` file and any columns of `brandings`, together with `settings` if they are given. */
export const saveBranding = (store, { logo, ...branding }, settings) =>
  store.write(async (tx) => {
    if (!tx.access.has('branding')) throw planRefusal('branding');
    const colors = {
      primaryColor: colorIn(branding, 'primaryColor'),
      accentColor: colorIn(branding, 'accentColor'),
    };
    await saveOwnRow(tx, 'brandings', { ...branding, ...colors }, 'logoFileId', logo);
    if (settings) await saveSettings(tx, settings);
  });
