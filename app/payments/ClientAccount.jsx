import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { entryLabel } from '#invoicing/ledger/labels.js';
import { byRecorded, compare } from '#invoicing/ledger/order.js';
import { Card, Loaded, Notice, Row, Section } from '../../components/ui';
import { useAccount } from '../../src/features/payments/queries';
import { openInvoices } from '../../src/features/payments/split';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import FigureRow from './FigureRow';
import ApplyCreditSheet from './sheets/ApplyCreditSheet';
import RefundSheet from './sheets/RefundSheet';
import Timeline from './Timeline';

/** The money that changed hands, with a mistake crossed out in place of its reversal. */
const linesOf = (entries) =>
  entries
    .filter(({ cash, reason }) => cash && reason !== 'mistake')
    .sort((a, b) => compare(a.day, b.day) || byRecorded(a, b))
    .map((entry) => ({
      entry,
      day: entry.day,
      kind: entry.kind,
      label: entryLabel(entry),
      amount: entry.cash,
      struck: entry.state === 'mistake' && entry.cash,
    }));

function Account({ account }) {
  const navigation = useNavigation();
  const { money } = useFormat();
  const [sheet, setSheet] = useState(null);
  const { clientId, owed, credit, deposits, excess, entries, settlements } = account;
  const targets = openInvoices(account);
  const lines = linesOf(entries);

  const figure = (name, cents, color) => ({ label: t(`payments.account.${name}`), cents, color });
  const action = (icon, name, onPress) => (
    <Row color="link" icon={icon} title={t(`payments.${name}`)} onPress={onPress} />
  );
  const go = (screen) => () => navigation.navigate(screen, { clientId });
  const close = () => setSheet(null);
  return (
    <>
      <Section bare title={t('payments.account.title')}>
        {excess > 0 && (
          <Notice
            tone="warning"
            message={t('payments.account.excess', { amount: money(excess) })}
          />
        )}
        <Card>
          <FigureRow
            figures={[
              figure('owed', owed, 'warning'),
              figure('credit', credit, 'success'),
              deposits && figure('deposits', deposits),
            ]}
          />
          {action('plus', 'record', go('RecordPayment'))}
          {credit > 0 &&
            targets.length > 0 &&
            action('shuffle', 'applyCredit.title', () => setSheet('credit'))}
          {credit > 0 && action('corner-up-left', 'refund.credit', () => setSheet('refund'))}
          {entries.length + settlements.size > 0 &&
            action('file-text', 'statement.title', go('Statement'))}
        </Card>
        {sheet === 'credit' && (
          <ApplyCreditSheet credit={credit} targets={targets} onClose={close} />
        )}
        {sheet === 'refund' && (
          <RefundSheet title={t('payments.refund.credit')} account={account} onClose={close} />
        )}
      </Section>
      {lines.length > 0 && (
        <Section bare title={t('payments.title')}>
          <Timeline lines={lines} latest={3} />
        </Section>
      )}
    </>
  );
}

export default function ClientAccount({ client }) {
  return (
    <Loaded query={useAccount(client.id)}>{(account) => <Account account={account} />}</Loaded>
  );
}
