// What happens to a document after it is written. Each act adds a row, from which status follows.
import { buildSignoffContent, contentOf } from '#invoicing/ledger/content.js';
import { numberOf } from '#invoicing/numbers.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { readOnlyRefusal } from '../../shared/access/planLimits';
import { derivedId } from '../../shared/db/ids';
import { sameValue } from '../../shared/db/validate';
import { currentLook } from '../branding/api';
import { evidenceByIds } from '../evidence/api';
import { fixLateFee } from '../payments/api';
import { requireSettlement } from './read';
import { refuseIf, signoffProblem, voidProblem } from './rules';
import { insertDocument } from './save';

const addEvent = (tx, document, kind, values) =>
  tx.insert(
    'document_events',
    { documentId: document.id, kind, day: tx.today(), ...values },
    { action: kind === 'void' ? 'voided' : kind, label: numberOf(document) },
  );

async function markSent(tx, document) {
  const earlier = await tx.first(
    "select 1 from {document_events} where documentId = ? and kind = 'sent'",
    [document.id],
  );
  if (!earlier) await addEvent(tx, document, 'sent', { look: await currentLook(tx) });
}

/** A provisional document cannot be sent, yet the standard terms that were signed must stay. */
async function keepLook(tx, { id: documentId }) {
  const event = { documentId, kind: 'restyled', day: tx.today(), look: await currentLook(tx) };
  await tx.insert('document_events', event, { log: false });
}

async function checkNotReadOnly(tx, document) {
  const refusal = await readOnlyRefusal(tx, tx.access, { document });
  if (refusal) throw refusal;
}

export function checkNumbered(document) {
  if (!document.number) {
    throw new Refusal(t('documents.provisional.refusal'), { code: 'provisional' });
  }
}

/**
 * Call each time a document has gone out, as a PDF, a link or an e-mail. The first time marks it
 * sent and keeps its look; the first time that it is overdue fixes its late fee, at `shownFee` if
 * the PDF or e-mail printed one.
 */
export const recordSending = (store, id, shownFee) =>
  store.write(async (tx) => {
    const { document, status } = await requireSettlement(tx, id);
    checkNumbered(document);
    if (status === 'void') return;
    await fixLateFee(tx, id, shownFee);
    await markSent(tx, document);
  });

export const voidDocument = (store, id) =>
  store.write(async (tx) => {
    const settlement = await requireSettlement(tx, id);
    refuseIf(voidProblem(settlement));
    await checkNotReadOnly(tx, settlement.document);
    await addEvent(tx, settlement.document, 'void');
  });

/**
 * Records the client's `decision`, 'approved' or 'declined', given on this device. `shown` is the
 * document as they read it, and `signature` is a `SignatureField`'s value.
 */
export const signInPerson = (store, shown, { signerName, decision, comment, signature }) =>
  store.write(async (tx) => {
    const settlement = await requireSettlement(tx, shown.id);
    const { document } = settlement;
    refuseIf(signoffProblem(settlement));
    await checkNotReadOnly(tx, document);
    if (!sameValue(contentOf(document), contentOf(shown))) {
      throw new Refusal(t('documents.signoff.changed'));
    }
    if (decision === 'approved' && !signature) {
      throw new Refusal(t('documents.signoff.signFirst'), { field: 'signature' });
    }

    await (document.number ? markSent : keepLook)(tx, document);
    const signoff = await tx.insert(
      'signoffs',
      {
        documentId: document.id,
        signerName,
        decision,
        comment,
        content: buildSignoffContent(document, await evidenceByIds(tx, document.evidenceIds)),
        channel: 'in_person',
        signatureFileId: signature?.id,
        signedAt: tx.now(),
      },
      { action: decision, label: `${numberOf(document)} · ${signerName}` },
    );
    if (signature) {
      await tx.insert('files', { ...signature, ownerTable: 'signoffs', ownerId: signoff.id });
    }
    return signoff;
  });

/**
 * Resolves to the invoice made from an approved estimate, making it the first time. Its id derives
 * from the estimate's, so two devices make the same invoice. The ledger moves any deposit over.
 */
export const convertEstimate = (store, estimateId) =>
  store.write(async (tx) => {
    const { document, status, invoiceId } = await requireSettlement(tx, estimateId);
    if (invoiceId) return tx.get('documents', invoiceId);
    if (status !== 'approved') throw new Refusal(t('documents.convert.notApproved'));
    return insertDocument(tx, {
      ...contentOf(document),
      id: derivedId(estimateId, 'invoice'),
      kind: 'invoice',
      issueDate: tx.today(),
      sourceEstimateId: estimateId,
    });
  });
