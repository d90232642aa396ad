import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card, FormScreen, Row, Section, Segments, TextField } from '../../components/ui';
import { ROLES } from '../../src/features/team/api';
import { invitePeople } from '../../src/features/team/invitations';
import { readPeople } from '../../src/features/team/people';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useStore } from '../../src/shared/query/storeContext';
import InvitationsSent from './InvitationsSent';
import ProjectsSheet from './ProjectsSheet';
import SeatMeter from './SeatMeter';

const schema = z.object({
  people: rules.typed(readPeople),
  role: z.enum(ROLES),
  projectIds: z.array(z.string()),
});

const roleChoices = ROLES.map((value) => ({ value, label: t(`team.role.${value}`) }));

/** Params may suggest an `email` or a `projectId`. */
export default function InviteScreen({ route: { params } }) {
  const store = useStore();
  const [outcome, setOutcome] = useState(null);
  const [picking, setPicking] = useState(false);
  const form = useRuledForm(schema, {
    people: params?.email ?? '',
    role: 'field',
    projectIds: params?.projectId ? [params.projectId] : [],
  });
  const { role, projectIds } = useWatch({ control: form.control });
  const setter = (name) => (value) => form.setValue(name, value, { shouldDirty: true });

  if (outcome) return <InvitationsSent {...outcome} />;
  return (
    <FormScreen
      title={t('team.invite.title')}
      saveTitle={t('team.invite.send')}
      form={form}
      onSave={(values) => invitePeople(store, values).then(setOutcome)}
    >
      <Card>
        <TextField
          required
          name="people"
          kind="long"
          rows={6}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('team.invite.people')}
          hint={t('team.invite.peopleHint')}
          placeholder={t('team.invite.placeholder')}
        />
      </Card>
      <Section bare title={t('team.role.label')} footer={t(`team.role.${role}Hint`)}>
        <Segments
          label={t('team.role.label')}
          options={roleChoices}
          value={role}
          onChange={setter('role')}
        />
      </Section>
      {role === 'field' && (
        <Card>
          <Row
            icon="home"
            title={t('team.member.assign')}
            detail={t('team.member.projects', { count: projectIds.length })}
            onPress={() => setPicking(true)}
          />
        </Card>
      )}
      <SeatMeter />
      {picking && (
        <ProjectsSheet
          value={projectIds}
          onPick={setter('projectIds')}
          onClose={() => setPicking(false)}
        />
      )}
    </FormScreen>
  );
}
