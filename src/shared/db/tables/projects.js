import {
  address,
  day,
  fixed,
  flag,
  id,
  instant,
  name,
  oneOf,
  required,
  serverOwned,
  text,
} from '../columns';

export const PROJECT_STATUSES = ['active', 'on_hold', 'completed', 'archived'];

const ADMIN_TASK_FIELDS = ['title', 'assigneeId', 'dueDate', 'deletedAt'];

export const projectTables = {
  clients: {
    audience: 'admin',
    columns: { name: required(name), email: text(320), phone: name, address, archivedAt: instant },
    label: (client) => client.name,
    search: (client) => [
      client.name,
      client.email,
      client.phone,
      client.phone?.replace(/\D/g, ''),
      client.address,
    ],
    indexes: ['((archivedAt is not null), searchText) where deletedAt is null'],
  },

  projects: {
    audience: 'project',
    columns: {
      clientId: id,
      // For field workers, who cannot read clients.
      clientName: serverOwned(name),
      name: required(name),
      siteAddress: address,
      status: required(oneOf(...PROJECT_STATUSES)),
    },
    label: (project) => project.name,
    search: (project) => [project.name, project.siteAddress, project.clientName],
    indexes: [
      '(createdAt) where deletedAt is null',
      '(status, createdAt) where deletedAt is null',
      '(clientId)',
    ],
  },

  // The id is `derivedId(projectId, memberId)`, so that two devices make the same row.
  assignments: {
    audience: 'self',
    columns: { projectId: required(fixed(id)), memberId: required(fixed(id)) },
    label: () => null,
    indexes: ['(projectId)', '(memberId)'],
  },

  tasks: {
    audience: 'project',
    columns: {
      projectId: required(fixed(id)),
      title: required(name),
      assigneeId: id,
      dueDate: day,
      done: flag,
      doneAt: instant,
    },
    workerMay: (task, before) =>
      before && ADMIN_TASK_FIELDS.every((key) => task[key] === before[key]),
    label: (task) => task.title,
    indexes: ['(projectId, done)'],
  },
};
