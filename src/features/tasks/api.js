export const listTasks = (store, { projectId, limit, offset = 0 }) =>
  store.rows(
    'tasks',
    `select t.*, coalesce(m.name, m.email) as assigneeName, m.status as assigneeStatus
     from {tasks} t left join {members} m on m.id = t.assigneeId
     where t.projectId = ? and t.deletedAt is null
     order by t.done, t.dueDate nulls last, t.createdAt limit ? offset ?`,
    [projectId, limit, offset],
  );

/** Lists the active and invited members who have access to the project `projectId`. */
export const listAssignableMembers = (store, projectId) =>
  store.all(
    `select id, coalesce(name, email) as name from {members}
     where status != 'removed' and (role = 'admin'
       or id in (select memberId from {assignments} where projectId = ? and deletedAt is null))
     order by searchText`,
    [projectId],
  );

export const saveTask = (store, task) => store.write((tx) => tx.save('tasks', task));

export const setTaskDone = (store, id, done) =>
  store.write((tx) =>
    tx.update(
      'tasks',
      id,
      { done, doneAt: done ? tx.now() : null },
      { action: done ? 'completed' : 'reopened' },
    ),
  );

export const removeTask = (store, id) => store.write((tx) => tx.remove('tasks', id));
