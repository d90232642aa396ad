// Draws a shingle roof in perspective as SVG, for the demo company's photos.
export const SCENE_WIDTH = 1280;
const SCENE_HEIGHT = 960;
const COURSE_COUNT = 30;
const COURSE_DEPTH = 0.075;
const TAB_WIDTH = 0.15;
const ROOF_HALF_WIDTH = 3.6;

/** The center of the hail damage in a `before` scene, in fractions of the image. */
const DAMAGE_CENTER = [0.5, 0.6];

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const drawPolygon = (points, fill) => `<polygon points="${points.join(' ')}" fill="${fill}"/>`;

/** Returns `(min, max) => number`, a Lehmer generator that repeats its sequence for one `seed`. */
function createRandom(seed) {
  let state = (seed + 1) * 7_654_321;
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  };
}

/** Returns a function from a position on the roof, `(x, courseIndex)`, to image coordinates. */
const createProjection = (yaw) => (x, courseIndex) => {
  const depth = 0.8 + courseIndex * COURSE_DEPTH;
  return [640 + (900 * (x + yaw * courseIndex * COURSE_DEPTH)) / depth, 30 + 880 / depth];
};

function drawBackground(random) {
  const clouds = repeat(
    7,
    () => `<ellipse cx="${random(0, 1280)}" cy="${random(30, 190)}" rx="${random(120, 260)}"
      ry="${random(20, 44)}" fill="url(#cloud)"/>`,
  );
  const peaks = repeat(
    33,
    (index) => ` ${index * 40},${230 + 22 * Math.sin(index / 2) + random(-14, 14)}`,
  );
  const trees = repeat(26, (index) => {
    const [x, y] = [index * 52, random(290, 380)];
    return repeat(
      70,
      () => `<circle cx="${x + random(-40, 40) + random(-40, 40)}" cy="${y + random(-40, 40) + random(-40, 40)}"
        r="${random(7, 19)}" fill="hsl(${random(80, 125)}, 32%, ${random(17, 36)}%)"/>`,
    );
  });
  return `<rect width="1280" height="960" fill="url(#sky)"/>${clouds}
    <g filter="url(#defocus)"><polygon points="0,480${peaks} 1280,480" fill="#8FA6C2"/>
    <rect y="320" width="1280" height="200" fill="#2F4429"/>${trees}</g>`;
}

/** A `during` roof is split into new shingles, underlayment and bare decking. */
function getSurface(stage, x, courseIndex) {
  if (stage === 'before') return 'oldShingles';
  if (stage === 'after' || courseIndex < 7 - x * 9) return 'newShingles';
  return courseIndex < 14 ? 'underlayment' : 'decking';
}

function drawCourse(stage, courseIndex, project, random) {
  const drawBand = (left, right, bottom, top, fill) =>
    drawPolygon(
      [
        project(left, courseIndex + bottom),
        project(right, courseIndex + bottom),
        project(right, courseIndex + top),
        project(left, courseIndex + top),
      ],
      fill,
    );
  const shapes = [];
  for (let left = -ROOF_HALF_WIDTH; left < ROOF_HALF_WIDTH;) {
    const right = left + TAB_WIDTH * random(0.7, 1.6);
    const surface = getSurface(stage, left, courseIndex);
    const fill = {
      oldShingles: `hsl(${random(22, 34)}, ${random(10, 19)}%, ${random(35, 47)}%)`,
      newShingles: `hsl(214, ${random(6, 12)}%, ${random(25, 37)}%)`,
      underlayment: '#BFC6CC',
      decking: `hsl(36, 48%, ${60 + (courseIndex % 3) * 3}%)`,
    }[surface];
    // Bands overlap slightly, so that antialiasing leaves no seams.
    shapes.push(drawBand(left, right + 0.01, 0, 1.1, fill));
    if (surface.endsWith('Shingles')) {
      shapes.push(drawBand(left, right, 0.62, 1, '#00000022'));
      shapes.push(drawBand(left, right, random(0.86, 0.93), 1, '#000000A0'));
      shapes.push(drawBand(left, left + 0.004, 0, 1, '#00000070'));
    } else if (courseIndex % 3 === 1) {
      shapes.push(drawBand(left, right, 0.92, 1, '#00000050'));
    }
    left = right;
  }
  return shapes.join('');
}

function drawChimney(x, random) {
  const bricks = repeat(17 * 5, (index) => {
    const [row, column] = [Math.floor(index / 5), index % 5];
    const left = column * 36 - (row % 2) * 18;
    const width = Math.min(left + 34, 144) - Math.max(left, 0);
    return `<rect x="${Math.max(left, 0)}" y="${row * 16}" width="${width}" height="13.5"
      fill="hsl(${random(8, 18)}, 44%, ${random(34, 48)}%)"/>`;
  });
  return `<g transform="translate(${x} 150)">
    <path d="M0 272h144l150-62-40-36H120z" fill="#00000055"/>
    <path d="M144 0l34 8v226l-34 38z" fill="#582E25"/>
    <rect width="144" height="272" fill="#BDB1A2"/>${bricks}
    <path d="M-5 254h150l35-36v20l-34 40H-5z" fill="#8B9299"/>
    <path d="M-10-16h160l36 12v14L150 2H-10z" fill="#CFCBC2"/></g>`;
}

/** Hail strikes, each circled in chalk as an inspector marks them. */
const drawHailStrikes = (random) =>
  repeat(6, (index) => {
    const x = DAMAGE_CENTER[0] * SCENE_WIDTH + ((index % 3) - 1) * 140 + random(-22, 22);
    const y = DAMAGE_CENTER[1] * SCENE_HEIGHT + (index < 3 ? -52 : 52) + random(-22, 22);
    return `<g transform="translate(${x} ${y}) rotate(${random(-20, 20)}) scale(${random(0.75, 1.15)})" filter="url(#rough)">
      <ellipse cx="${random(-9, 9)}" rx="${random(14, 24)}" ry="${random(6, 10)}" fill="#1B1714" opacity=".6"/>
      <path d="M18-29C-52-40-56 28-2 28 50 28 54-22-4-21" fill="none" stroke="#F5F2E8" stroke-width="4" opacity=".8"/></g>`;
  });

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3F86D6"/><stop offset=".32" stop-color="#D3E5F5"/></linearGradient>
  <radialGradient id="cloud">
    <stop stop-color="#FFF" stop-opacity=".85"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient>
  <linearGradient id="sunlight" x2=".4" y2="1">
    <stop stop-color="#FFF1D6" stop-opacity=".22"/><stop offset="1" stop-opacity=".18"/></linearGradient>
  <filter id="defocus"><feGaussianBlur stdDeviation="2.5"/></filter>
  <filter id="rough"><feTurbulence baseFrequency=".12"/><feDisplacementMap in="SourceGraphic" scale="7"
    xChannelSelector="R" yChannelSelector="G"/></filter>
  <filter id="noise" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".45" stitchTiles="stitch"/>
    <feColorMatrix values="3 0 0 0 -1.1  3 0 0 0 -1.1  3 0 0 0 -1.1  0 0 0 0 .2"/></filter>
  <pattern id="granules" width="160" height="160" patternUnits="userSpaceOnUse">
    <rect width="160" height="160" filter="url(#noise)"/></pattern></defs>`;

/** Returns the SVG of a roof at `stage`: 'before', 'during' or 'after'. `seed` varies the view. */
export function drawRoofScene(stage, seed) {
  const random = createRandom(seed);
  const side = seed % 2 ? 1 : -1;
  const project = createProjection(side * random(0.1, 0.4));
  const [, ridgeY] = project(0, COURSE_COUNT);
  const drawOverlay = (id) =>
    `<rect x="-200" y="${ridgeY}" width="1700" height="900" fill="url(#${id})"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    ${DEFINITIONS}${drawBackground(random)}
    <g transform="rotate(${side * random(2, 7)} 640 480)">
      ${repeat(COURSE_COUNT, (courseIndex) => drawCourse(stage, courseIndex, project, random))}
      ${drawOverlay('granules')}${drawOverlay('sunlight')}</g>
    ${seed % 3 === 1 ? '' : drawChimney(560 - side * random(240, 320), random)}
    ${stage === 'before' ? drawHailStrikes(random) : ''}</svg>`;
}
