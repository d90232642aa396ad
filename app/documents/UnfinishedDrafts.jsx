import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/ui';
import { useDrafts } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';

/** A way back into each editor that was open when the app closed. */
export default function UnfinishedDrafts() {
  const navigation = useNavigation();
  const { data: drafts = [] } = useDrafts();
  return drafts.map(({ start, number, clientName }) => {
    const what = start.id
      ? t('documents.draft.edit', { number })
      : t(`documents.${start.kind}.unfinished`);
    return (
      <Notice
        key={JSON.stringify(start)}
        icon="edit-3"
        title={clientName ? `${what} · ${clientName}` : what}
        message={t('documents.draft.resume')}
        onPress={() => navigation.navigate(start.id ? 'EditDocument' : 'NewDocument', start)}
      />
    );
  });
}
