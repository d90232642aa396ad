import { repeater } from '../../src/shared/sync/repeater';

function start(outcome) {
  const controller = new AbortController();
  const times = [];
  const job = () => {
    times.push(performance.now() / 1000);
    return outcome();
  };
  return { ...repeater(job, controller.signal), times, stop: () => controller.abort() };
}

const failing = () => Promise.reject(new Error('No signal'));
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const pausesOf = (times) => times.slice(1).map((time, at) => time - times[at]);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('backs off from 5 seconds to 10 minutes, and starts over when reset', async () => {
  const { now, nudge, resetBackoff, times } = start(failing);
  await expect(now()).rejects.toThrow('No signal');
  nudge(0);
  await pass(2000);
  expect(pausesOf(times)).toEqual([5, 10, 20, 40, 80, 160, 320, 600, 600]);

  resetBackoff();
  now();
  await pass(16);
  expect(pausesOf(times).slice(-2)).toEqual([5, 10]);
});

test('polls at the pause that the job asks for, sooner after a write, and never once stopped', async () => {
  const { now, soon, stop, times } = start(async () => 30_000);
  now();
  await pass(40);
  soon(1000);
  await pass(0.5);
  soon(1000);
  await pass(31);
  stop();
  soon(0);
  await pass(100);
  expect(pausesOf(times)).toEqual([30, 11, 30]);
});

test('calls made during a run share one further run', async () => {
  const { now, times } = start(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  now();
  await pass(1);
  expect(now()).toBe(now());
  await pass(60);
  expect(pausesOf(times)).toEqual([2]);
});
