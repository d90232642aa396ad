import { FormScreen } from '../../components/ui';
import { t } from '../../src/i18n';
import WorkspaceFields, { useWorkspaceForm } from '../auth/WorkspaceFields';

export default function NewWorkspaceScreen() {
  const { form, create } = useWorkspaceForm();
  return (
    <FormScreen title={t('account.newWorkspace')} form={form} onSave={create}>
      <WorkspaceFields />
    </FormScreen>
  );
}
