import { openTab } from '../../components/navigation/navigationRef';
import {
  Card,
  FormScreen,
  LoadedScreen,
  ReadOnlyNotice,
  Row,
  SelectField,
} from '../../components/ui';
import { removeProject, saveProject, setProjectStatus } from '../../src/features/projects/api';
import { useProject } from '../../src/features/projects/queries';
import { t } from '../../src/i18n';
import { askToDelete, toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import ProjectFields, { useProjectForm } from './ProjectFields';
import { statusChoices } from './projectStatus';

function ProjectEndings({ project: { id, name, status } }) {
  const store = useStore();

  async function archive() {
    await setProjectStatus(store, id, 'archived');
    toast(t('projects.archivedToast'));
    openTab('Projects');
  }

  async function remove() {
    const message = t('projects.deleteQuestion', { name });
    if (!(await askToDelete(t('projects.delete'), message))) return;
    await removeProject(store, id);
    toast(t('projects.deleted'));
    openTab('Projects');
  }

  return (
    <Card>
      {status !== 'archived' && (
        <Row icon="archive" color="link" title={t('projects.archive')} onPress={archive} />
      )}
      <Row icon="trash-2" color="danger" title={t('projects.delete')} onPress={remove} />
    </Card>
  );
}

function ProjectForm({ project, navigation }) {
  const store = useStore();
  const form = useProjectForm(project);
  const id = project?.id;

  async function save(values) {
    const saved = await saveProject(store, { ...values, id });
    toast(t('projects.saved'));
    if (id) navigation.goBack();
    else navigation.replace('Project', { id: saved.id });
  }

  return (
    <FormScreen title={t(id ? 'projects.edit' : 'projects.new')} form={form} onSave={save}>
      <ReadOnlyNotice projectId={project?.status !== 'archived' && id} />
      <ProjectFields>
        {id && (
          <SelectField
            required
            name="status"
            label={t('projects.statusLabel')}
            options={statusChoices}
          />
        )}
      </ProjectFields>
      {id && <ProjectEndings project={project} />}
    </FormScreen>
  );
}

export default function ProjectFormScreen({ navigation, route: { params } }) {
  const project = useProject(params?.id);
  if (!params?.id) return <ProjectForm project={params} navigation={navigation} />;
  return (
    <LoadedScreen title={t('projects.edit')} query={project}>
      {(loaded) => <ProjectForm project={loaded} navigation={navigation} />}
    </LoadedScreen>
  );
}
