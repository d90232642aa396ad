import { useState } from 'react';
import { Button, Notice, PickerSheet, Sheet, Stack, Text } from '../../components/ui';
import { shareText } from '../../lib/share';
import { useSync } from '../../providers/SyncProvider';
import { useRefusedSave } from '../../src/features/sync/queries';
import { t } from '../../src/i18n';
import { ask, toast } from '../../src/shared/feedback/feedback';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { discardSave, moveUnsentEvidence, retrySave } from '../../src/shared/sync/refusals';
import { useProjectChoices } from '../projects/useProjectChoices';
import { recordTitle } from './labels';

function MoveSheet(props) {
  return <PickerSheet title={t('sync.refused.moveTitle')} {...useProjectChoices()} {...props} />;
}

/** Why the server refused a save, and the ways out: retry, move, share or discard. */
export default function RefusedSheet({ save: { groupId, record, reason }, onClose }) {
  const store = useStore();
  const format = useFormat();
  const { syncNow } = useSync();
  const { data: bound } = useRefusedSave(groupId);
  const [moving, setMoving] = useState(false);
  if (!bound) return null;

  const { followers, discardable, evidenceIds, payments } = bound;
  const followersText = followers > 0 && t('sync.refused.followers', { count: followers });

  async function thenSync(change) {
    await change;
    onClose();
    syncNow();
  }

  async function sharePayments() {
    const lines = payments.map(
      (payment) => `${format.day(payment.row.paidOn)} · ${recordTitle(payment, format)}`,
    );
    if ((await shareText(lines.join('\n'))) === 'copied') toast(t('sync.refused.copied'));
  }

  async function discard() {
    const agreed = await ask({
      title: t('sync.refused.discardTitle'),
      message: [followersText, t('sync.refused.discardMessage')].filter(Boolean).join(' '),
      action: t('common.discard'),
      destructive: true,
    });
    if (agreed) await thenSync(discardSave(store, groupId));
  }

  if (moving) {
    const move = (projectId) => thenSync(moveUnsentEvidence(store, evidenceIds, projectId));
    return <MoveSheet onPick={move} onClose={() => setMoving(false)} />;
  }

  const facts = [
    t('sync.refused.saved', { when: format.moment(record.row.editedAt) }),
    followersText,
    !discardable && t('sync.refused.kept'),
  ];
  return (
    <Sheet title={recordTitle(record, format)} onClose={onClose}>
      <Notice tone="danger" message={reason} />
      <Text color="secondary">{facts.filter(Boolean).join(' ')}</Text>
      <Stack gap="sm">
        <Button
          icon="refresh-cw"
          title={t('sync.refused.retry')}
          onPress={() => thenSync(retrySave(store, groupId))}
        />
        {evidenceIds.length > 0 && (
          <Button
            variant="secondary"
            icon="folder"
            title={t('sync.refused.move', { count: evidenceIds.length })}
            onPress={() => setMoving(true)}
          />
        )}
        {payments.length > 0 && (
          <Button
            variant="secondary"
            icon="share"
            title={t('sync.refused.share', { count: payments.length })}
            onPress={sharePayments}
          />
        )}
        {discardable && (
          <Button variant="dangerLink" title={t('common.discard')} onPress={discard} />
        )}
      </Stack>
    </Sheet>
  );
}
