import Big from 'big.js';
import { percentOf, toCents } from './money.js';

const sum = (amounts) => amounts.reduce((total, cents) => total + cents, 0);

/** Each line rounds to cents; tax is computed once, on the sum of the taxable lines. */
export function documentTotals({ lines, taxRate, depositPercent }) {
  const lineAmounts = lines.map((line) => toCents(Big(line.quantity).times(line.unitPrice)));
  const subtotal = sum(lineAmounts);
  const taxable = sum(lineAmounts.filter((_, index) => lines[index].taxable));
  const tax = percentOf(taxable, taxRate);
  const total = subtotal + tax;
  return { lineAmounts, subtotal, taxable, tax, total, deposit: percentOf(total, depositPercent) };
}
