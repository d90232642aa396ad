import { contentOf } from '#invoicing/ledger/content.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readSettings } from '../branding/api';
import { readSettlement } from '../payments/api';
import { readProject } from '../projects/api';
import { evidenceOf, readDraft } from './drafts';

const readNumbers = (reader, id) =>
  reader.first('select id, number, provisionalNumber from {documents} where id = ?', [id]);

/** The settlement of a document that is about to be acted on. */
export async function requireSettlement(reader, id) {
  const settlement = await readSettlement(reader, id);
  if (!settlement) throw new Refusal(t('common.error.gone'));
  return settlement;
}

/** Money stays with the client who paid it, and an estimate's deposit must find its invoice. */
export const keepsClient = ({ document, timeline }) =>
  Boolean(document.sourceEstimateId) || timeline.some((line) => line.entry);

/**
 * A document as it stands, with its `settlement`, `client` and `project`, the files `signature` and
 * `clientSignature`, and the numbers of the `estimate` it came from or the `invoice` it became.
 */
export async function readDocument(reader, id) {
  const settlement = await readSettlement(reader, id);
  if (!settlement) return null;
  const { document, signoff, invoiceId } = settlement;
  return {
    ...document,
    settlement,
    client: await reader.get('clients', document.clientId),
    project: await readProject(reader, document.projectId),
    signature: await reader.get('files', document.signatureFileId),
    clientSignature: await reader.get('files', signoff?.signatureFileId),
    estimate: await readNumbers(reader, document.sourceEstimateId),
    invoice: await readNumbers(reader, invoiceId),
  };
}

/** What a new document starts with, from the business settings. */
export async function readDefaults(reader) {
  const settings = await readSettings(reader);
  return {
    issueDate: reader.today(),
    termsDays: settings.defaultTermsDays,
    taxRate: settings.defaultTaxRate,
    depositPercent: settings.defaultDepositPercent,
    lateFeePercent: settings.defaultLateFeePercent,
    notes: settings.defaultNotes,
    signatureFileId: settings.signatureFileId,
    evidenceIds: [],
  };
}

async function readNew(reader, start) {
  const { kind, projectId, clientId, copyOf } = start;
  const project = await readProject(reader, projectId);
  const original = copyOf && (await requireSettlement(reader, copyOf)).document;
  const document = {
    ...(await readDefaults(reader)),
    kind,
    projectId: project?.id ?? null,
    clientId: clientId ?? project?.clientId ?? null,
    evidenceIds: evidenceOf(start) ?? [],
    lines: [{ id: reader.newId() }],
    ...(original && { ...contentOf(original), issueDate: reader.today() }),
  };
  return { ...document, signature: await reader.get('files', document.signatureFileId) };
}

/**
 * What an editor opens with: the `document`, and the `draft` typed over it, if any. `start` has the
 * `id` of a saved document, or the `kind` of a new one and any of `projectId`, `clientId`,
 * `evidenceIds` (joined by commas) and `copyOf` (the id of a document to start from).
 */
export async function readForEditor(reader, start) {
  const document = await (start.id ? readDocument(reader, start.id) : readNew(reader, start));
  return document && { document, draft: await readDraft(reader, start) };
}
