import { signatureSvg } from '#invoicing/signature.js';
import { saveClient } from '../../src/features/clients/api';
import { saveDocument, signInPerson } from '../../src/features/documents/api';
import { storeBytes } from '../../src/shared/media/localFiles';

export const STROKES = [
  [
    [20, 90],
    [45, 30],
    [70, 95],
    [110, 40],
    [180, 80],
  ],
];

/**
 * Saves a draft invoice of 2 × 100.00 at 10% tax and resolves to its row. A line in `overrides`
 * needs only what differs from 1 × 100.00, taxable. Without a `clientId` it gets a new client.
 */
export async function addInvoice(store, { lines = [{ quantity: '2' }], ...overrides } = {}) {
  return saveDocument(store, {
    kind: 'invoice',
    taxRate: '10',
    ...overrides,
    clientId: overrides.clientId ?? (await saveClient(store, { name: 'Dana Reyes' })).id,
    lines: lines.map((line) => ({
      id: store.newId(),
      description: 'Ridge cap shingles',
      quantity: '1',
      unitPrice: '100',
      taxable: true,
      inventoryItemId: null,
      ...line,
    })),
  });
}

export const addEstimate = (store, overrides) =>
  addInvoice(store, { ...overrides, kind: 'estimate' });

/** What `SignatureField` holds once it is signed. */
export function drawSignature(store) {
  const { svg, ...size } = signatureSvg(STROKES);
  const kind = { variant: 'signature', mime: 'image/svg+xml', ...size };
  return storeBytes(store, new TextEncoder().encode(svg), kind);
}

export const signOff = async (store, document, decision = 'approved') =>
  signInPerson(store, document, {
    signerName: 'Dana Reyes',
    decision,
    signature: await drawSignature(store),
  });
