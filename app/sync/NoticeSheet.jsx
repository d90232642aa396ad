import { Button, Notice, Section, Sheet, Stack, Text, ValueRow } from '../../components/ui';
import { restoreLostEdit } from '../../src/features/sync/api';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { dismissNotices } from '../../src/shared/sync/notices';
import { fieldLabel, fieldText, recordTitle } from './labels';

/** A lost edit beside the one that was kept, or the reason that a save was undone. */
export default function NoticeSheet({ notice, onClose }) {
  const store = useStore();
  const format = useFormat();
  const { id, kind, entity, record, reason, fields } = notice;

  async function restore() {
    await restoreLostEdit(store, notice);
    onClose();
    toast(t('sync.notices.restored'));
  }

  const footer = (
    <Stack gap="sm">
      {kind === 'lost' && <Button title={t('sync.notices.restore')} onPress={restore} />}
      <Button
        variant="secondary"
        title={t('sync.notices.dismiss')}
        onPress={() => dismissNotices(store, id).then(onClose)}
      />
    </Stack>
  );
  return (
    <Sheet title={recordTitle(record, format)} footer={footer} onClose={onClose}>
      <Text color="secondary">{t(`sync.notices.${kind}Message`)}</Text>
      {Boolean(reason) && <Notice tone="warning" message={reason} />}
      {fields.map((field) => (
        <Section key={field.key} title={fieldLabel(field.key)}>
          {['mine', 'theirs'].map((side) => (
            <ValueRow
              key={side}
              stacked
              label={t(`sync.notices.${side}`)}
              value={fieldText(entity, field.key, field[side], format)}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
