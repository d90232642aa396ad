import { Row, Section } from '../../components/ui';
import { t } from '../../src/i18n';
import { useUploads } from './queries';
import UploadRow from './UploadRow';

/** The `count` uploads that are waiting or, with `failed`, not sent: a few at a time. */
export default function UploadList({ failed = false, count, title, footer }) {
  const { data: uploads = [], fetchNextPage } = useUploads(failed);
  if (!uploads.length) return null;
  const more = count - uploads.length;
  return (
    <Section title={title} footer={footer}>
      {uploads.map((upload) => (
        <UploadRow key={upload.ownerId} upload={upload} />
      ))}
      {more > 0 && <Row color="link" title={t('uploads.more', { more })} onPress={fetchNextPage} />}
    </Section>
  );
}
