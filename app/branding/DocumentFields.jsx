import { useController } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '#invoicing/limits.js';
import { Section, Segments, Stack, TextField } from '../../components/ui';
import SignatureField from '../../components/ui/fields/SignatureField';
import { t } from '../../src/i18n';
import { brandingTables } from '../../src/shared/db/tables/branding';
import { rules } from '../../src/shared/forms/rules';

export const documentRules = {
  paper: rules.choice(),
  footer: rules.note({ max: brandingTables.business_settings.columns.footer.max }),
  standardTerms: rules.note(),
  defaultTermsDays: rules.integer({ max: LIMITS.termsDays }),
  defaultDepositPercent: rules.percent({ optional: true }),
  defaultLateFeePercent: rules.percent({ optional: true }),
  defaultNotes: rules.note(),
  signature: z.any(),
};

const NUMBERS = [
  'defaultTermsDays',
  'defaultTaxRate',
  'defaultDepositPercent',
  'defaultLateFeePercent',
];
const NOT_TYPED = ['logo', 'signature', 'photosPerRow'];

/** A form's first values: the part of `readProfile` that its schema covers, as it would be typed. */
export function typedValues(schema, profile, format) {
  const typed = (key) => {
    if (NUMBERS.includes(key)) return format.decimalText(profile[key]);
    return NOT_TYPED.includes(key) ? profile[key] : (profile[key] ?? '');
  };
  return Object.fromEntries(Object.keys(schema.shape).map((key) => [key, typed(key)]));
}

const PAPERS = ['letter', 'a4'].map((value) => ({ value, label: t(`branding.paper.${value}`) }));

const percent = { kind: 'decimal', suffix: '%', placeholder: t('common.none'), style: { flex: 1 } };

/** The settings of documents that every plan has. Business details and Branding both show them. */
export default function DocumentFields({ hint }) {
  const { field: paper } = useController({ name: 'paper' });
  return (
    <>
      <Section bare title={t('branding.paper.title')}>
        <Segments
          label={t('branding.paper.title')}
          options={PAPERS}
          value={paper.value}
          onChange={paper.onChange}
        />
      </Section>
      <Section title={t('branding.wording.title')} footer={hint}>
        <TextField
          name="footer"
          label={t('branding.wording.footer')}
          placeholder={t('branding.wording.footerExample')}
        />
        <TextField
          name="standardTerms"
          kind="long"
          label={t('branding.wording.standardTerms')}
          placeholder={t('branding.wording.termsExample')}
        />
      </Section>
      <Section title={t('branding.defaults.title')} footer={hint ?? t('branding.defaults.hint')}>
        <TextField
          required
          name="defaultTermsDays"
          kind="integer"
          label={t('branding.defaults.termsDays')}
          suffix={t('branding.defaults.days')}
          hint={t('branding.defaults.termsHint')}
        />
        <Stack row gap="none" align="flex-start">
          <TextField
            name="defaultDepositPercent"
            label={t('branding.defaults.deposit')}
            {...percent}
          />
          <TextField
            name="defaultLateFeePercent"
            label={t('branding.defaults.lateFee')}
            {...percent}
          />
        </Stack>
        <TextField name="defaultNotes" kind="long" label={t('branding.defaults.notes')} />
        <SignatureField name="signature" label={t('branding.defaults.signature')} />
      </Section>
    </>
  );
}
