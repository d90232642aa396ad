import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { planRefusal, readAccess } from '../../shared/access/access';
import { invoiceFits, readOnlyRefusal } from '../../shared/access/planLimits';
import { nextNumber } from '../../shared/db/numbering';
import { dropDraft } from './drafts';
import { keepsClient, readDefaults, requireSettlement } from './read';
import { contentProblem, editProblem, refuseIf } from './rules';

/** The refusal that a new document of this kind would meet, or null. */
export async function roomRefusal(reader, kind) {
  const access = await readAccess(reader);
  const full = kind === 'invoice' && !(await invoiceFits(reader, access));
  return full ? planRefusal('invoicesPerMonth') : readOnlyRefusal(reader, access);
}

/** Refuses before the editor opens, so that nobody types a document that cannot be saved. */
export async function checkRoomFor(store, kind) {
  const refusal = await roomRefusal(store, kind);
  if (refusal) throw refusal;
}

/** Without repeats and without what was deleted. Evidence that has yet to arrive here stays. */
async function attachable(tx, evidenceIds) {
  const deleted = await tx.all(
    'select id from {evidence} where id in (select value from json_each(?)) and deletedAt is not null',
    [JSON.stringify(evidenceIds)],
  );
  return [...new Set(evidenceIds)].filter((id) => !deleted.some((row) => row.id === id));
}

/** A draft can outlive the client or project that it names. */
async function checkParties(tx, values) {
  for (const [field, table] of Object.entries({ clientId: 'clients', projectId: 'projects' })) {
    const party = await tx.get(table, values[field]);
    if (party?.deletedAt)
      throw new Refusal(t('documents.deletedParty', { name: party.name }), { field });
  }
}

export async function insertDocument(tx, values) {
  refuseIf(contentProblem(values));
  const numbers = await nextNumber(tx, values.kind);
  return tx.insert('documents', { ...values, ...numbers, createdOn: tx.today() });
}

async function updateDocument(tx, { id, ...changes }) {
  const settlement = await requireSettlement(tx, id);
  const edited = { ...settlement.document, ...changes };
  refuseIf(editProblem(settlement) ?? contentProblem(edited));
  if (edited.clientId !== settlement.document.clientId && keepsClient(settlement)) {
    throw new Refusal(t('documents.locked.client'), { field: 'clientId' });
  }
  return tx.update('documents', id, changes);
}

/**
 * Changes the given fields of the document `values.id` or, without an id, adds one from `kind`,
 * `clientId`, `lines` and the business's defaults. `values.signature` is a `SignatureField`'s value.
 * The draft of the editor `start` goes in the same write, so a restart cannot offer it again.
 */
export const saveDocument = (store, { signature, ...values }, start) =>
  store.write(async (tx) => {
    await checkParties(tx, values);
    const fields = {
      ...values,
      ...(values.evidenceIds && { evidenceIds: await attachable(tx, values.evidenceIds) }),
      ...(signature !== undefined && { signatureFileId: signature?.id ?? null }),
    };
    const document = values.id
      ? await updateDocument(tx, fields)
      : await insertDocument(tx, { ...(await readDefaults(tx)), ...fields });
    if (signature && !signature.ownerId) {
      await tx.insert('files', { ...signature, ownerTable: 'documents', ownerId: document.id });
    }
    if (start) await dropDraft(tx, start);
    return document;
  });

/** Adds evidence after what the document already has. */
export const attachEvidence = (store, id, added) =>
  store.write(async (tx) => {
    const { evidenceIds } = (await requireSettlement(tx, id)).document;
    return updateDocument(tx, {
      id,
      evidenceIds: await attachable(tx, [...evidenceIds, ...added]),
    });
  });
