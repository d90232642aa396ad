import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  Avatar,
  Card,
  Empty,
  Icon,
  IconButton,
  Loaded,
  PagedList,
  Screen,
  SearchBox,
  Stack,
  Tap,
  Text,
} from '../../components/ui';
import { useProjectPages } from '../../src/features/projects/queries';
import { nameOf } from '../../src/features/team/api';
import { setAssignments } from '../../src/features/team/assignments';
import { useCrews, useWorkers } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { themed, useTheme, useWide } from '../../theme';

const CELL = 56;
// The gutters, and the least that a project's name needs.
const BESIDE_CELLS = 160;

function useColumnCount() {
  const { wide, rail } = useTheme().width;
  const room = useWindowDimensions().width - (useWide() ? rail : 0);
  return Math.max(Math.floor((Math.min(room, wide) - BESIDE_CELLS) / CELL), 1);
}

function ProjectRow({ project, workers, crew = [] }) {
  const styles = useStyles();
  const store = useStore();
  return (
    <Card padded style={styles.row}>
      <Text variant="small" weight="semibold" numberOfLines={3} style={styles.name}>
        {project.name}
      </Text>
      {workers.map((worker) => {
        const checked = crew.includes(worker.id);
        const change = { projectId: project.id, memberId: worker.id, assigned: !checked };
        return (
          <Tap
            key={worker.id}
            role="checkbox"
            aria-checked={checked}
            label={t('team.access.cell', { name: nameOf(worker), project: project.name })}
            onPress={() => setAssignments(store, [change])}
            style={styles.cell}
          >
            <View style={[styles.box, checked && styles.checked]}>
              {checked && <Icon name="check" size={18} color="onFill" />}
            </View>
          </Tap>
        );
      })}
    </Card>
  );
}

/** Projects down, field workers across. Workers that do not fit are a page to the side. */
function Grid({ workers }) {
  const styles = useStyles();
  const columns = useColumnCount();
  const [search, setSearch] = useState('');
  const [wantedFirst, setFirst] = useState(0);
  const projects = useProjectPages({ status: 'open', search });
  const { data: crews } = useCrews(projects.data?.map(({ id }) => id) ?? []);

  const total = workers.length;
  const first = Math.max(Math.min(wantedFirst, total - columns), 0);
  const shown = workers.slice(first, first + columns);
  return (
    <>
      <Stack gap="sm" style={styles.head}>
        <SearchBox label={t('projects.search')} value={search} onChange={setSearch} />
        {total > columns && (
          <Stack row justify="space-between">
            <IconButton
              icon="chevron-left"
              color="link"
              label={t('team.access.earlier')}
              disabled={first === 0}
              onPress={() => setFirst(first - columns)}
            />
            <Text variant="small" color="secondary">
              {t('team.access.range', { first: first + 1, last: first + shown.length, total })}
            </Text>
            <IconButton
              icon="chevron-right"
              color="link"
              label={t('team.access.later')}
              disabled={first + columns >= total}
              onPress={() => setFirst(first + columns)}
            />
          </Stack>
        )}
        <View aria-hidden style={styles.people}>
          <View style={styles.name} />
          {shown.map((worker) => (
            <View key={worker.id} style={styles.cell}>
              <Avatar name={nameOf(worker)} size={40} />
              <Text variant="caption" color="secondary" numberOfLines={1} style={styles.person}>
                {nameOf(worker).split(/[\s@]/)[0]}
              </Text>
            </View>
          ))}
        </View>
      </Stack>
      <PagedList
        query={projects}
        filtered={Boolean(search)}
        empty={{ icon: 'home', title: t('projects.empty') }}
        renderRow={(project) => (
          <ProjectRow project={project} workers={shown} crew={crews?.[project.id]} />
        )}
      />
    </>
  );
}

export default function ProjectAccessScreen() {
  const locked = !useAccess().has('roleControls');
  const query = useWorkers();

  function content(workers) {
    if (locked) {
      const action = {
        title: t('team.access.upgrade'),
        onPress: () => offerUpgrade('roleControls'),
      };
      return <Empty icon="lock" title={t('team.access.hint')} action={action} />;
    }
    if (workers.length) return <Grid workers={workers} />;
    return (
      <Empty icon="users" title={t('team.access.empty')} message={t('team.access.emptyHint')} />
    );
  }

  return (
    <Screen scroll={false} width="wide" title={t('team.access.title')}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  head: { paddingHorizontal: space.lg, paddingTop: space.sm },
  people: {
    flexDirection: 'row',
    paddingTop: space.xs,
    paddingLeft: space.md + 1,
    paddingRight: 1,
  },
  person: { maxWidth: CELL - space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingLeft: space.md,
    paddingRight: 0,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  name: { flex: 1, maxWidth: 320 },
  cell: { width: CELL, minHeight: CELL, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
