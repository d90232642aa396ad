import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card, Row, TextField } from '../../components/ui';
import { useClientRecord } from '../../src/features/clients/queries';
import { t } from '../../src/i18n';
import { address } from '../../src/shared/db/columns';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import ClientField from '../clients/ClientField';

const schema = z.object({
  name: rules.text(),
  clientId: rules.choice({ optional: true }),
  siteAddress: rules.text({ optional: true, max: address.max }),
  status: rules.choice(),
});

export function useProjectForm({
  name = '',
  clientId = null,
  siteAddress,
  status = 'active',
} = {}) {
  return useRuledForm(schema, { name, clientId, siteAddress: siteAddress ?? '', status });
}

export default function ProjectFields({ children }) {
  const { setValue } = useFormContext();
  const [clientId, siteAddress] = useWatch({ name: ['clientId', 'siteAddress'] });
  const { data: client } = useClientRecord(clientId);
  const clientAddress = client?.address?.replace(/,?\s*\n\s*/g, ', ');
  return (
    <Card>
      <TextField
        required
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
      />
      <ClientField name="clientId" />
      <TextField name="siteAddress" kind="name" label={t('projects.siteAddress')} />
      {Boolean(clientAddress) && !siteAddress && (
        <Row
          icon="map-pin"
          color="link"
          title={t('projects.useClientAddress')}
          detail={clientAddress}
          onPress={() => setValue('siteAddress', clientAddress, { shouldDirty: true })}
        />
      )}
      {children}
    </Card>
  );
}
