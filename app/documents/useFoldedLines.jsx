import { useState } from 'react';
import { Icon, Row } from '../../components/ui';
import { t } from '../../src/i18n';

const PER_FOLD = 50;

const foldOf = (index) => Math.floor(index / PER_FOLD);

/**
 * The rows of a card of `lines`. A long document shows them in folds, which keeps it quick to draw
 * and what follows it within reach. The line `current` opens its fold, and never hides.
 */
export function useFoldedLines(lines, renderLine, current = null) {
  const [shown, setShown] = useState({ current, folds: { [foldOf(current ?? 0)]: true } });
  const setFold = (fold, open) => setShown({ current, folds: { ...shown.folds, [fold]: open } });
  if (current !== null && current !== shown.current) setFold(foldOf(current), true);
  if (lines.length <= PER_FOLD) return lines.map(renderLine);

  return Array.from({ length: foldOf(lines.length - 1) + 1 }, (_, fold) => {
    const first = fold * PER_FOLD;
    const within = lines.slice(first, first + PER_FOLD);
    const open = Boolean(shown.folds[fold]);
    const heading = (
      <Row
        key={fold}
        aria-expanded={open}
        color="link"
        title={
          within.length > 1
            ? t('documents.lines.range', { first: first + 1, last: first + within.length })
            : t('documents.lines.one', { position: first + 1 })
        }
        right={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="link" />}
        onPress={() => setFold(fold, !open)}
      />
    );
    const rows = within.map(
      (line, at) => (open || first + at === current) && renderLine(line, first + at),
    );
    return [heading, ...rows];
  }).flat();
}
