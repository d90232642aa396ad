import { useState } from 'react';
import { z } from 'zod';
import { Card, FormSheet, Notice, Text } from '../../components/ui';
import { Refusal } from '../../lib/errors';
import { leaveWorkspace, listDepartures } from '../../src/features/team/membership';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useLocalQuery } from '../../src/shared/query/hooks';
import { useStore } from '../../src/shared/query/storeContext';
import { unsentCount } from '../../src/shared/sync/outbox';
import { adoptRemoval } from '../../src/shared/sync/place';
import ServerRow from './ServerRow';
import SuccessorField from './SuccessorField';

function LeaveSheet({ departure: { workspaceId, name, outcome, successors }, onClose }) {
  const store = useStore();
  const { data: count } = useLocalQuery('unsentOnLeaving', null, unsentCount);
  const handsOver = outcome === 'handOver';
  const form = useRuledForm(z.object({ successorId: rules.choice({ optional: !handsOver }) }), {
    successorId: null,
  });

  async function leave({ successorId }) {
    await leaveWorkspace(store, workspaceId, successorId);
    await adoptRemoval(store);
  }

  return (
    <FormSheet
      destructive
      title={t('team.leave.question', { name })}
      saveTitle={t('team.leave.action')}
      form={form}
      onSave={leave}
      onClose={onClose}
    >
      <Text color="secondary" align="center">
        {t('team.leave.message')}
      </Text>
      {count > 0 && <Notice tone="warning" message={t('team.leave.unsent', { count })} />}
      {handsOver && (
        <Card>
          <SuccessorField name="successorId" successors={successors} />
        </Card>
      )}
    </FormSheet>
  );
}

export default function LeaveRow() {
  const store = useStore();
  const [departure, setDeparture] = useState(null);

  async function begin() {
    const departures = await listDepartures(store);
    const found = departures.find(({ workspaceId }) => workspaceId === store.workspaceId);
    if (!found) throw new Refusal(t('common.error.gone'));
    if (found.outcome === 'close') throw new Refusal(t('team.leave.alone'));
    setDeparture(found);
  }

  return (
    <>
      <ServerRow icon="user-minus" color="danger" title={t('team.leave.title')} onPress={begin} />
      {departure && <LeaveSheet departure={departure} onClose={() => setDeparture(null)} />}
    </>
  );
}
