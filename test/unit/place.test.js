import { stampLines } from '#invoicing/stamp.js';
import { newDarkroom, plainPicture, variantsOf } from '../support/darkroom';

const fixNow = (more) => ({
  lat: 41.8781,
  lng: -87.6298,
  accuracyM: 5,
  takenAt: Date.now(),
  ...more,
});
const LOCATED = '41.878100, -87.629800 ±5 m';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function shootWith(lastFix) {
  const { store, darkroom, shoot } = await newDarkroom();
  const stop = jest.fn();
  const watchFixes = jest.fn(() => stop);
  const jpeg = await plainPicture('gray').jpeg().toBuffer();
  const id = await shoot(jpeg, { locator: { lastFix, watchFixes } });
  async function stampedPlace() {
    await darkroom.ensureCopies(id);
    return stampLines(await store.get('evidence', id))[1];
  }
  return { store, id, stop, stampedPlace, ...watchFixes.mock.lastCall?.[0] };
}

test('a shot is saved at once, but neither stamped nor queued until its fix comes', async () => {
  const { store, id, onFix, stop, stampedPlace } = await shootWith(null);
  await jest.advanceTimersByTimeAsync(14_999);
  const queued = () =>
    store.all("select entity from {outbox} where entity in ('evidence', 'files') order by seq");
  expect(await variantsOf(store, id)).toEqual(['original']);
  expect(await queued()).toEqual([]);

  onFix(fixNow());
  expect(await stampedPlace()).toBe(LOCATED);
  expect((await queued()).map(({ entity }) => entity).join()).toBe(
    'evidence,files,files,files,files',
  );
  expect(stop).toHaveBeenCalled();
});

test('a fix that arrives after 16 s gives "Location unavailable"', async () => {
  const { store, id, onFix, stampedPlace } = await shootWith(null);
  await jest.advanceTimersByTimeAsync(16_000);
  onFix(fixNow());
  expect(await stampedPlace()).toBe('Location unavailable');
  expect(await store.get('evidence', id)).toMatchObject({ lat: null, lng: null, accuracyM: null });
});

test('a late fix does not count when the app was suspended and the timer is late too', async () => {
  const { onFix, stampedPlace } = await shootWith(null);
  jest.setSystemTime(Date.now() + 16_000);
  onFix(fixNow());
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await stampedPlace()).toBe('Location unavailable');
});

test.each([
  ['15 s old', () => fixNow({ takenAt: Date.now() - 15_000 }), LOCATED],
  ['older than 15 s', () => fixNow({ takenAt: Date.now() - 15_001 }), 'Location unavailable'],
  ['mocked', () => fixNow({ mocked: true }), 'Location unavailable'],
])('when the only fix is %s', async (_, fix, expected) => {
  const { onFix, stampedPlace } = await shootWith(fix());
  onFix?.(fix());
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await stampedPlace()).toBe(expected);
});

test('with location denied there is no waiting', async () => {
  const { onRefused, stampedPlace } = await shootWith(null);
  onRefused();
  expect(await stampedPlace()).toBe('Location unavailable');
});
