import { address, decimal, id, integer, name, note, oneOf, text } from '../columns';

// Each has at most one row, whose id is the workspace's.
export const brandingTables = {
  business_settings: {
    audience: 'admin',
    columns: {
      address,
      phone: name,
      email: text(320),
      licenseNumber: name,
      taxId: name,
      paymentInstructions: note,
      locale: text(40),
      paper: oneOf('letter', 'a4'),
      defaultTaxRate: decimal,
      defaultTermsDays: integer,
      defaultDepositPercent: decimal,
      defaultLateFeePercent: decimal,
      defaultNotes: note,
      standardTerms: note,
      footer: text(500),
      signatureFileId: id,
    },
    label: () => null,
  },

  brandings: {
    audience: 'all',
    columns: {
      logoFileId: id,
      logoSize: oneOf('small', 'medium', 'large'),
      logoTone: oneOf('dark', 'light'),
      primaryColor: text(7),
      accentColor: text(7),
      templateId: oneOf('classic', 'modern', 'compact'),
      photosPerRow: integer,
    },
    feature: () => 'branding',
    label: () => null,
  },
};
