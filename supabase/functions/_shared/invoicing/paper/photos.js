import { marksSvg } from '../annotations.js';
import { markup } from '../html.js';
import { stampLines } from '../stamp.js';

const STAGES = { before: 'Before', during: 'During', after: 'After' };

// Keyed by photos per row, in percent of the content width. `maxHeight` lets whole rows fill a page.
// A single column leaves space for the caption beside the image.
const ROW_LAYOUTS = {
  1: { columnWidth: 70, maxHeight: 61 },
  2: { columnWidth: 47.5, maxHeight: 55 },
  3: { columnWidth: 32, maxHeight: 34 },
  4: { columnWidth: 23.5, maxHeight: 31.5 },
};

const formatPercent = (value) => `${value.toFixed(3)}%`;
const getAspectRatio = ({ width, height }) => (width > 0 && height > 0 ? width / height : 4 / 3);

/** Returns CSS `{ figure, picture }` widths that give portrait and landscape `items` equal heights. */
function computeWidths(items, columnCount) {
  const { columnWidth, maxHeight } = ROW_LAYOUTS[columnCount];
  // Clamped so that a panorama leaves enough width for the adjacent captions.
  const ratios = items.map((item) => Math.min(Math.max(getAspectRatio(item), 3 / 4), 3 / 2));
  const rowHeight = (columnWidth * items.length) / ratios.reduce((sum, ratio) => sum + ratio);
  return items.map((item, index) => {
    const cellWidth = rowHeight * ratios[index];
    const figureWidth = columnCount === 1 ? 100 : cellWidth;
    const imageWidth = Math.min(cellWidth, Math.min(rowHeight, maxHeight) * getAspectRatio(item));
    return {
      figure: formatPercent(figureWidth),
      picture: formatPercent((100 * imageWidth) / figureWidth),
    };
  });
}

function renderPicture(item, { src, href } = {}, name, width) {
  const content = [
    markup`<i style="padding-top: ${formatPercent(100 / getAspectRatio(item))}"></i>`,
    src
      ? markup`<img src="${src}" alt="${name}">${marksSvg(item.annotations, item.width, item.height)}`
      : markup`<span class="absent">This picture is not available yet.</span>`,
  ];
  return src && href
    ? markup`<a class="picture" style="width: ${width}" href="${href}">${content}</a>`
    : markup`<div class="picture" style="width: ${width}">${content}</div>`;
}

function renderFigure(item, position, image, widths) {
  const name = `${item.type === 'video' ? 'Video' : 'Photo'} ${position}`;
  return markup`
    <figure class="photo" style="--width: ${widths.figure}">
      ${renderPicture(item, image, name, widths.picture)}
      <figcaption>
        <b>${[name, STAGES[item.stage]].filter(Boolean).join(' · ')}</b>
        <span class="typed">${item.note}</span>
        <small>${stampLines(item).map((line) => markup`<span>${line}</span> `)}</small>
      </figcaption>
    </figure>`;
}

/** Evidence with its marks and captions, `columnCount` to a row. Each row is a block that never splits. */
export const gallery = (evidence, images, columnCount) =>
  Array.from({ length: Math.ceil(evidence.length / columnCount) }, (_, rowIndex) => {
    const offset = rowIndex * columnCount;
    const items = evidence.slice(offset, offset + columnCount);
    const widths = computeWidths(items, columnCount);
    const figures = items.map((item, index) =>
      renderFigure(item, offset + index + 1, images[item.id], widths[index]),
    );
    return markup`
      <section class="photos">
        ${rowIndex === 0 && markup`<h2>Job-site evidence</h2>`}
        <div class="photo-row across-${columnCount}">${figures}</div>
      </section>`;
  });
