import { Notice } from '../../components/ui';
import { useDarkroom } from '../../providers/DarkroomProvider';
import { useUnfinished } from '../../src/features/capture/queries';
import { t } from '../../src/i18n';

/** Says that saved shots have no stamp yet and why. Tapping it tries again. */
export default function UnstampedNotice() {
  const { failures, resume } = useDarkroom();
  const { data: unfinished = [] } = useUnfinished({ enabled: Object.keys(failures).length > 0 });
  const failed = unfinished.filter((id) => failures[id]);
  if (!failed.length) return null;
  return (
    <Notice
      tone="warning"
      title={t('capture.failure.title', { count: failed.length })}
      message={failures[failed[0]].message}
      onPress={() => resume({ insist: true })}
    />
  );
}
