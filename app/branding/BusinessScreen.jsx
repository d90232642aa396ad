import { z } from 'zod';
import { leave } from '../../components/navigation/navigationRef';
import { FormScreen, LoadedScreen, ReadOnlyNotice, Section, TextField } from '../../components/ui';
import { saveBusiness } from '../../src/features/branding/api';
import { useProfile } from '../../src/features/branding/queries';
import { t } from '../../src/i18n';
import { address } from '../../src/shared/db/columns';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';
import DocumentFields, { documentRules, typedValues } from './DocumentFields';

const schema = z.object({
  name: rules.text(),
  address: rules.text({ optional: true, max: address.max }),
  phone: rules.text({ optional: true }),
  email: rules.email({ optional: true }),
  licenseNumber: rules.text({ optional: true }),
  taxId: rules.text({ optional: true }),
  paymentInstructions: rules.note(),
  defaultTaxRate: rules.percent({ optional: true }),
  ...documentRules,
});

const named = (name) => ({ name, label: t(`branding.business.${name}`) });

function BusinessForm({ profile, navigation }) {
  const store = useStore();
  const form = useRuledForm(schema, typedValues(schema, profile, useFormat()));

  async function save(values) {
    await saveBusiness(store, values);
    toast(t('branding.business.saved'));
    leave(navigation);
  }

  return (
    <FormScreen title={t('branding.business.title')} form={form} onSave={save}>
      <ReadOnlyNotice />
      <Section
        title={t('branding.business.letterhead')}
        footer={t('branding.business.letterheadHint')}
      >
        <TextField required kind="name" {...named('name')} />
        <TextField kind="long" {...named('address')} />
        <TextField kind="phone" {...named('phone')} />
        <TextField kind="email" {...named('email')} />
        <TextField kind="exact" autoCapitalize="characters" {...named('licenseNumber')} />
        <TextField kind="exact" autoCapitalize="characters" {...named('taxId')} />
      </Section>
      <Section title={t('branding.business.gettingPaid')}>
        <TextField
          kind="long"
          placeholder={t('branding.business.paymentExample')}
          {...named('paymentInstructions')}
        />
        <TextField kind="decimal" suffix="%" placeholder="0" {...named('defaultTaxRate')} />
      </Section>
      <DocumentFields />
    </FormScreen>
  );
}

export default function BusinessScreen({ navigation }) {
  return (
    <LoadedScreen title={t('branding.business.title')} query={useProfile()}>
      {(profile) => <BusinessForm profile={profile} navigation={navigation} />}
    </LoadedScreen>
  );
}
