import { useState } from 'react';
import { Button, PickerSheet } from '../../components/ui';
import { checkRoomForProject } from '../../src/features/projects/api';
import { t } from '../../src/i18n';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import NewProjectSheet from '../projects/NewProjectSheet';
import { useProjectChoices } from '../projects/useProjectChoices';

/** The sheet that picks the project for the next shots, or makes one on the spot. */
export default function ProjectChooser({ value, onPick, onClose }) {
  const store = useStore();
  const mayCreate = useAccess().can('manageProjects');
  const choices = useProjectChoices();
  const [creating, setCreating] = useState(false);

  if (creating) return <NewProjectSheet onCreated={({ id }) => onPick(id)} onClose={onClose} />;
  const create = () => checkRoomForProject(store).then(() => setCreating(true));
  return (
    <PickerSheet
      {...choices}
      {...{ value, onPick, onClose }}
      title={t('capture.project.title')}
      emptyText={t(mayCreate ? 'capture.project.none' : 'capture.project.noneAssigned')}
      footer={
        mayCreate && (
          <Button variant="secondary" icon="plus" title={t('projects.new')} onPress={create} />
        )
      }
    />
  );
}
