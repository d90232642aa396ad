import { useState } from 'react';
import { Card, Icon, IconButton, PagedList, Stack, Tap, Text } from '../../components/ui';
import { setTaskDone } from '../../src/features/tasks/api';
import { useTaskPages } from '../../src/features/tasks/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import TaskSheet from './TaskSheet';

function TaskCard({ task, onEdit }) {
  const styles = useStyles();
  const store = useStore();
  const format = useFormat();
  const { id, title, done, dueDate, assigneeId, assigneeName } = task;
  const late = !done && dueDate !== null && dueDate < store.today();
  const assignee =
    assigneeId === store.memberId
      ? t('common.you')
      : assigneeId && (assigneeName ?? t('common.teammate'));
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
  const add = manages && {
    title: t('tasks.add'),
    icon: 'plus',
    onPress: () => setEditing({ projectId: project.id }),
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
        renderRow={(task) => <TaskCard task={task} onEdit={manages && setEditing} />}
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
