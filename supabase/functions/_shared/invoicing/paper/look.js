// A look is all that a paper takes from its workspace, as one flat JSON object:
//
//   name, currency, locale, paper
//   address, phone, email, licenseNumber, taxId, paymentInstructions, standardTerms, footer
//   templateId, primaryColor, accentColor, photosPerRow, logoFileId, logoSize, logoTone
//
// Whoever renders it adds `logo`, the address of the image that `logoFileId` names.
import { byRecorded } from '../ledger/order.js';
import { planHas } from '../plans.js';
import { PLAIN_COLORS } from './colors.js';
import { usualPaper } from './sizes.js';

const PRINTED_SETTINGS = {
  address: null,
  phone: null,
  email: null,
  licenseNumber: null,
  taxId: null,
  paymentInstructions: null,
  standardTerms: null,
  footer: null,
  locale: 'en-US',
  paper: null,
};

const DOCUMENT_DEFAULTS = {
  defaultTaxRate: '0',
  defaultTermsDays: 30,
  defaultDepositPercent: null,
  defaultLateFeePercent: null,
  defaultNotes: null,
  signatureFileId: null,
};

const PLAIN_BRANDING = {
  templateId: 'classic',
  ...PLAIN_COLORS,
  // Null leaves it to the template.
  photosPerRow: null,
  logoFileId: null,
  logoSize: 'medium',
  logoTone: 'dark',
};

const filledIn = (defaults, row) =>
  Object.fromEntries(Object.entries(defaults).map(([key, value]) => [key, row?.[key] ?? value]));

/** The values of a `business_settings` row, or of none, with defaults filled in. */
export function settingsOf(row) {
  const settings = filledIn({ ...PRINTED_SETTINGS, ...DOCUMENT_DEFAULTS }, row);
  return { ...settings, paper: settings.paper ?? usualPaper(settings.locale) };
}

/** The values of a `brandings` row, or of none, with plain classic filled in. */
export const brandingOf = (row) => filledIn(PLAIN_BRANDING, row);

/** Today's look, from the three rows; the last two may be null. Branding counts only if the plan has it. */
export const lookOf = ({ workspace, settings, branding }) => ({
  name: workspace.name,
  currency: workspace.currency,
  ...filledIn(PRINTED_SETTINGS, settingsOf(settings)),
  ...brandingOf(planHas(workspace.plan, 'branding') ? branding : null),
});

/**
 * The look that a document keeps, from its `document_events`: that of its last refresh, or else of
 * its first sending. Null if it has neither, and so follows today's look.
 */
export function keptLook(events) {
  const kept = events.filter((event) => event.look).sort(byRecorded);
  return (kept.filter(({ kind }) => kind === 'restyled').pop() ?? kept[0])?.look ?? null;
}
