import { Notice } from '../../components/ui';
import { useAwaitedPictures } from '../../src/features/portal/queries';
import { t } from '../../src/i18n';

/** Shows for as long as the client would find a gap in place of one of the document's pictures. */
export default function AwaitedNotice({ document }) {
  const count = useAwaitedPictures(document.evidenceIds);
  if (!count) return null;
  return <Notice tone="warning" icon="upload-cloud" message={t('portal.awaited', { count })} />;
}
