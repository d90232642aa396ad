// Draws the app icon, adaptive icon, splash mark and favicon into assets/.
const sharp = require('sharp');
const { mark } = require('../theme/mark.json');

const svg = ({ ground, scale, radius = 0 }) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
       stroke-linecap="round" stroke-linejoin="round">
      ${mark.strokes.map((s) => `<path d="${s.d}" stroke="${s.stroke}" stroke-width="${s.strokeWidth}"/>`).join('')}
    </g></svg>`);

Promise.all([
  sharp(svg({ ground: mark.ground, scale: 1 }))
    .removeAlpha()
    .toFile('assets/icon.png'),
  sharp(svg({ ground: 'none', scale: 0.66 })).toFile('assets/icon-foreground.png'),
  sharp(svg({ ground: mark.ground, scale: 1, radius: 22 }))
    .resize(512)
    .toFile('assets/splash.png'),
  sharp(svg({ ground: mark.ground, scale: 1.15, radius: 22 }))
    .resize(96)
    .toFile('assets/favicon.png'),
]).then((drawn) => console.log(`Drew ${drawn.length} icons.`));
