import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card, FormSheet, Segments, Text, TextField } from '../../components/ui';
import { Refusal } from '../../lib/errors';
import { haptics } from '../../lib/haptics';
import { addsStock, moveStock, takesStock } from '../../src/features/inventory/moves';
import { useItem } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';
import ProjectField from '../projects/ProjectField';

const place = rules.choice({ optional: true });
const schema = z.object({
  fromProjectId: place,
  toProjectId: place,
  quantity: rules.decimal(),
  note: rules.note(),
});

/** Moves an item's stock for one of `reasons`. With `siteId`, that end of the move is fixed. */
export default function MoveSheet({ item, reasons, siteId = null, onClose }) {
  const store = useStore();
  const format = useFormat();
  const [reason, setReason] = useState(reasons[0]);
  const form = useRuledForm(schema, {
    fromProjectId: reason === 'use' ? siteId : null,
    toProjectId: siteId,
    quantity: '',
    note: '',
  });
  const countedAt = useWatch({
    control: form.control,
    name: takesStock(reason) ? 'fromProjectId' : 'toProjectId',
  });
  const places = useItem(item.id).data?.places;
  const onHand = places?.find(({ projectId }) => projectId === countedAt)?.onHand ?? '0';
  const adjusting = reason === 'adjust';
  const warehouse = t('inventory.warehouse');

  async function save(values) {
    try {
      if (adjusting && !values.note)
        throw new Refusal(t('common.field.required'), { field: 'note' });
      await moveStock(store, { ...values, itemId: item.id, reason });
    } catch (error) {
      haptics.refusal();
      throw error;
    }
    haptics.success();
    toast(t('inventory.stockSaved'));
  }

  return (
    <FormSheet title={t(`inventory.move.${reason}`)} form={form} onSave={save} onClose={onClose}>
      <Text color="secondary" align="center">
        {item.name}
      </Text>
      {reasons.length > 1 && (
        <Segments
          label={t('inventory.reason')}
          options={reasons.map((value) => ({ value, label: t(`inventory.move.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      )}
      <Card>
        {(reason === 'transfer' || (reason === 'use' && !siteId)) && (
          <ProjectField
            archived
            name="fromProjectId"
            label={t('inventory.from')}
            none={warehouse}
          />
        )}
        {addsStock(reason) && !siteId && (
          <ProjectField
            archived={adjusting}
            name="toProjectId"
            label={t(adjusting ? 'inventory.at' : 'inventory.to')}
            none={warehouse}
          />
        )}
        <TextField
          required
          name="quantity"
          kind="decimal"
          label={t(adjusting ? 'inventory.counted' : 'inventory.quantity')}
          suffix={item.unit}
          hint={
            places && t('inventory.available', { quantity: format.quantity(onHand, item.unit) })
          }
        />
        <TextField
          required={adjusting}
          name="note"
          label={t(adjusting ? 'inventory.reason' : 'inventory.note')}
        />
      </Card>
    </FormSheet>
  );
}
