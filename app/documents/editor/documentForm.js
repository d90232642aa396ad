// The editor's form: how a document stands in its fields, and how typed text becomes a document.
import { z } from 'zod';
import { LIMITS } from '#invoicing/limits.js';
import { documentTotals } from '#invoicing/totals.js';
import { DESCRIPTION_LENGTH } from '../../../src/features/documents/rules';
import { rules } from '../../../src/shared/forms/rules';

const figure = rules.decimal({ sign: 'any' });
const rate = rules.percent({ optional: true });

const lineRule = z.object({
  id: z.string(),
  description: rules.text({ max: DESCRIPTION_LENGTH }),
  quantity: figure,
  unitPrice: figure,
  taxable: z.boolean(),
  inventoryItemId: rules.choice({ optional: true }),
});

export const isBlank = (line) => !line.description.trim() && !line.unitPrice.trim();

export const isUnfinished = (line) => !isBlank(line) && !lineRule.safeParse(line).success;

// Blank lines are left out, unless there is nothing else. They pass through as null first, so that
// an error keeps the position of its line.
const linesRule = z
  .preprocess(
    (lines) => (lines.every(isBlank) ? lines : lines.map((line) => (isBlank(line) ? null : line))),
    z.array(lineRule.nullable()),
  )
  .transform((lines) => lines.filter(Boolean));

export const schema = z.object({
  clientId: rules.choice(),
  projectId: rules.choice({ optional: true }),
  issueDate: rules.day(),
  lines: linesRule,
  taxRate: rate.transform((value) => value ?? '0'),
  depositPercent: rate,
  termsDays: rules.integer({ max: LIMITS.termsDays }),
  lateFeePercent: rate,
  evidenceIds: z.array(z.string()),
  notes: rules.note(),
  signature: z.any(),
});

export const typedLine = (line, format) => ({
  id: line.id,
  description: line.description ?? '',
  quantity: format.decimalText(line.quantity ?? '1'),
  unitPrice: format.decimalText(line.unitPrice, 2),
  taxable: line.taxable ?? true,
  inventoryItemId: line.inventoryItemId ?? null,
});

export const typedDocument = (document, format) => ({
  clientId: document.clientId,
  projectId: document.projectId,
  issueDate: document.issueDate,
  lines: document.lines.map((line) => typedLine(line, format)),
  taxRate: format.decimalText(document.taxRate),
  depositPercent: format.decimalText(document.depositPercent),
  termsDays: String(document.termsDays),
  lateFeePercent: format.decimalText(document.lateFeePercent),
  evidenceIds: document.evidenceIds,
  notes: document.notes ?? '',
  signature: document.signature,
});

// Each keystroke totals every line, and all but one of their figures were read a moment ago.
const figuresRead = new Map();

function readFigure(text) {
  if (!figuresRead.has(text)) {
    if (figuresRead.size > 8 * LIMITS.lines) figuresRead.clear();
    figuresRead.set(text, figure.safeParse(text).data ?? '0');
  }
  return figuresRead.get(text);
}

/** A line as far as it is typed: a figure that cannot be read yet counts as nothing. */
export const lineSoFar = ({ description, quantity, unitPrice, taxable }) => ({
  description,
  quantity: readFigure(quantity),
  unitPrice: readFigure(unitPrice),
  taxable,
});

export const totalsSoFar = ({ lines, taxRate, depositPercent }) =>
  documentTotals({
    lines: lines.map(lineSoFar),
    taxRate: rate.safeParse(taxRate).data,
    depositPercent: rate.safeParse(depositPercent).data,
  });
