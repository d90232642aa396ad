import { OWING_STATUSES } from '#invoicing/ledger/status.js';
import { LIMITS } from '#invoicing/limits.js';
import {
  cents,
  day,
  decimal,
  fixed,
  id,
  instant,
  integer,
  json,
  listOf,
  name,
  note,
  oneOf,
  required,
  serverOwned,
  text,
} from '../columns';
import { settledColumns } from './payments';

const number = text(40);

// SQLite uses a partial index only for a query that repeats its condition word for word.
export const LISTED = 'deletedAt is null and status is not null';
export const HAS_EVIDENCE = "evidenceIds != '[]'";
export const WITH_CLIENT = `status in (${OWING_STATUSES.map((status) => `'${status}'`)})`;

export const documentTables = {
  documents: {
    audience: 'admin',
    columns: {
      kind: required(fixed(oneOf('estimate', 'invoice'))),
      // Null while the document has only its provisional number. On Free the device sets it.
      number: serverOwned(number),
      provisionalNumber: fixed(number),
      previousNumber: serverOwned(number),
      // The device's calendar day at creation, which the Free limit counts by.
      createdOn: required(fixed(day)),
      clientId: required(id),
      projectId: id,
      issueDate: required(day),
      termsDays: required(integer),
      taxRate: required(decimal),
      depositPercent: decimal,
      lateFeePercent: decimal,
      notes: note,
      // Each is { id, description, quantity, unitPrice, taxable, inventoryItemId }.
      lines: listOf(LIMITS.lines),
      evidenceIds: listOf(LIMITS.evidencePerDocument),
      signatureFileId: id,
      sourceEstimateId: fixed(id),
    },
    local: settledColumns,
    label: (document) => document.number ?? document.provisionalNumber,
    search: (document) => [document.number, document.provisionalNumber, document.previousNumber],
    indexes: [
      '(kind, createdOn)',
      '(kind, cast(substr(number, 5) as integer))',
      '(clientId, issueDate, createdAt)',
      '(projectId, issueDate, createdAt)',
      '(sourceEstimateId) where sourceEstimateId is not null',
      `(id, evidenceIds) where ${HAS_EVIDENCE}`,
      // These two cover the searched columns, so a search reads no document's lines.
      `(kind, issueDate, createdAt, clientId, projectId, searchText) where ${LISTED}`,
      `(kind, status, issueDate, createdAt, clientId, projectId, searchText) where ${LISTED}`,
      `(kind, issueDate, createdAt) where ${LISTED} and ${WITH_CLIENT}`,
      `(kind, dueDate, createdAt) where ${LISTED} and ${WITH_CLIENT}`,
    ],
  },

  // See src/features/documents/drafts.js.
  document_drafts: {
    sql: [
      'create table if not exists {document_drafts} (start text primary key, typed text not null)',
    ],
  },

  document_events: {
    audience: 'admin',
    mode: 'append',
    columns: {
      documentId: required(id),
      // The first of each kind counts, except `restyled`, of which the last does.
      kind: required(oneOf('sent', 'viewed', 'void', 'late_fee', 'waiver', 'restyled')),
      day: required(day),
      amount: cents,
      // On `sent` and `restyled`: the look and business details that the document keeps.
      look: json,
    },
    label: () => null,
    indexes: ['(documentId)'],
  },

  signoffs: {
    audience: 'admin',
    mode: 'append',
    columns: {
      documentId: required(id),
      signerName: required(name),
      decision: required(oneOf('approved', 'declined')),
      comment: note,
      channel: required(oneOf('portal', 'in_person')),
      signatureFileId: id,
      signedAt: required(instant),
      // The document's fields as the client saw them.
      content: required(json),
    },
    label: (signoff) => signoff.signerName,
    indexes: ['(documentId)'],
  },
};
