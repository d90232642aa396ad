// The invoice that the Branding preview shows before there is a real one.
import { settleAccount } from '#invoicing/ledger/settle.js';

const line = (description, quantity, unitPrice) => ({
  description,
  quantity,
  unitPrice,
  taxable: true,
});

const LINES = [
  line('Tear off and haul away damaged shingles', '6', '85'),
  line('Architectural shingles, installed, per square', '6', '365'),
  line('Chimney flashing', '1', '420'),
];

const DAMAGE = '<path d="m212 118 46-4 12 44-52 8z" fill="#B98A55"/>';

const house = (sky, roof, damage = '') =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
      <path d="M0 0h400v300H0z" fill="${sky}"/><path d="M0 262h400v38H0z" fill="#7FA767"/>
      <path d="M62 180h276v92H62z" fill="#F3EFE6"/><path d="M112 58h28v50h-28z" fill="#9C5545"/>
      <path d="m36 186 54-98h220l54 98z" fill="${roof}"/>
      <path d="M79 108h242M68 128h264M57 148h286M46 168h308" stroke="#fff" opacity=".18" stroke-width="2"/>
      <path d="M96 204h50v38H96zm158 0h50v38h-50z" fill="#8FB4D1"/><path d="M182 204h36v68h-36z" fill="#55606E"/>
      ${damage}
    </svg>`,
  )}`;

const BOX = {
  kind: 'box',
  color: 'red',
  points: [
    [0.49, 0.33],
    [0.71, 0.59],
  ],
};

const SHOTS = [
  {
    stage: 'before',
    note: 'Wind damage',
    annotations: [BOX],
    src: house('#C9D3DC', '#6B655F', DAMAGE),
  },
  { stage: 'during', note: 'Deck inspected', src: house('#BCD6EC', '#C9A06A') },
  { stage: 'during', note: 'Underlayment laid', src: house('#BCD6EC', '#8792A0') },
  { stage: 'after', note: 'New shingles', src: house('#A5CDF0', '#343A44') },
].map((shot, index) => ({ ...shot, id: `shot-${index}` }));

/** What `renderDocument` takes but the look, for an invoice made now from the default `settings`. */
export function sampleContent(store, settings, signature) {
  const today = store.today();
  const document = {
    id: 'sample',
    kind: 'invoice',
    number: 'INV-0001',
    issueDate: today,
    termsDays: settings.defaultTermsDays,
    taxRate: settings.defaultTaxRate,
    depositPercent: settings.defaultDepositPercent,
    lateFeePercent: settings.defaultLateFeePercent,
    notes: settings.defaultNotes,
    lines: LINES,
    evidenceIds: SHOTS.map(({ id }) => id),
  };
  const taken = { capturedAt: `${today}T09:30:00Z`, utcOffsetMinutes: 0, width: 400, height: 300 };
  return {
    settlement: settleAccount({ documents: [document], today }).settlements.get(document.id),
    client: { name: 'Your client', address: '18 Maple Street\nSpringfield' },
    project: { name: 'Storm damage repair', siteAddress: '18 Maple Street' },
    evidence: SHOTS.map((shot) => ({ ...shot, ...taken })),
    images: { signature, photos: Object.fromEntries(SHOTS.map(({ id, src }) => [id, { src }])) },
  };
}
