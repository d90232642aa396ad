import { z } from 'zod';
import { Card, FormSheet, TextField } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { rules } from '../../../src/shared/forms/rules';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';

const schema = z.object({ text: rules.text() });

export default function LabelSheet({ editor: { state, dispatch } }) {
  const { text } = state.label.mark;
  const form = useRuledForm(schema, { text });
  return (
    <FormSheet
      form={form}
      title={t(text ? 'evidence.annotate.editText' : 'evidence.annotate.addText')}
      onSave={(values) => dispatch({ type: 'saveLabel', ...values })}
      onClose={() => dispatch({ type: 'closeLabel' })}
    >
      <Card>
        <TextField name="text" label={t('evidence.annotate.text')} autoFocus />
      </Card>
    </FormSheet>
  );
}
