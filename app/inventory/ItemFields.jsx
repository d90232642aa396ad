import { z } from 'zod';
import { Card, TextField } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';

const schema = z.object({
  name: rules.text(),
  sku: rules.text(),
  unit: rules.text({ max: 40 }),
  unitPrice: rules.decimal(),
  reorderLevel: rules.decimal({ optional: true }),
});

export function useItemForm({ name = '', sku = '', unit = '', unitPrice, reorderLevel } = {}) {
  const format = useFormat();
  return useRuledForm(schema, {
    name,
    sku,
    unit,
    unitPrice: format.decimalText(unitPrice, 2),
    reorderLevel: format.decimalText(reorderLevel),
  });
}

export default function ItemFields() {
  return (
    <Card>
      <TextField required name="name" label={t('inventory.name')} />
      <TextField
        required
        name="sku"
        kind="exact"
        autoCapitalize="characters"
        label={t('inventory.sku')}
      />
      <TextField
        required
        name="unit"
        kind="exact"
        label={t('inventory.unit')}
        placeholder={t('inventory.unitPlaceholder')}
      />
      <TextField required name="unitPrice" kind="decimal" label={t('inventory.unitPrice')} />
      <TextField name="reorderLevel" kind="decimal" label={t('inventory.reorderLevel')} />
    </Card>
  );
}
