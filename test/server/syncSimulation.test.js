// SYNC_SEEDS=1-200 runs a range of seeds, and SYNC_SEEDS=17 a single one.
import { unsentCount } from '../../src/shared/sync/outbox';
import * as checks from '../support/simulation/checks';
import { linkedAccount, openWorld } from '../support/simulation/world';

const STEPS = 100;

const [first, last = first] = (process.env.SYNC_SEEDS ?? '1-5').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, at) => first + at);

let accounts;
beforeAll(async () => {
  accounts = await Promise.all([linkedAccount(), linkedAccount(), linkedAccount()]);
});

test.each(seeds)('three devices converge and lose nothing: seed %i', async (seed) => {
  const world = await openWorld(seed, accounts);
  try {
    await world.begin();
    for (let step = 0; step < STEPS; step += 1) await world.step();
    await world.settle();

    const { workspaceId } = world.worker.store;
    const server = await checks.serverTables(workspaceId);
    expect(Object.keys(server).filter((table) => !server[table].length)).toEqual([]);
    for (const { store } of world.phones) expect(await unsentCount(store)).toBe(0);
    await checks.expectConverged(server, world);
    await checks.expectNothingLost(server, world.phones, await world.history());
    await checks.expectSoundBooks(server, workspaceId);
  } catch (error) {
    console.log(`Seed ${seed}: ${world.story.join('; ')}`);
    throw error;
  } finally {
    await world.close();
  }
});
