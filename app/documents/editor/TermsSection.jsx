import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { dueDateOf } from '#invoicing/dates.js';
import { Chips, Section, TextField } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import { themed } from '../../../theme';
import { schema } from './documentForm';

const USUAL_TERMS = [0, 15, 30].map((count) => ({
  value: count,
  label: t('documents.days', { count }),
}));

const useValid = (name) => schema.shape[name].safeParse(useWatch({ name })).data;

export default function TermsSection({ kind }) {
  const styles = useStyles();
  const format = useFormat();
  const { setValue } = useFormContext();
  const issueDate = useValid('issueDate');
  const termsDays = useValid('termsDays');
  const falls = kind === 'invoice' && issueDate && termsDays !== undefined;
  return (
    <Section title={t('documents.paymentTerms')}>
      <View>
        <TextField
          required
          kind="integer"
          name="termsDays"
          label={t('documents.termsDays')}
          hint={
            falls ? t('documents.due', { day: format.day(dueDateOf(issueDate, termsDays)) }) : null
          }
        />
        <View style={styles.chips}>
          <Chips
            wrap
            label={t('documents.paymentTerms')}
            options={USUAL_TERMS}
            value={termsDays}
            onChange={(days) =>
              setValue('termsDays', String(days), { shouldDirty: true, shouldValidate: true })
            }
          />
        </View>
      </View>
      <TextField
        kind="decimal"
        name="lateFeePercent"
        label={t('documents.lateFee')}
        suffix="%"
        placeholder="0"
        hint={t('documents.lateFeeHint')}
      />
    </Section>
  );
}

const useStyles = themed(({ space }) => ({
  chips: { paddingHorizontal: space.lg, paddingBottom: space.md },
}));
