import { formatQuantity } from '../../src/shared/format/quantity';

test.each([
  ['75', 'bundle', '75 bundles'],
  ['1.5', 'Box', '1.5 boxes'],
  ['1', 'bundle', '1 bundle'],
  ['-1', 'roll', '-1 roll'],
  ['40', 'ft', '40 ft'],
  ['3', 'rolls', '3 rolls'],
  ['2', 'constructor', '2 constructor'],
])('formats %s of the unit "%s" as "%s"', (decimal, unit, expected) => {
  expect(formatQuantity(decimal, unit, 'en-US')).toBe(expected);
});
