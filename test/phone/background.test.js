import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundTask, runInBackground } from '../../lib/background';
import { deviceParts } from '../../lib/device';
import { watchNetwork } from '../../lib/network';
import { claimDatabase } from '../../lib/soleInstance';
import { syncWhileClosed } from '../../providers/backgroundSync';
import { openDevice } from '../../src/shared/db/database';
import { saveMembership } from '../../src/shared/db/memberships';
import { deviceValues } from '../../src/shared/db/values';
import { syncOnce } from '../../src/shared/sync/syncOnce';

// test/server runs the sync itself.
jest.mock('../../src/shared/sync/syncOnce', () => ({ syncOnce: jest.fn() }));

test('the background task syncs the signed-in account while the app is closed, and hands over when it opens', async () => {
  const device = await openDevice(await deviceParts());
  await deviceValues(device).setValue('user', { id: 'sam' });
  for (const [userId, workspaceId] of [
    ['sam', 'summit'],
    ['lee', 'other'],
    ['sam', 'side job'],
  ]) {
    await saveMembership(device, { userId, workspaceId, memberId: 'member', name: workspaceId });
  }
  defineBackgroundTask(syncWhileClosed);
  const [[name, wake]] = defineTask.mock.calls;

  expect(await wake()).toBe(BackgroundTaskResult.Success);
  expect(syncOnce.mock.calls.map(([store]) => store.workspaceId)).toEqual(['summit', 'side job']);

  const stalled = new Promise((resolve) =>
    syncOnce.mockImplementation((store) => new Promise(() => resolve(store))),
  );
  const interrupted = wake();
  const store = await stalled;
  await claimDatabase();
  await expect(store.first('select 1')).rejects.toThrow('not open');

  const whileOpen = jest.fn();
  runInBackground(whileOpen);
  await interrupted;
  expect(whileOpen).toHaveBeenCalledTimes(1);
  await wake();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([whileOpen.mock.calls.length, syncOnce.mock.calls.length]).toEqual([2, 3]);
});

test('a change of network is reported, and one of signal strength is not', () => {
  const seen = [];
  watchNetwork((network) => seen.push(network));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  report({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  report({ type: 'none', isConnected: false, details: null });
  report({ type: 'cellular', isConnected: true, details: {} });
  expect(seen).toEqual([
    { online: true, metered: false },
    { online: false, metered: false },
    { online: true, metered: true },
  ]);
});
