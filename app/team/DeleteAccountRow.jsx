import { useState } from 'react';
import { z } from 'zod';
import { Button, Card, FormSheet, Notice, Row, Text, TextField } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import {
  deleteAccount,
  eraseAccountCopies,
  planDeletion,
} from '../../src/features/team/deleteAccount';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import ServerRow from './ServerRow';
import SuccessorField from './SuccessorField';

function Departure({ workspaceId, name, outcome, successors }) {
  if (outcome === 'close') {
    return <Notice tone="danger" icon="trash-2" title={name} message={t('team.deletion.close')} />;
  }
  return (
    <Card>
      <Row title={name} detail={t('team.deletion.leave')} />
      {outcome === 'handOver' && (
        <SuccessorField name={`successors.${workspaceId}`} successors={successors} />
      )}
    </Card>
  );
}

function DeleteAccountSheet({ departures, unsent, onClose }) {
  const { device, user, forgetUser } = useSession();
  const handedOver = departures.filter(({ outcome }) => outcome === 'handOver');
  const schema = z.object({
    successors: z.record(z.string(), rules.choice()),
    email: rules
      .email()
      .refine((email) => email === user.email.toLowerCase(), t('team.deletion.mismatch')),
  });
  const form = useRuledForm(schema, {
    successors: Object.fromEntries(handedOver.map(({ workspaceId }) => [workspaceId, null])),
    email: '',
  });

  async function remove({ successors }) {
    await deleteAccount(device, departures, successors);
    await forgetUser();
    await eraseAccountCopies(device, user.id);
    toast(t('team.deletion.done'));
  }

  return (
    <FormSheet
      destructive
      title={t('team.deletion.title')}
      saveTitle={t('team.deletion.action')}
      form={form}
      onSave={remove}
      onClose={onClose}
    >
      <Text color="secondary" align="center">
        {t('team.deletion.message', { email: user.email })}
      </Text>
      {departures.map((departure) => (
        <Departure key={departure.workspaceId} {...departure} />
      ))}
      {unsent > 0 && (
        <Notice tone="warning" message={t('team.deletion.unsent', { count: unsent })} />
      )}
      <Card>
        <TextField required name="email" kind="email" label={t('team.deletion.confirm')} />
      </Card>
    </FormSheet>
  );
}

/**
 * A card row or, with `asLink`, a text button. It depends only on the session, so it also works for
 * a user who has no workspace.
 */
export default function DeleteAccountRow({ asLink }) {
  const { device, user } = useSession();
  const [plan, setPlan] = useState(null);
  const title = t('team.deletion.title');
  const openSheet = () => planDeletion(device, user.id).then(setPlan);
  return (
    <>
      {asLink ? (
        <Button variant="link" title={title} onPress={openSheet} />
      ) : (
        <ServerRow icon="trash-2" color="danger" title={title} onPress={openSheet} />
      )}
      {plan && <DeleteAccountSheet {...plan} onClose={() => setPlan(null)} />}
    </>
  );
}
