import { Button } from '../../components/ui';
import { sharePdf } from '../../lib/pdf';
import { renderImage } from '../../lib/skia';
import { useDarkroom } from '../../providers/DarkroomProvider';
import { useSync } from '../../providers/SyncProvider';
import { checkNumbered, recordSending, requireSettlement } from '../../src/features/documents/api';
import { documentPaper } from '../../src/features/paper/api';
import { t } from '../../src/i18n';
import { ask } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';

/** Sends the document out as a PDF. If that fails, it is not sent and has no late fee fixed. */
export default function ShareButton({ id, style }) {
  const store = useStore();
  const { online, syncNow } = useSync();
  const { printCopyOf } = useDarkroom();
  const title = t('documents.share');

  async function share() {
    if (online && !(await store.get('documents', id))?.number) await syncNow();
    const { document } = await requireSettlement(store, id);
    checkNumbered(document);
    // A shot taken a moment ago may still be stamping. The paper's warning counts any that fail.
    await Promise.allSettled(document.evidenceIds.map((evidenceId) => printCopyOf(evidenceId)));
    const paper = await documentPaper(store, id, { preview: true, renderImage });
    const question = { title, message: paper.warning, action: t('documents.shareAnyway') };
    if (paper.warning && !(await ask(question))) return;

    await sharePdf(paper);
    await recordSending(store, id, paper.lateFee);
  }

  return <Button main icon="share" title={title} onPress={share} style={style} />;
}
