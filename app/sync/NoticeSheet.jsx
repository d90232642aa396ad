import { useState } from 'react';
import { View } from 'react-native';
import { Button, Icon, Notice, Row, Section, Sheet, Stack, Text } from '../../components/ui';
import { restoreLostEdit } from '../../src/features/sync/api';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { dismissNotices } from '../../src/shared/sync/notices';
import { fieldLabel, fieldText, recordTitle } from './labels';

function FieldChoice({ entity, field, chosen, onChoose }) {
  const format = useFormat();
  const label = fieldLabel(field.key);
  return (
    <View role="radiogroup" aria-label={label}>
      <Section title={label}>
        {['mine', 'theirs'].map((side) => (
          <Row
            key={side}
            role="radio"
            aria-checked={side === chosen}
            title={fieldText(entity, field.key, field[side], format)}
            detail={t(`sync.notices.${side}`)}
            right={
              side === chosen ? (
                <Icon name="check-circle" color="link" />
              ) : (
                <Icon name="circle" color="outline" />
              )
            }
            onPress={() => onChoose(side)}
          />
        ))}
      </Section>
    </View>
  );
}

/** A lost edit beside the one that was kept, field by field, or the reason that a save was undone. */
export default function NoticeSheet({ notice, onClose }) {
  const store = useStore();
  const format = useFormat();
  const { id, kind, entity, mine, record, reason, fields } = notice;
  const [choices, setChoices] = useState({});
  // Unless asked to, it neither blanks what the other device filled in nor deletes what it edited.
  const sideOf = (key) =>
    choices[key] ?? (mine[key] === null || key === 'deletedAt' ? 'theirs' : 'mine');
  const keys = fields.map(({ key }) => key).filter((key) => sideOf(key) === 'mine');

  async function restore() {
    await restoreLostEdit(store, notice, keys);
    onClose();
    toast(t('sync.notices.restored'));
  }

  const footer = (
    <Stack gap="sm">
      {kind === 'lost' && (
        <Button title={t('sync.notices.restore')} disabled={!keys.length} onPress={restore} />
      )}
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
        <FieldChoice
          key={field.key}
          entity={entity}
          field={field}
          chosen={sideOf(field.key)}
          onChoose={(side) => setChoices({ ...choices, [field.key]: side })}
        />
      ))}
    </Sheet>
  );
}
