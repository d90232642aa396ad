import { markup } from '#invoicing/html.js';
import { MUTED, paletteOf } from '#invoicing/paper/colors.js';
import { paperOf } from '#invoicing/paper/page.js';
import { formatsOf, letterhead, table } from '#invoicing/paper/parts.js';
import { RULE } from '#invoicing/paper/styles/base.js';
import { t } from '../../i18n';
import { planRefusal } from '../../shared/access/access';
import { lookWithImages } from '../paper/api';
import { readAging, readPeriod } from './api';
import { barChart, hasBars } from './barChart';
import { agingSection, profitSection, taxSection } from './sections';

const CHART_WIDTH = 860;
const SECOND_FILL = '#A9B0BC';

function chartSvg(chart, fills) {
  const { height, rules, bars, texts } = barChart(chart, CHART_WIDTH);
  const key = chart.series.map(
    ({ name }, at) => markup`<span style="color:${fills[at]}">■</span> ${name} &emsp;`,
  );
  return markup`
    <svg viewBox="0 0 ${CHART_WIDTH} ${height}" style="display:block;margin-top:1em">
      ${rules.map(({ x1, x2, y1 }) => markup`<path d="M${x1} ${y1}H${x2}" stroke="${RULE}"/>`)}
      ${bars.map((bar) => markup`<rect x="${bar.x}" y="${bar.y}" width="${bar.width}" height="${bar.height}" fill="${fills[bar.series]}"/>`)}
      ${texts.map(({ words, x, y, textAnchor, fontSize }) => markup`<text x="${x}" y="${y}" text-anchor="${textAnchor}" font-size="${fontSize}" fill="${MUTED}">${words}</text>`)}
    </svg>
    ${key.length > 1 && markup`<small style="text-align:center">${key}</small>`}`;
}

/** All three reports for a period, as `sharePdf` takes a paper. */
export async function reportPaper(store, period) {
  const report = await readPeriod(store, period);
  if (!report.profitAndLoss) throw planRefusal('analytics');
  const aging = await readAging(store);
  const look = await lookWithImages(store);
  const format = formatsOf(look);
  const fills = [paletteOf(look).primary.ink, SECOND_FILL];
  const days = `${format.day(report.from)} – ${format.day(report.to)}`;

  function renderCells({ label, detail, amount, strong, nested }) {
    const name = detail ? `${label} (${detail})` : label;
    const cells = [nested ? markup`&emsp;${name}` : name, format.money(amount)];
    return strong ? cells.map((cell) => markup`<b>${cell}</b>`) : cells;
  }
  const part = ({ title, note, chart, rows }, when) => markup`
    <section style="break-inside:avoid">
      ${table({
        title,
        columns: [
          { title: when, wide: true },
          { title: t('reports.amount'), figures: true },
        ],
        rows: rows.map(renderCells),
      })}
      <small style="margin-top:.6em">${note}</small>
      ${hasBars(chart) && chartSvg(chart, fills)}
    </section>`;

  return paperOf({
    // The footer is written for clients.
    look: { ...look, footer: null },
    title: `${t('reports.one')} ${report.title}`,
    body: [
      letterhead(look, { title: t('reports.one'), number: report.title }),
      part(profitSection(report), days),
      part(taxSection(report, format), days),
      part(agingSection(aging, format), t('reports.pastDue')),
    ],
  });
}
