import { startScheduler } from '../../src/shared/sync/scheduler';
import { localStore } from '../support/device';

test('reconnecting clears the offline failure before the next sync ends', async () => {
  const status = { failure: new Error('fetch failed') };
  const report = (changes) => Object.assign(status, changes);
  const scheduler = startScheduler(await localStore(), { report });

  scheduler.setNetwork({ online: false, metered: false });
  scheduler.setNetwork({ online: true, metered: false });
  scheduler.stop();

  expect(status).toMatchObject({ online: true, failure: null });
});
