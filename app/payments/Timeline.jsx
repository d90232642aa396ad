import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pill, Row, Stack, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { entryPill, iconOf } from './entry/entryLook';
import EntrySheet from './entry/EntrySheet';

const RECEIVED_KINDS = ['payment', 'credit', 'from_credit'];

function Figures({ kind, amount, struck, balance, entry, event }) {
  const { money } = useFormat();
  const pill = entry && entryPill(entry);
  const isReceived = amount > 0 && RECEIVED_KINDS.includes(kind);
  // `amount` is subtracted from the balance, so an event's is negated: a late fee prints as +$9.00.
  const amountText = event ? `${amount < 0 ? '+' : ''}${money(-amount)}` : money(struck || amount);
  return (
    <Stack gap="none" align="flex-end">
      <Text
        figures
        weight="semibold"
        color={!amount || entry?.reversalId ? 'secondary' : isReceived ? 'success' : 'text'}
        style={struck ? styles.struck : null}
      >
        {amountText}
      </Text>
      {balance !== undefined && !struck && (
        <Text variant="caption" color="secondary">
          {t('payments.block.balance', { amount: money(balance) })}
        </Text>
      )}
      {pill && <Pill {...pill} style={styles.pill} />}
    </Stack>
  );
}

/** A card of the `latest` of `lines`, which are as a settlement's timeline has them. Each opens its entry. */
export default function Timeline({ lines, latest = 6 }) {
  const { day } = useFormat();
  const [openId, setOpenId] = useState(null);
  const [whole, setWhole] = useState(false);
  if (!lines.length) return null;
  const count = whole ? 0 : Math.max(0, lines.length - latest);
  return (
    <>
      <Card>
        {count > 0 && (
          <Row
            icon="chevron-up"
            color="link"
            title={t('payments.block.earlier', { count })}
            onPress={() => setWhole(true)}
          />
        )}
        {lines.slice(count).map((line, index) => (
          <Row
            key={count + index}
            left={<Icon name={iconOf(line.kind, line.entry?.method)} />}
            title={line.label}
            detail={day(line.day)}
            right={<Figures {...line} />}
            onPress={line.entry ? () => setOpenId(line.entry.id) : undefined}
          />
        ))}
      </Card>
      {openId && <EntrySheet id={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  pill: { marginTop: 4 },
});
