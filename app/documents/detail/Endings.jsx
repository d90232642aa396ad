import { numberOf } from '#invoicing/numbers.js';
import { Card, Row } from '../../../components/ui';
import { voidDocument } from '../../../src/features/documents/api';
import { refuseIf, voidProblem } from '../../../src/features/documents/rules';
import { t } from '../../../src/i18n';
import { ask, toast } from '../../../src/shared/feedback/feedback';
import { useStore } from '../../../src/shared/query/storeContext';
import { useNewDocument } from '../useNewDocument';
import { useUnlessReadOnly } from './useUnlessReadOnly';

/** Duplicate and Void. Where a payment or the client's view rules voiding out, the row says so. */
export default function Endings({ document }) {
  const store = useStore();
  const newDocument = useNewDocument();
  const unlessReadOnly = useUnlessReadOnly(document);
  const { id, kind, settlement } = document;
  const number = numberOf(document);
  const title = t(`documents.${kind}.void`);

  async function makeVoid() {
    refuseIf(voidProblem(settlement));
    const message = t('documents.void.question', { number });
    const action = t('documents.void.confirm');
    if (!(await ask({ title, message, action, destructive: true }))) return;
    await voidDocument(store, id);
    toast(t('documents.void.done', { number }));
  }

  return (
    <Card>
      <Row
        icon="copy"
        color="link"
        {...newDocument(kind, { copyOf: id })}
        title={t('documents.duplicate')}
      />
      {(settlement.voidable || settlement.editable || settlement.owing) && (
        <Row icon="slash" color="danger" title={title} onPress={unlessReadOnly(makeVoid)} />
      )}
    </Card>
  );
}
