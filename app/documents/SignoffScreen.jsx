import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { numberOf } from '#invoicing/numbers.js';
import { leave } from '../../components/navigation/navigationRef';
import {
  Button,
  Card,
  FormScreen,
  LoadedScreen,
  Row,
  Section,
  Segments,
  Text,
  TextField,
  ValueRow,
} from '../../components/ui';
import SignatureField from '../../components/ui/fields/SignatureField';
import { haptics } from '../../lib/haptics';
import { signInPerson } from '../../src/features/documents/api';
import { useDocument } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import PricedLines from './PricedLines';

const schema = z.object({
  decision: rules.choice(),
  signerName: rules.text(),
  signature: z.any(),
  comment: rules.note(),
});

const DECISIONS = [
  { value: 'approved', label: t('documents.signoff.approve') },
  { value: 'declined', label: t('documents.signoff.decline') },
];

function DecisionField() {
  const { value, onChange } = useController({ name: 'decision' }).field;
  const label = t('documents.signoff.answer');
  return <Segments options={DECISIONS} {...{ label, value, onChange }} />;
}

function SignoffForm({ document, navigation }) {
  const store = useStore();
  const format = useFormat();
  const { workspaceName } = useAccess();
  const form = useRuledForm(schema, {
    decision: 'approved',
    signerName: '',
    signature: null,
    comment: '',
  });
  const decision = useWatch({ control: form.control, name: 'decision' });
  // An edit from another device refuses the first attempt, so that nobody signs it unread.
  const [read, setRead] = useState(document);

  async function sign(answer) {
    setRead(document);
    await signInPerson(store, read, answer);
    haptics.success();
    toast(t('documents.signoff.done'));
    leave(navigation);
  }

  return (
    <FormScreen
      title={t('documents.signoff.screen')}
      action={null}
      form={form}
      onSave={sign}
      footer={({ run, busy }) => (
        <Button
          main
          variant={decision === 'approved' ? 'success' : 'danger'}
          title={t(`documents.${document.kind}.${decision}`)}
          onPress={run}
          busy={busy}
        />
      )}
    >
      <Card padded>
        <Text color="secondary">
          {t(`documents.${document.kind}.from`, { number: numberOf(document), workspaceName })}
        </Text>
        <Text figures variant="large">
          {format.money(document.settlement.total)}
        </Text>
      </Card>
      <PricedLines document={document} />
      <Card>
        {document.notes && <ValueRow stacked label={t('documents.notes')} value={document.notes} />}
        <Row
          icon="file-text"
          title={t('documents.signoff.review')}
          onPress={() => navigation.navigate('DocumentPreview', { id: document.id })}
        />
      </Card>
      <Section
        bare
        title={t('documents.signoff.answer')}
        footer={t(`documents.signoff.means.${decision}`)}
      >
        <DecisionField />
        <Card>
          <TextField required kind="name" name="signerName" label={t('documents.signoff.name')} />
          <SignatureField
            required={decision === 'approved'}
            name="signature"
            label={t('documents.signoff.signature')}
          />
          <TextField kind="long" name="comment" label={t('documents.signoff.comment')} />
        </Card>
      </Section>
    </FormScreen>
  );
}

/** What the client sees when the contractor hands over the phone. */
export default function SignoffScreen({ navigation, route: { params } }) {
  return (
    <LoadedScreen title={t('documents.signoff.screen')} query={useDocument(params.id)}>
      {(document) => <SignoffForm document={document} navigation={navigation} />}
    </LoadedScreen>
  );
}
