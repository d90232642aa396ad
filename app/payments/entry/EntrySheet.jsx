import { kindLabel } from '#invoicing/ledger/labels.js';
import { Loaded, Notice, Pill, Sheet, Stack, Text } from '../../../components/ui';
import { useEntry } from '../../../src/features/payments/queries';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import CheckPhoto from './CheckPhoto';
import EntryActions from './EntryActions';
import EntryFacts from './EntryFacts';
import { entryPill } from './entryLook';

/** One entry of the ledger, with all that can be done to it. */
export default function EntrySheet({ id, onClose }) {
  const { money, day } = useFormat();
  const query = useEntry(id);
  if (query.isPending) return null;
  const entry = query.data?.entry;
  return (
    <Sheet title={entry ? kindLabel(entry) : t('payments.ledger.entry')} onClose={onClose}>
      <Loaded query={query}>
        {(found) => (
          <>
            <Stack gap="xs" align="center">
              <Text figures variant="large">
                {money(entry.amount)}
              </Text>
              <Text color="secondary" align="center">
                {[found.client?.name, day(entry.day)].filter(Boolean).join(' · ')}
              </Text>
              {entry.state !== 'standing' && <Pill {...entryPill({ state: entry.state })} />}
            </Stack>
            {entry.flag && <Notice tone="warning" message={t(`payments.flag.${entry.flag}`)} />}
            <EntryFacts {...found} />
            <EntryActions {...found} onClose={onClose} />
            {found.photo && <CheckPhoto photo={found.photo} />}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
