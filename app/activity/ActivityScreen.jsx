import { useState } from 'react';
import { Card, Chips, PagedList, Screen, Text } from '../../components/ui';
import { useActivityPages, useActors } from '../../src/features/activity/queries';
import { sentenceOf } from '../../src/features/activity/sentence';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';

export default function ActivityScreen() {
  const { memberId } = useStore();
  const { money, moment } = useFormat();
  const [actorId, setActorId] = useState(null);
  const { data: actors = [] } = useActors();
  const choices = actors.map(({ id, name }) => ({
    value: id,
    label: id === memberId ? t('common.you') : (name ?? t('common.teammate')),
  }));
  return (
    <Screen scroll={false} title={t('activity.title')}>
      <PagedList
        // The rows are not focusable, so the list must be for keyboard scrolling.
        tabIndex={0}
        query={useActivityPages(actorId)}
        header={
          choices.length > 1 && (
            <Chips
              label={t('activity.member')}
              options={[{ value: null, label: t('activity.everyone') }, ...choices]}
              value={actorId}
              onChange={setActorId}
            />
          )
        }
        empty={{ icon: 'clock', title: t('activity.empty'), message: t('activity.emptyHint') }}
        renderRow={(entry) => (
          <Card padded>
            <Text>{sentenceOf(entry, { memberId, money })}</Text>
            <Text variant="small" color="secondary">
              {[moment(entry.createdAt), entry.projectName].filter(Boolean).join(' · ')}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
