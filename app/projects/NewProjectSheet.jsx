import { FormSheet } from '../../components/ui';
import { saveProject } from '../../src/features/projects/api';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';
import ProjectFields, { useProjectForm } from './ProjectFields';

/** Adds a project without leaving the screen that needs one. */
export default function NewProjectSheet({ onCreated, onClose }) {
  const store = useStore();
  const form = useProjectForm();
  return (
    <FormSheet
      title={t('projects.new')}
      form={form}
      onSave={(values) => saveProject(store, values).then(onCreated)}
      onClose={onClose}
    >
      <ProjectFields />
    </FormSheet>
  );
}
