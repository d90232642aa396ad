import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Footer from '../../components/layout/Footer';
import { openTab } from '../../components/navigation/navigationRef';
import { Button, Chips, PagedList, Stack } from '../../components/ui';
import { gridRows, toggled } from '../../src/features/evidence/gridRows';
import { useEvidencePages } from '../../src/features/evidence/queries';
import { t } from '../../src/i18n';
import GridRow from './GridRow';
import { filterChoices } from './labels';
import SelectionBar from './SelectionBar';

const FEWEST_COLUMNS = 3;
const WIDE_TILE = 170;

export default function EvidenceTab({ project: { id: projectId } }) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(null);
  const [chosen, setChosen] = useState(null);
  const [columns, setColumns] = useState(FEWEST_COLUMNS);
  const pages = useEvidencePages({ projectId, filter });
  const rows = useMemo(() => gridRows(pages.data ?? [], columns), [pages.data, columns]);
  const hasAny = Boolean(filter) || pages.isPlaceholderData || rows.length > 0;

  const capture = {
    icon: 'camera',
    title: t('evidence.takePhotos'),
    onPress: () => openTab('Capture', { projectId }),
  };
  const empty = hasAny
    ? { icon: 'filter', title: t('common.noMatches'), message: t('evidence.noMatchesHint') }
    : {
        icon: 'camera',
        title: t('evidence.empty'),
        message: t('evidence.emptyHint'),
        action: capture,
      };
  const fitColumns = ({ nativeEvent: { layout } }) =>
    layout.width && setColumns(Math.max(FEWEST_COLUMNS, Math.floor(layout.width / WIDE_TILE)));

  return (
    <View style={styles.fill} onLayout={fitColumns}>
      <PagedList
        query={pages}
        data={rows}
        extraData={chosen}
        getItemType={(row) => (row.heading ? 'heading' : 'tiles')}
        ItemSeparatorComponent={null}
        empty={empty}
        header={
          hasAny && (
            <Chips
              label={t('evidence.show')}
              options={filterChoices}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        renderRow={(row) => (
          <GridRow
            {...{ row, columns, chosen, filter }}
            onOpen={(id) => navigation.navigate('Viewer', filter ? { id, filter } : { id })}
            onToggle={(ids) => setChosen((now) => toggled(now ?? [], ids))}
          />
        )}
      />
      {hasAny && (
        <Footer>
          {chosen ? (
            <SelectionBar ids={chosen} projectId={projectId} onEnd={() => setChosen(null)} />
          ) : (
            <Stack row gap="sm">
              <Button
                main
                variant="secondary"
                title={t('evidence.select')}
                onPress={() => setChosen([])}
              />
              <Button main {...capture} style={styles.fill} />
            </Stack>
          )}
        </Footer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
