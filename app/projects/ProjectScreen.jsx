import {
  LoadedScreen,
  Pill,
  ReadOnlyNotice,
  Screen,
  Stack,
  TabStrip,
  Text,
} from '../../components/ui';
import { useProject } from '../../src/features/projects/queries';
import { t } from '../../src/i18n';
import { useAccess } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import DocumentsTab from '../documents/DocumentsTab';
import EvidenceTab from '../evidence/EvidenceTab';
import ExpensesTab from '../expenses/ExpensesTab';
import MaterialsTab from '../inventory/MaterialsTab';
import TasksTab from '../tasks/TasksTab';
import CrewButton from '../team/CrewButton';
import { projectPill } from './projectStatus';

const TABS = [
  { value: 'evidence', Content: EvidenceTab, needs: 'work' },
  { value: 'tasks', Content: TasksTab, needs: 'work' },
  { value: 'documents', Content: DocumentsTab, needs: 'money' },
  { value: 'expenses', Content: ExpensesTab, needs: 'money', feature: 'expenses' },
  { value: 'materials', Content: MaterialsTab, needs: 'work' },
];

export default function ProjectScreen({ navigation, route: { params } }) {
  const styles = useStyles();
  const access = useAccess();
  const tabs = TABS.filter(({ needs }) => access.can(needs)).map((tab) => ({
    ...tab,
    label: t(`projects.tabs.${tab.value}`),
    locked: Boolean(tab.feature) && !access.has(tab.feature),
  }));
  const { value, Content } = tabs.find((tab) => tab.value === params.tab) ?? tabs[0];
  const edit = access.can('manageProjects') && {
    title: t('common.edit'),
    onPress: () => navigation.navigate('EditProject', { id: params.id }),
  };

  return (
    <LoadedScreen title={t('projects.one')} query={useProject(params.id)}>
      {(project) => (
        <Screen scroll={false} width="wide" title={project.name} action={edit}>
          <Stack gap="sm" style={styles.summary}>
            <Stack row>
              <Stack grow gap="xs">
                <Stack row gap="sm">
                  <Pill {...projectPill(project.status)} />
                  <Text variant="small" weight="medium" numberOfLines={1} style={styles.clientName}>
                    {project.clientName}
                  </Text>
                </Stack>
                {Boolean(project.siteAddress) && (
                  <Text selectable variant="small" color="secondary" numberOfLines={2}>
                    {project.siteAddress}
                  </Text>
                )}
              </Stack>
              {access.can('team') && <CrewButton project={project} />}
            </Stack>
            <ReadOnlyNotice projectId={project.id} />
          </Stack>
          <TabStrip
            options={tabs}
            value={value}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          <Content project={project} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

const useStyles = themed(({ space }) => ({
  summary: { paddingHorizontal: space.lg },
  clientName: { flex: 1 },
}));
