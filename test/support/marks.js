import sharp from 'sharp';

export const ARROW = {
  kind: 'arrow',
  color: 'red',
  points: [
    [0.1, 0.1],
    [0.4, 0.4],
  ],
};
export const BOX = {
  kind: 'box',
  color: 'yellow',
  points: [
    [0.5, 0.2],
    [0.9, 0.6],
  ],
};
export const LABEL = { kind: 'text', color: 'blue', points: [[0.5, 0.7]], text: 'Split ridge cap' };

const INKS = { red: [230, 0, 0], yellow: [255, 214, 0], blue: [0, 80, 255] };

/** The mark color, or null, at each of `spots`, which are fractions of an encoded picture. */
export async function markColorsAt(picture, spots) {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  return spots.map(([x, y]) => {
    const at =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const matches = (ink) =>
      ink.every((level, channel) => Math.abs(data[at + channel] - level) < 45);
    return Object.keys(INKS).find((name) => matches(INKS[name])) ?? null;
  });
}
