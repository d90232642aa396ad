import { Refusal } from '../../lib/errors';
import { sharePdf } from '../../lib/pdf';
import { recordSending } from '../../src/features/documents/api';
import { documentPaper } from '../../src/features/paper/api';
import { t } from '../../src/i18n';
import { ask } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';

/** The props of the button that sends a document out as a PDF. */
export function useSharePdf(id) {
  const store = useStore();
  const title = t('documents.share');

  async function share() {
    const paper = await documentPaper(store, id);
    if (!paper) throw new Refusal(t('common.error.gone'));
    const question = { title, message: paper.warning, action: t('documents.shareAnyway') };
    if (paper.warning && !(await ask(question))) return;
    // Before the share sheet, from which the system may never bring the app back.
    await recordSending(store, id);
    await sharePdf(paper);
  }

  return { title, icon: 'share', onPress: share };
}
