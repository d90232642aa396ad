import { t } from '../../../src/i18n';
import { METHOD_ICONS } from '../fields/methods';

const TONES = { bounced: 'danger', chargeback: 'danger', mistake: 'neutral', ignored: 'neutral' };

const KIND_ICONS = {
  reversal: 'rotate-ccw',
  refund: 'corner-up-left',
  write_off: 'slash',
  late_fee: 'clock',
  waiver: 'clock',
  void: 'x-circle',
  declined: 'x-circle',
};

/** The props of an entry's pill; null for one that simply counts. */
export function entryPill({ state, flag }) {
  if (flag) return { tone: 'warning', icon: 'flag', label: t('payments.flag.label') };
  return TONES[state] ? { tone: TONES[state], label: t(`payments.state.${state}`) } : null;
}

export const iconOf = (kind, method) =>
  kind === 'payment' ? METHOD_ICONS[method] : (KIND_ICONS[kind] ?? 'shuffle');
