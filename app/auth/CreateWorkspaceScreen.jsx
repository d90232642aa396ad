import { Button, CentredScreen, Form, Notice, Stack } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import { useSubmit } from '../../src/shared/forms/useRuledForm';
import WorkspaceFields, { useWorkspaceForm } from './WorkspaceFields';

export default function CreateWorkspaceScreen({ children }) {
  const { user } = useSession();
  const { form, create } = useWorkspaceForm();
  const submit = useSubmit(form, create);
  return (
    <CentredScreen
      title={t(user ? 'auth.workspace.title' : 'auth.workspace.deviceOnlyTitle')}
      message={t(user ? 'auth.workspace.message' : 'auth.tagline')}
    >
      {!user && <Notice icon="cloud-off" message={t('auth.workspace.deviceOnly')} />}
      <Form form={form} onSubmit={submit.run}>
        <WorkspaceFields />
      </Form>
      <Button main title={t('auth.workspace.create')} onPress={submit.run} busy={submit.busy} />
      <Stack gap="none">{children}</Stack>
    </CentredScreen>
  );
}
