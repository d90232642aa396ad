import { useMemo } from 'react';
import { dayLabel, dayOf } from '#invoicing/dates.js';
import { decimalText } from '#invoicing/decimals.js';
import { amountText, moneyLabel, priceLabel } from '#invoicing/money.js';
import { useAccess, useStore } from '../query/storeContext';
import { formatQuantity } from './quantity';

function formatsFor(currency, locale) {
  const day = (value) => dayLabel(value, locale);
  const time = (instant) =>
    new Date(instant).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
  const orBlank =
    (format) =>
    (value, ...rest) =>
      value === null || value === undefined ? '' : format(value, locale, ...rest);
  return {
    money: (cents) => moneyLabel(cents, currency, locale),
    price: (decimal) => priceLabel(decimal, currency, locale),
    quantity: (decimal, unit) => formatQuantity(decimal, unit, locale),
    day,
    time,
    moment: (instant) => `${day(dayOf(instant))}, ${time(instant)}`,
    /** Cents and decimals as they stand in a text field. */
    amountText: orBlank(amountText),
    decimalText: orBlank(decimalText),
  };
}

/** Formats in the workspace's currency and the device's locale. */
export function useFormat() {
  const { currency } = useAccess();
  const { locale } = useStore();
  return useMemo(() => formatsFor(currency, locale), [currency, locale]);
}
