import { z } from 'zod';
import { Button, Card, DateField, FormSheet, SelectField, TextField } from '../../components/ui';
import { removeTask, saveTask } from '../../src/features/tasks/api';
import { useTaskTakers } from '../../src/features/tasks/queries';
import { t } from '../../src/i18n';
import { askToDelete } from '../../src/shared/feedback/feedback';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';

const schema = z.object({
  title: rules.text(),
  assigneeId: rules.choice({ optional: true }),
  dueDate: rules.day({ optional: true }),
});

export default function TaskSheet({
  task: { id, projectId, title = '', assigneeId = null, dueDate = null },
  onClose,
}) {
  const store = useStore();
  const form = useRuledForm(schema, { title, assigneeId, dueDate });
  const { data: takers = [] } = useTaskTakers(projectId);
  const options = [
    { value: null, label: t('tasks.anyone') },
    ...takers.map((member) => ({ value: member.id, label: member.name ?? t('common.you') })),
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
        <SelectField name="assigneeId" label={t('tasks.assignee')} options={options} />
        <DateField name="dueDate" label={t('tasks.dueDate')} />
      </Card>
      {id && <Button variant="dangerLink" title={t('tasks.delete')} onPress={remove} />}
    </FormSheet>
  );
}
