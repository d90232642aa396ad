import { leave } from '../../../components/navigation/navigationRef';
import { LoadedScreen } from '../../../components/ui';
import { useViewing } from '../../../src/features/evidence/queries';
import { t } from '../../../src/i18n';
import Viewer from './Viewer';

/** Opens on `id` and pages through `ids` or, without them, its project's evidence under `filter`. */
export default function ViewerScreen({ navigation, route: { params } }) {
  const query = useViewing({ ...params, ids: params.ids?.split(',') });
  const show = (evidence) =>
    evidence ? navigation.setParams({ id: evidence.id }) : leave(navigation);
  return (
    <LoadedScreen title={t('evidence.title')} query={query}>
      {(viewing) => <Viewer viewing={viewing} attached={Boolean(params.ids)} onShow={show} />}
    </LoadedScreen>
  );
}
