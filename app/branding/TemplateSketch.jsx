import Svg, { Rect } from 'react-native-svg';

const GRAY = '#C3C8D1';

const repeated = (count, shape) => Array.from({ length: count }, (_, index) => shape(index));

// Each shape is [x, y, width, height, fill] on a page of 60 by 72.
const SKETCHES = {
  classic: ({ primary, accent }) => [
    [19, 7, 22, 3, primary.ink],
    [14, 12, 32, 1, GRAY],
    [6, 16, 48, 0.5, primary.ink],
    [6, 17.2, 48, 0.5, primary.ink],
    [6, 21, 14, 3, primary.ink],
    [6, 29, 48, 5, primary.tint],
    ...repeated(6, (row) => [6, 29 + row * 5, 48, 0.5, GRAY]),
    ...[6, 34, 44, 53.5].map((x) => [x, 29, 0.5, 25, GRAY]),
    [36, 60, 18, 2, accent.ink],
  ],
  modern: ({ primary, accent }) => [
    [5, 5, 50, 13, primary.fill],
    [5, 18, 50, 1.2, accent.fill],
    [9, 10, 18, 3, primary.onFill],
    [6, 24, 14, 1.5, GRAY],
    [32, 22, 23, 10, accent.tint],
    [35, 25, 17, 4, accent.ink],
    ...repeated(3, (row) => [6, 35 + row * 4, 48, 0.6, GRAY]),
    [6, 48, 32, 19, GRAY],
    [41, 48, 13, 2, primary.ink],
  ],
  compact: ({ primary, accent }) => [
    [6, 6, 18, 2.5, primary.ink],
    [44, 6, 10, 2.5, primary.ink],
    [6, 11, 48, 6, primary.tint],
    [6, 19, 48, 2.5, primary.fill],
    ...repeated(10, (row) => [6, 23.5 + row * 2.8, 48, 1.1, GRAY]),
    [38, 52, 16, 2.5, accent.fill],
    ...repeated(4, (column) => [6 + column * 12.3, 58, 11, 8, GRAY]),
  ],
};

/** A thumbnail of a template's layout in the chosen colors. */
export default function TemplateSketch({ templateId, palette }) {
  const shapes = [[0, 0, 60, 72, '#FFFFFF'], ...SKETCHES[templateId](palette)];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 60 72">
      {shapes.map(([x, y, width, height, fill], index) => (
        <Rect key={index} {...{ x, y, width, height, fill }} />
      ))}
    </Svg>
  );
}
