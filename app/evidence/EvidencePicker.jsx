import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '#invoicing/limits.js';
import { Button, ButtonPair, Chips, Empty, Loaded, Notice, Sheet } from '../../components/ui';
import { gridRows, toggled } from '../../src/features/evidence/gridRows';
import { useEvidenceByIds, useEvidencePages } from '../../src/features/evidence/queries';
import { t } from '../../src/i18n';
import GridRow from './GridRow';
import { filterChoices } from './labels';

const COLUMNS = 3;

/**
 * A sheet for choosing what a document shows, from one project or, without `projectId`, from all.
 * `value` is the ids chosen so far. Done calls `onDone(ids)` and then `onClose()`.
 */
export default function EvidencePicker({ projectId, value, onDone, onClose }) {
  const [chosen, setChosen] = useState(value ?? []);
  const [filter, setFilter] = useState(null);
  const pages = useEvidencePages({ projectId, filter });
  const { data: attached } = useEvidenceByIds(value ?? []);
  // A draft keeps the ids of evidence that has since been deleted.
  const gone = (id) => attached && value?.includes(id) && !attached.some((each) => each.id === id);
  const ids = chosen.filter((id) => !gone(id));
  const max = LIMITS.evidencePerDocument;

  const footer = (
    <>
      {ids.length > max && (
        <Notice tone="warning" message={t('evidence.tooManyChosen', { max, length: ids.length })} />
      )}
      <ButtonPair
        cancel={{ title: t('common.cancel'), onPress: onClose }}
        action={{
          title: t('common.done'),
          disabled: ids.length > max,
          onPress: async () => {
            await onDone(ids);
            onClose();
          },
        }}
      />
    </>
  );
  const title = ids.length ? t('evidence.selected', { count: ids.length }) : t('evidence.choose');

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Chips
        label={t('evidence.show')}
        options={filterChoices}
        value={filter}
        onChange={setFilter}
      />
      <Loaded query={pages}>
        {(evidence) => (
          <View>
            {gridRows(evidence, COLUMNS).map((row) => (
              <GridRow
                key={row.id}
                row={row}
                columns={COLUMNS}
                chosen={chosen}
                filter={filter}
                withProject={!projectId}
                onToggle={(tapped) => setChosen((now) => toggled(now, tapped))}
              />
            ))}
            {!evidence.length && (
              <Empty
                icon="camera"
                title={t(filter ? 'common.noMatches' : 'evidence.empty')}
                message={t(filter ? 'evidence.noMatchesHint' : 'evidence.nothingToAttach')}
              />
            )}
          </View>
        )}
      </Loaded>
      {pages.hasNextPage && (
        <Button variant="secondary" title={t('evidence.older')} onPress={pages.fetchNextPage} />
      )}
    </Sheet>
  );
}
