const HEIGHT = 170;
const MARGIN = { top: 10, bottom: 24, left: 44 };
const FONT_SIZE = 12;
const WIDEST_BAR = 36;

/** Such as "2.5k". Hermes on iOS has no compact notation. */
function shortAmount(cents) {
  const [size, suffix] = [
    [1e11, 'B'],
    [1e8, 'M'],
    [1e5, 'k'],
  ].find(([least]) => Math.abs(cents) >= least) ?? [100, ''];
  return `${cents / size}${suffix}`;
}

/** Three to five round amounts that take in zero and all of `values`. */
function ticksFor(values) {
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const rough = Math.max((most - least) / 4, 100);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].find((factor) => factor * power >= rough) * power;
  const [first, last] = [Math.floor(least / step), Math.ceil(most / step)];
  return Array.from({ length: last - first + 1 }, (_, at) => (first + at) * step);
}

export const hasBars = ({ series }) => series.some(({ values }) => values.some(Boolean));

/**
 * Lays out a chart of `labels` and `series` of `{ values }` in cents, as the attributes of SVG
 * `rules`, `bars` and `texts`. A bar's `series` is the index of its own.
 */
export function barChart({ labels, series }, width) {
  const ticks = ticksFor(series.flatMap(({ values }) => values));
  const [low, high] = [ticks[0], ticks[ticks.length - 1]];
  const plot = HEIGHT - MARGIN.top - MARGIN.bottom;
  const yOf = (cents) => MARGIN.top + ((high - cents) / (high - low)) * plot;
  const slot = (width - MARGIN.left) / labels.length;
  const middleOf = (at) => MARGIN.left + (at + 0.5) * slot;
  const bar = Math.min((slot * 0.76) / series.length, WIDEST_BAR);
  const text = (words, x, y, textAnchor) => ({ words, x, y, textAnchor, fontSize: FONT_SIZE });

  return {
    height: HEIGHT,
    rules: ticks.map((tick) => ({ x1: MARGIN.left, x2: width, y1: yOf(tick), y2: yOf(tick) })),
    bars: series.flatMap(({ values }, index) =>
      values.map((cents, at) => ({
        series: index,
        x: middleOf(at) + (index - series.length / 2) * bar + 0.5,
        y: yOf(Math.max(cents, 0)),
        width: bar - 1,
        height: Math.abs(yOf(cents) - yOf(0)),
      })),
    ),
    texts: [
      ...ticks.map((tick) => text(shortAmount(tick), MARGIN.left - 8, yOf(tick) + 4, 'end')),
      ...labels.map((label, at) =>
        text(slot < 2.5 * FONT_SIZE ? label[0] : label, middleOf(at), HEIGHT - 6, 'middle'),
      ),
    ],
  };
}
