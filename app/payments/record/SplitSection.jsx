import { useFormContext } from 'react-hook-form';
import { Card, Notice, Row, Section } from '../../../components/ui';
import { openInvoices } from '../../../src/features/payments/split';
import { t } from '../../../src/i18n';
import { useFormat } from '../../../src/shared/format/useFormat';
import AmountField from '../fields/AmountField';
import { sharesOf } from './paymentValues';
import { useTypedSplit } from './useTypedSplit';

const ALWAYS_LISTED = 5;

/** Shares one payment among a client's invoices: oldest first, or by hand. */
export default function SplitSection({ account, targets }) {
  const format = useFormat();
  const { setValue } = useFormContext();
  const { mode, parts } = useTypedSplit(account, targets);
  const switchTo = (next, icon, name) => (
    <Row
      color="link"
      icon={icon}
      title={t(`payments.form.${name}`)}
      onPress={() => {
        const cleared = targets.map(({ document }) => ({ documentId: document.id }));
        setValue('shares', sharesOf([...cleared, ...parts], format));
        setValue('mode', next);
      }}
    />
  );

  if (mode === 'own') {
    const others = openInvoices(account).some((settlement) => !targets.includes(settlement));
    return others && <Card>{switchTo('oldest', 'git-branch', 'split')}</Card>;
  }
  if (!targets.length)
    return !account.excess && <Notice message={t('payments.form.nothingOpen')} />;

  const describe = ({ document, status, balance }) =>
    t(status === 'draft' ? 'payments.form.draft' : 'payments.form.owes', {
      amount: format.money(balance),
      day: format.day(document.issueDate),
    });

  if (mode === 'manual') {
    return (
      <Section title={t('payments.form.applyTo')}>
        {targets.map((target) => (
          <AmountField
            key={target.document.id}
            required={false}
            name={`shares.${target.document.id}`}
            label={target.number}
            hint={describe(target)}
          />
        ))}
        {switchTo('oldest', 'list', 'automatic')}
      </Section>
    );
  }

  const listed = targets.slice(0, Math.max(ALWAYS_LISTED, parts.length + 1));
  const count = targets.length - listed.length;
  const shareOf = ({ document }) => parts.find((part) => part.documentId === document.id);
  return (
    <Section
      title={t('payments.form.applyTo')}
      footer={count > 0 && t('payments.form.others', { count })}
    >
      {listed.map((target) => (
        <Row
          key={target.document.id}
          title={target.number}
          detail={describe(target)}
          value={format.money(shareOf(target)?.amount ?? 0)}
        />
      ))}
      {switchTo('manual', 'sliders', 'adjust')}
    </Section>
  );
}
