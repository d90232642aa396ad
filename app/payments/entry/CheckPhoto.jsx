import { Image } from 'expo-image';
import { Card, Notice } from '../../../components/ui';
import { t } from '../../../src/i18n';
import { messageOf } from '../../../src/shared/feedback/feedback';
import { useFileUri } from '../../../src/shared/media/useFileUri';

export default function CheckPhoto({ photo: { id, width, height } }) {
  const { uri, error } = useFileUri(id);
  if (error) return <Notice tone="neutral" icon="image" message={messageOf(error)} />;
  return (
    <Card>
      <Image
        source={uri}
        accessibilityLabel={t('payments.detail.photo')}
        style={{ width: '100%', aspectRatio: width / height }}
      />
    </Card>
  );
}
