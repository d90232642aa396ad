import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  Chips,
  FilterBar,
  ListCard,
  ListColumns,
  PagedList,
  ReadOnlyNotice,
  Screen,
  Text,
} from '../../components/ui';
import { useRecentThumbnailIds } from '../../src/features/evidence/queries';
import { MOST_COUNTED, checkRoomForProject } from '../../src/features/projects/api';
import { useProjectCount, useProjectPages } from '../../src/features/projects/queries';
import { useLastSync } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { projectPill, statusChoices } from './projectStatus';
import RecentPhotos from './RecentPhotos';

const FILTERS = [{ value: 'open', label: t('common.all') }, ...statusChoices];

export default function ProjectListScreen({ navigation }) {
  const store = useStore();
  const access = useAccess();
  const manages = access.can('manageProjects');
  const isAwaitingFirstSync = useLastSync() === null && access.syncs;
  const [status, setStatus] = useState('open');
  const [search, setSearch] = useState('');
  // The All filter omits archived projects, except from search results.
  const filter = status === 'open' && search.trim() ? { search } : { status, search };
  const projects = useProjectPages(filter);
  const { data: count } = useProjectCount(filter);
  const { data: total } = useProjectCount({});

  // Disabled behind the camera, where every shot would otherwise reload the thumbnails.
  const { data: thumbnailIds = {} } = useRecentThumbnailIds(
    projects.data?.map(({ id }) => id) ?? [],
    { enabled: useIsFocused() },
  );

  const create = manages && {
    title: t('projects.new'),
    onPress: () => checkRoomForProject(store).then(() => navigation.navigate('NewProject')),
  };
  const header = total > 0 && (
    <>
      <ReadOnlyNotice />
      <FilterBar search={{ label: t('projects.search'), value: search, onChange: setSearch }}>
        <Chips
          label={t('projects.statusLabel')}
          options={FILTERS}
          value={status}
          onChange={setStatus}
        />
      </FilterBar>
      {count > 0 && (
        <>
          <Text variant="small" color="secondary">
            {count > MOST_COUNTED
              ? t('projects.countOver', { most: MOST_COUNTED })
              : t('projects.count', { count })}
          </Text>
          <ListColumns
            title={t('projects.one')}
            details={[t('clients.one'), t('projects.siteAddress')]}
            media={t('projects.tabs.evidence')}
            note={t('projects.tasksColumn')}
            pill={t('projects.statusLabel')}
          />
        </>
      )}
    </>
  );
  const noProjects = isAwaitingFirstSync
    ? {
        icon: 'download-cloud',
        title: t('projects.firstSync'),
        message: t('projects.firstSyncHint'),
      }
    : {
        icon: 'home',
        title: t('projects.empty'),
        message: t(manages ? 'projects.emptyHint' : 'projects.emptyForWorker'),
      };
  const empty = total
    ? {
        icon: 'filter',
        title: t(status === 'open' ? 'projects.allArchived' : 'projects.emptyStatus'),
      }
    : { ...noProjects, action: create };

  return (
    <Screen
      root
      scroll={false}
      width="wide"
      title={t('projects.title')}
      action={total > 0 && create}
    >
      <PagedList
        query={projects}
        header={header}
        empty={empty}
        filtered={Boolean(search)}
        renderRow={(project) => (
          <ListCard
            title={project.name}
            pill={projectPill(project.status)}
            details={[project.clientName, project.siteAddress]}
            note={project.openTasks ? t('projects.openTasks', { count: project.openTasks }) : null}
            media={
              thumbnailIds[project.id] ? <RecentPhotos fileIds={thumbnailIds[project.id]} /> : null
            }
            onPress={() => navigation.navigate('Project', { id: project.id })}
          />
        )}
      />
    </Screen>
  );
}
