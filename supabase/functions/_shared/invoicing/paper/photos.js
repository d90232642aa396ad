import { marksSvg } from '../annotations.js';
import { markup } from '../html.js';
import { stampLines } from '../stamp.js';

const STAGES = { before: 'Before', during: 'During', after: 'After' };

// How high a picture may stand, in percent of its column's width, so that whole rows fill a page.
const TALLEST = { 1: 61, 2: 117, 3: 106, 4: 134 };
const BESIDE_CAPTION = 73;

function picture(item, { src, href } = {}, name, across) {
  const shape = item.width > 0 && item.height > 0 ? item.width / item.height : 4 / 3;
  const style = `width: ${Math.min(across === 1 ? BESIDE_CAPTION : 100, TALLEST[across] * shape).toFixed(3)}%`;
  const content = [
    markup`<i style="padding-top: ${(100 / shape).toFixed(3)}%"></i>`,
    src
      ? markup`<img src="${src}" alt="${name}">${marksSvg(item.annotations, item.width, item.height)}`
      : markup`<span class="absent">This picture is not available yet.</span>`,
  ];
  return src && href
    ? markup`<a class="picture" style="${style}" href="${href}">${content}</a>`
    : markup`<div class="picture" style="${style}">${content}</div>`;
}

function photo(item, position, image, across) {
  const name = `${item.type === 'video' ? 'Video' : 'Photo'} ${position}`;
  return markup`
    <figure class="photo">
      ${picture(item, image, name, across)}
      <figcaption>
        <b>${[name, STAGES[item.stage]].filter(Boolean).join(' · ')}</b>
        <span class="typed">${item.note}</span>
        <small>${stampLines(item).map((line) => markup`<span>${line}</span> `)}</small>
      </figcaption>
    </figure>`;
}

/** Evidence with its marks and captions, `across` to a row. Each row is a block that never splits. */
export function gallery(evidence, images, across) {
  const photos = evidence.map((item, index) => photo(item, index + 1, images[item.id], across));
  return Array.from(
    { length: Math.ceil(photos.length / across) },
    (_, row) => markup`
      <section class="photos">
        ${row === 0 && markup`<h2>Job-site evidence</h2>`}
        <div class="photo-row across-${across}">${photos.slice(row * across, (row + 1) * across)}</div>
      </section>`,
  );
}
