import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pill, Row, Section } from '../../components/ui';
import { setAssignments } from '../../src/features/team/assignments';
import { useAssignedProjectIds, useAssignedProjects } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { ROWS_PER_PAGE } from '../../src/shared/query/hooks';
import { useStore } from '../../src/shared/query/storeContext';
import { projectPill } from '../projects/projectStatus';
import ProjectsSheet from './ProjectsSheet';
import { toggled } from './toggled';

// A long-serving worker has hundreds, and the actions come after them.
const AT_FIRST = 6;

function AssignmentSheet({ memberId, onClose }) {
  const store = useStore();
  const { data: assignedIds } = useAssignedProjectIds(memberId);
  if (!assignedIds) return null;

  function saveAssignment(selectedIds) {
    const [projectId, assigned] = toggled(assignedIds, selectedIds);
    return setAssignments(store, [{ projectId, memberId, assigned }]);
  }

  return <ProjectsSheet value={assignedIds} onPick={saveAssignment} onClose={onClose} />;
}

export default function MemberProjects({ memberId }) {
  const navigation = useNavigation();
  const [picking, setPicking] = useState(false);
  const [shown, setShown] = useState(AT_FIRST);
  // The extra row indicates whether another page exists.
  const { data: projects } = useAssignedProjects(memberId, shown + 1);
  if (!projects) return null;

  return (
    <>
      <Section title={t('projects.title')} footer={!projects.length && t('team.member.noProjects')}>
        <Row
          icon="check-square"
          color="link"
          title={t('team.member.assign')}
          onPress={() => setPicking(true)}
        />
        {projects.slice(0, shown).map(({ id, name, siteAddress, status }) => (
          <Row
            key={id}
            title={name}
            detail={siteAddress}
            right={<Pill {...projectPill(status)} />}
            onPress={() => navigation.navigate('Project', { id })}
          />
        ))}
        {projects.length > shown && (
          <Row
            icon="chevron-down"
            color="link"
            title={t('clients.moreProjects')}
            onPress={() => setShown(shown + ROWS_PER_PAGE)}
          />
        )}
      </Section>
      {picking && <AssignmentSheet memberId={memberId} onClose={() => setPicking(false)} />}
    </>
  );
}
