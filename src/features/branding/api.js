import { brandingOf, lookOf, settingsOf } from '#invoicing/paper/look.js';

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
