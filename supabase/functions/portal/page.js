import { markup, trusted } from '../_shared/invoicing/html.js';
import { paletteOf } from '../_shared/invoicing/paper/colors.js';
import { documentPage } from '../_shared/invoicing/paper/document.js';
import { readSmallFile } from '../_shared/portal/files.js';
import { readShared } from '../_shared/portal/shared.js';
import { enlargePictures } from './browser/enlargePictures.js';
import { reportViewing } from './browser/reportViewing.js';
import { takeAnswer } from './browser/takeAnswer.js';
import { answerForm, answerGiven, enlargement } from './parts.js';
import { fingerprintOf } from './signOff.js';
import { portalStyles } from './styles.js';

// Each of these runs in the client's browser and refers to nothing outside itself.
const SCRIPT = [reportViewing, enlargePictures, takeAnswer]
  .map((part) => `(${part})();`)
  .join('\n');

async function imagesOf(service, shared, token) {
  const { files, evidence, settlement, look } = shared;
  const address = (file) => file && `?token=${token}&file=${file.id}`;
  const copy = (item, variant) =>
    files.find((file) => file.ownerId === item.id && file.variant === variant);

  function picture(item) {
    const stamped = copy(item, 'stamped');
    const isVideo = item.type === 'video';
    const src = address(copy(item, 'print') ?? (!isVideo && stamped));
    // A video that has no stamped clip yet opens as its stamped frame.
    return { src, href: stamped ? address(stamped) + (isVideo ? '#video' : '') : src };
  }

  // In the page itself, because Storage may refuse to serve SVG as an image.
  async function signature(id) {
    const file = await readSmallFile(service, shared, id);
    return file && `data:${file.mime};base64,${file.content.toString('base64')}`;
  }

  return {
    logo: address(files.find((file) => file.id === look.logoFileId)),
    signature: await signature(settlement.document.signatureFileId),
    signoff: await signature(settlement.signoff?.signatureFileId),
    photos: Object.fromEntries(evidence.map((item) => [item.id, picture(item)])),
  };
}

/** The shared document, followed by the client's answer or the form for it. */
export async function portalPage(service, token) {
  const shared = await readShared(service, token);
  const { settlement, look, dayAt } = shared;
  const images = await imagesOf(service, shared, token);
  // At noon of the contractor's day, whatever this server's time zone.
  const signoff = settlement.signoff && {
    ...settlement.signoff,
    signedAt: `${dayAt(settlement.signoff.signedAt)}T12:00`,
  };
  const nonce = crypto.randomUUID();
  const head = markup`
    <meta http-equiv="Content-Security-Policy" content="script-src 'nonce-${nonce}'; object-src 'none'; form-action 'none'">
    <meta name="referrer" content="no-referrer">
    <meta name="robots" content="noindex">
    <meta name="portal" content="?token=${token}">
    <link rel="icon" href="data:,">
    <style>${trusted(portalStyles(paletteOf(look)))}</style>`;
  const after = markup`
    ${signoff ? answerGiven(signoff, look) : answerForm(settlement.document, fingerprintOf(shared))}
    ${enlargement}
    <script nonce="${nonce}">${trusted(SCRIPT)}</script>`;
  return documentPage(
    {
      ...shared,
      settlement: { ...settlement, signoff },
      look: { ...look, logo: images.logo },
      images,
    },
    { medium: 'screen', head, after },
  );
}
