import sharp from 'sharp';
import { saveBranding, saveBusiness } from '../../src/features/branding/api';
import { prepareLogo } from '../../src/features/branding/logo';
import { takeOverNumbering } from '../../src/shared/db/numbering';
import { addInvoice } from './documents';
import { renderImage } from './skia';

export const NAVY = '#14335F';
export const ORANGE = '#EE6C1E';

export const BUSINESS = {
  address: '410 Quarry Road\nBoulder, CO 80301',
  phone: '(303) 555-0142',
  email: 'office@summit.example',
  licenseNumber: 'RC-48213',
  taxId: '84-0000000',
  paymentInstructions: 'Make checks out to Summit Roofing.\nTransfers: account 0001234.',
  standardTerms: 'Workmanship is guaranteed for five years.',
  footer: 'Thank you for choosing a local roofer.',
};

// Both touch all four edges, so trimming leaves their proportions as they are.
const wideArt = (ink) => `viewBox="0 0 500 100">
  <path d="M0 100 70 0l70 100h-34L70 48l-36 52z" fill="${ORANGE}"/>
  <text x="156" y="72" font-family="sans-serif" font-weight="700" font-size="74" fill="${ink}">SUMMIT</text>
  <path d="M160 86h340v14H160z" fill="${ink}"/>`;

const tallArt = (ink) => `viewBox="0 0 100 300">
  <path d="M0 80 50 0l50 80z" fill="${ORANGE}"/>
  <path d="M10 90h80v210H10zm25 25v35h30v-35zm0 65v35h30v-35z" fill="${ink}" fill-rule="evenodd"/>`;

/** A two-color logo on a transparent ground, as a sharp pipeline to finish with `.png()` or the like. */
export const drawLogo = (width, height, ink = NAVY) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" preserveAspectRatio="none" ${(width > height ? wideArt : tallArt)(ink)}</svg>`,
    ),
  );

export const logoPng = (...shape) =>
  drawLogo(...shape)
    .png()
    .toBuffer();

export const plainImage = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background } });

/** Runs image bytes through the app's logo preparation, as if they had been picked. */
export const pickLogo = (store, bytes) =>
  prepareLogo(store, renderImage, {
    name: 'logo.png',
    size: bytes.length,
    read: async () => new Uint8Array(bytes),
  });

/** Gives a workspace its business details, navy and orange, the logo in `bytes`, and any other `branding`. */
export async function brand(store, bytes, branding) {
  const { logo, logoTone } = await pickLogo(store, bytes);
  await saveBusiness(store, BUSINESS);
  await saveBranding(store, {
    logo,
    logoTone,
    primaryColor: NAVY,
    accentColor: ORANGE,
    ...branding,
  });
}

/** `count` lines, each 2.5 × 40.01, whose descriptions are "Item-1 … end-1." and so on. */
export const numberedLines = (count, middle = 'shingles') =>
  Array.from({ length: count }, (_, index) => ({
    description: `Item-${index + 1} ${middle} end-${index + 1}.`,
    quantity: '2.5',
    unitPrice: '40.01',
  }));

/** `addInvoice`, then the final number that a server would give it. */
export async function addNumbered(store, values) {
  const invoice = await addInvoice(store, values);
  await store.transaction(takeOverNumbering);
  return invoice;
}

/** How much of a picture, from 0 to 1, is in the color `hex` or very near it. */
export async function shareInColor(picture, hex) {
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  const wanted = Buffer.from(hex.slice(1), 'hex');
  let found = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (wanted.every((value, channel) => Math.abs(pixels[at + channel] - value) < 8)) found += 3;
  }
  return found / pixels.length;
}
