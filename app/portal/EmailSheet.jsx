import { z } from 'zod';
import { numberOf } from '#invoicing/numbers.js';
import { FormSheet, Section, TextField } from '../../components/ui';
import { emailDocument } from '../../src/features/portal/api';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';
import AwaitedNotice from './AwaitedNotice';

const schema = z.object({ to: rules.email(), message: rules.note() });

export default function EmailSheet({ document, onClose }) {
  const store = useStore();
  const form = useRuledForm(schema, { to: document.client?.email ?? '', message: '' });

  async function send(values) {
    await emailDocument(store, document.id, values);
    toast(t('portal.mail.sent', { to: values.to }));
  }

  return (
    <FormSheet
      title={t('portal.mail.title', { number: numberOf(document) })}
      saveTitle={t('portal.mail.send')}
      form={form}
      onSave={send}
      onClose={onClose}
    >
      <AwaitedNotice document={document} />
      <Section footer={t('portal.mail.hint')}>
        <TextField name="to" label={t('portal.mail.to')} kind="email" required />
        <TextField name="message" label={t('portal.mail.message')} kind="long" />
      </Section>
    </FormSheet>
  );
}
