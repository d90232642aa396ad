import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Card, FormSheet, Segments, TextField } from '../../components/ui';
import { describeEvidence } from '../../src/features/evidence/api';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';
import { stageChoicesOrNone } from './labels';

const schema = z.object({ note: rules.note(), stage: rules.choice({ optional: true }) });

export default function NoteSheet({ evidence: { id, note, stage }, onClose }) {
  const store = useStore();
  const form = useRuledForm(schema, { note: note ?? '', stage });
  return (
    <FormSheet
      form={form}
      title={t('evidence.noteAndTag')}
      onSave={(values) => describeEvidence(store, id, values)}
      onClose={onClose}
    >
      <Controller
        name="stage"
        render={({ field: { value, onChange } }) => (
          <Segments
            label={t('evidence.tag')}
            options={stageChoicesOrNone}
            {...{ value, onChange }}
          />
        )}
      />
      <Card>
        <TextField
          name="note"
          kind="long"
          label={t('evidence.note')}
          hint={t('evidence.noteHint')}
        />
      </Card>
    </FormSheet>
  );
}
