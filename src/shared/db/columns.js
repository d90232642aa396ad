// Column types for table declarations. `problem` is a limit that a user can run into, worded for
// them; `accepts` is the shape that the app's own code must keep to.
import { isDay } from '#invoicing/dates.js';
import { LIMITS } from '#invoicing/limits.js';
import { t } from '../../i18n';

const isText = (value) => typeof value === 'string';
const column = (type, storage, accepts, more) => ({ type, storage, accepts, ...more });
const tooLarge = () => t('common.field.atMost', { max: '999,999,999.99' });

export function lengthProblem(value, max) {
  if (value.length <= max) return null;
  const { length } = Array.from(value);
  return length > max
    ? t('common.field.tooLong', {
        max: max.toLocaleString('en'),
        length: length.toLocaleString('en'),
      })
    : null;
}

export const id = column('uuid', 'text', isText);
export const day = column('date', 'text', isDay);
export const instant = column('instant', 'text', isText);
export const flag = column('boolean', 'integer', (value) => typeof value === 'boolean', {
  initial: false,
});
export const integer = column('integer', 'integer', Number.isSafeInteger);
export const real = column('real', 'real', Number.isFinite);
export const json = column('json', 'text', (value) => typeof value === 'object');

export const cents = {
  ...integer,
  problem: (value) => Math.abs(value) > LIMITS.amount && tooLarge(),
};

export const decimal = column(
  'decimal',
  'text',
  (value) => isText(value) && /^-?\d+(\.\d{1,6})?$/.test(value),
  {
    problem: (value) => Math.abs(value) > LIMITS.amount / 100 && tooLarge(),
  },
);

export const text = (max) =>
  column('text', 'text', isText, { max, problem: (value) => lengthProblem(value, max) });
export const name = text(LIMITS.name);
export const note = text(LIMITS.note);
export const address = text(1000);

export const oneOf = (...options) =>
  column('text', 'text', (value) => options.includes(value), { options });

export const listOf = (max) =>
  column('json', 'text', Array.isArray, {
    max,
    initial: [],
    problem: ({ length }) => length > max && t('common.field.tooMany', { max, length }),
  });

export const required = (type) => ({ ...type, required: true });

/** The server sets this column; devices read it and never push it. */
export const serverOwned = (type) => ({ ...type, serverOwned: true });

/** Never changes once the row has been queued for the server. */
export const fixed = (type) => ({ ...type, fixed: true });
