import { useState } from 'react';
import { leave } from '../../../components/navigation/navigationRef';
import { LoadedScreen } from '../../../components/ui';
import { useEvidenceByIds } from '../../../src/features/evidence/queries';
import { t } from '../../../src/i18n';
import Annotator from './Annotator';

/** Pages through `ids`, keeping the tool and the color from one picture to the next. */
export default function AnnotateScreen({ navigation, route: { params } }) {
  const query = useEvidenceByIds(params?.ids?.split(',') ?? []);
  const [position, setPosition] = useState(0);
  const [tool, onTool] = useState('arrow');
  const [color, onColor] = useState('red');

  return (
    <LoadedScreen
      title={t('evidence.annotate.title')}
      query={query.data?.length === 0 ? { data: null } : query}
    >
      {(all) => {
        const index = Math.min(position, all.length - 1);
        return (
          <Annotator
            key={all[index].id}
            evidence={all[index]}
            paging={{ index, count: all.length, go: setPosition }}
            pen={{ tool, color, onTool, onColor }}
            onDone={() => leave(navigation)}
          />
        );
      }}
    </LoadedScreen>
  );
}
