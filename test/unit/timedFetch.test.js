import { TIMED_OUT, timedFetch } from '../../lib/timedFetch';

const answerWith = (answer) => jest.spyOn(globalThis, 'fetch').mockImplementation(answer);

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => void jest.useRealTimers().restoreAllMocks());

test.each([
  ['fails the read, as iOS and browsers do', () => Promise.reject(new Error('Canceled'))],
  ['hands over the half that came, as Android does', () => '{"rows":['],
])('an answer that stalls midway times out where aborting %s', async (_, ending) => {
  answerWith(async (_url, { signal }) => ({
    status: 200,
    text: () => new Promise((resolve) => signal.addEventListener('abort', resolve)).then(ending),
  }));
  const outcome = expect(timedFetch('/pull')).rejects.toThrow(TIMED_OUT);
  await jest.runAllTimersAsync();
  await outcome;
});

test('a whole answer keeps its status, headers and text, and leaves no timer', async () => {
  answerWith(async () => Response.json({ name: 'Łucja 王' }, { status: 409 }));
  const response = await timedFetch('/push');
  expect([response.status, response.headers.get('content-type')]).toEqual([
    409,
    'application/json',
  ]);
  expect(await response.json()).toEqual({ name: 'Łucja 王' });

  answerWith(async () => new Response(null, { status: 204 }));
  expect((await timedFetch('/push')).status).toBe(204);
  expect(jest.getTimerCount()).toBe(0);
});
