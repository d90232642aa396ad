import { useNavigation } from '@react-navigation/native';
import { checkRoomFor } from '../../src/features/documents/api';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';

/** Returns `(kind, params)` to the props of a button that opens the editor, if the plan has room. */
export function useNewDocument() {
  const store = useStore();
  const navigation = useNavigation();
  return (kind, params) => ({
    title: t(`documents.${kind}.new`),
    async onPress() {
      await checkRoomFor(store, kind);
      navigation.navigate('NewDocument', { kind, ...params });
    },
  });
}
