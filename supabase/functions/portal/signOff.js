import { rpc } from '../_shared/database.js';
import { sha256 } from '../_shared/hash.js';
import { buildSignoffContent } from '../_shared/invoicing/ledger/content.js';
import { LIMITS } from '../_shared/invoicing/limits.js';
import { MEDIA_BUCKET, objectKey } from '../_shared/invoicing/objects.js';
import { signatureSvg } from '../_shared/invoicing/signature.js';
import { readShared } from '../_shared/portal/shared.js';
import { Refusal, malformed } from '../_shared/refusal.js';
import { readText } from '../_shared/text.js';

/** Stands for all that a signature agrees to. A payment made meanwhile does not change it. */
export const fingerprintOf = ({ settlement, look, client, project, evidence }) =>
  sha256(
    JSON.stringify([
      buildSignoffContent(settlement.document, evidence),
      settlement.lateFee,
      [look.name, look.currency, look.standardTerms],
      [client?.name, project?.name, project?.siteAddress],
    ]),
  );

function readAnswer({ decision, signerName, comment, strokes = [] }) {
  if (decision !== 'approved' && decision !== 'declined') throw malformed();
  const answer = {
    decision,
    signerName: readText(signerName, 'signerName', LIMITS.name)?.replace(/\s+/g, ' '),
    comment: readText(comment, 'comment', LIMITS.note),
  };
  if (!answer.signerName) throw new Refusal(400, 'Type your name.', 'signerName');
  // Declining takes no signature, as on the contractor's phone.
  if (decision === 'declined' && strokes?.length === 0) return { answer };
  const signature = signatureSvg(strokes);
  if (signature.error) throw new Refusal(400, signature.error, 'signature');
  return { answer, signature };
}

async function storeSignature(bucket, workspaceId, signoffId, { svg, width, height }) {
  const content = new TextEncoder().encode(svg);
  const file = {
    id: crypto.randomUUID(),
    ownerTable: 'signoffs',
    ownerId: signoffId,
    variant: 'signature',
    mime: 'image/svg+xml',
    bytes: content.length,
    sha256: sha256(content),
    width,
    height,
  };
  const { error } = await bucket.upload(objectKey(workspaceId, file), content, {
    contentType: file.mime,
  });
  if (error) throw error;
  return file;
}

/** Records the client's answer. The database refuses a second one, and one to content that changed. */
export async function signOff(service, token, body) {
  const shared = await readShared(service, token);
  const { answer, signature } = readAnswer(body);
  const { document } = shared.settlement;
  const { workspaceId } = shared.link;
  const id = crypto.randomUUID();
  const bucket = service.storage.from(MEDIA_BUCKET);

  // The object goes first, so that no sign-off ever lacks its signature.
  const file = signature && (await storeSignature(bucket, workspaceId, id, signature));
  try {
    await rpc(service, 'portal_sign', {
      p_token: token,
      p_revision: body.fingerprint === fingerprintOf(shared) ? document.revision : null,
      p_signoff: { ...answer, id, content: buildSignoffContent(document, shared.evidence) },
      p_file: file,
    });
  } catch (error) {
    // After any other failure the sign-off may have been recorded.
    if (file && error instanceof Refusal) {
      const removal = await bucket.remove([objectKey(workspaceId, file)]);
      if (removal.error) console.error(removal.error);
    }
    throw error;
  }
}
