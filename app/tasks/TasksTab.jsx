import { useState } from 'react';
import { Card, Icon, IconButton, PagedList, Stack, Tap, Text } from '../../components/ui';
import { setTaskDone } from '../../src/features/tasks/api';
import { useTaskPages } from '../../src/features/tasks/queries';
import { t } from '../../src/i18n';
import { useReadOnly } from '../../src/shared/access/useReadOnly';
import { showFailure } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import TaskSheet from './TaskSheet';

function formatAssignee({ assigneeId, assigneeName, assigneeStatus }, currentMemberId) {
  if (!assigneeId) return null;
  if (assigneeId === currentMemberId) return t('common.you');
  const name = assigneeName ?? t('common.teammate');
  return assigneeStatus === 'removed' ? t('tasks.formerAssignee', { name }) : name;
}

function TaskCard({ task, onEdit }) {
  const styles = useStyles();
  const store = useStore();
  const format = useFormat();
  const { id, title, done, dueDate } = task;
  const late = !done && dueDate !== null && dueDate < store.today();
  const assignee = formatAssignee(task, store.memberId);
  const due = dueDate && t(late ? 'tasks.overdue' : 'tasks.due', { day: format.day(dueDate) });
  const detail = [assignee, due].filter(Boolean).join(' · ');
  return (
    <Card>
      <Stack row gap="none">
        <Tap
          role="checkbox"
          aria-checked={done}
          onPress={() => setTaskDone(store, id, !done)}
          style={styles.check}
        >
          <Icon
            name={done ? 'check-square' : 'square'}
            size={26}
            color={done ? 'success' : 'outline'}
          />
          <Stack grow gap="none">
            <Text weight="medium" color={done ? 'secondary' : 'text'} style={done && styles.done}>
              {title}
            </Text>
            {Boolean(detail) && (
              <Text variant="small" color={late ? 'danger' : 'secondary'}>
                {detail}
              </Text>
            )}
          </Stack>
        </Tap>
        {onEdit && (
          <IconButton
            icon="edit-2"
            size={18}
            color="secondary"
            label={t('tasks.editNamed', { title })}
            onPress={() => onEdit(task)}
          />
        )}
      </Stack>
    </Card>
  );
}

export default function TasksTab({ project }) {
  const manages = useAccess().can('manageProjects');
  const tasks = useTaskPages(project.id);
  const [editing, setEditing] = useState(null);
  const readOnlyRefusal = useReadOnly({ projectId: project.id });
  const openEditor = (task) => (readOnlyRefusal ? showFailure(readOnlyRefusal) : setEditing(task));
  const add = manages && {
    title: t('tasks.add'),
    icon: readOnlyRefusal ? 'lock' : 'plus',
    onPress: () => openEditor({ projectId: project.id }),
  };
  return (
    <>
      <PagedList
        query={tasks}
        action={add}
        empty={{
          icon: 'check-square',
          title: t('tasks.empty'),
          message: t(manages ? 'tasks.emptyHint' : 'tasks.emptyForWorker'),
        }}
        renderRow={(task) => <TaskCard task={task} onEdit={manages && openEditor} />}
      />
      {editing && <TaskSheet task={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const useStyles = themed(({ size, space }) => ({
  check: {
    flex: 1,
    minHeight: size.main,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  done: { textDecorationLine: 'line-through' },
}));
