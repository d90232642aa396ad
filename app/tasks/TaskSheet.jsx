import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, Card, DateField, FormSheet, SelectField, TextField } from '../../components/ui';
import { removeTask, saveTask } from '../../src/features/tasks/api';
import { useAssignableMembers } from '../../src/features/tasks/queries';
import { t } from '../../src/i18n';
import { askToDelete } from '../../src/shared/feedback/feedback';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useAccess, useStore } from '../../src/shared/query/storeContext';

const schema = z.object({
  title: rules.text(),
  assigneeId: rules.choice({ optional: true }),
  dueDate: rules.day({ optional: true }),
});

export default function TaskSheet({
  task: { id, projectId, title = '', assigneeId = null, assigneeName, dueDate = null },
  onClose,
}) {
  const store = useStore();
  const form = useRuledForm(schema, { title, assigneeId, dueDate });
  const hasTeam = useAccess().has('team');
  const selectedAssigneeId = useWatch({ control: form.control, name: 'assigneeId' });
  const { data: members = [] } = useAssignableMembers(projectId);
  const options = [
    { value: null, label: t('tasks.anyone') },
    ...members.map((member) => ({ value: member.id, label: member.name ?? t('common.you') })),
  ];

  async function remove() {
    if (!(await askToDelete(t('tasks.delete'), t('tasks.deleteQuestion', { title })))) return;
    await removeTask(store, id);
    onClose();
  }

  return (
    <FormSheet
      title={t(id ? 'tasks.edit' : 'tasks.add')}
      form={form}
      onSave={(values) => saveTask(store, { ...values, id, projectId })}
      onClose={onClose}
    >
      <Card>
        <TextField
          required
          name="title"
          label={t('tasks.title')}
          placeholder={t('tasks.titlePlaceholder')}
          autoFocus={!id}
        />
        <SelectField
          name="assigneeId"
          label={t('tasks.assignee')}
          options={options}
          // The saved assignee is missing from `options` after losing access to the project.
          display={selectedAssigneeId === assigneeId ? assigneeName : null}
          hint={hasTeam ? t('tasks.assigneeHint') : null}
        />
        <DateField name="dueDate" label={t('tasks.dueDate')} />
      </Card>
      {id && <Button variant="dangerLink" title={t('tasks.delete')} onPress={remove} />}
    </FormSheet>
  );
}
