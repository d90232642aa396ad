// Two admins and a field worker, each on a phone that loses requests, replies and power.
import { rmSync } from 'node:fs';
import { Refusal } from '../../../lib/errors';
import { listRefused, readRefusedSave } from '../../../src/features/sync/api';
import { setAssignments } from '../../../src/features/team/assignments';
import { joinWorkspace } from '../../../src/features/team/membership';
import { saveProject } from '../../../src/features/projects/api';
import { createWorkspace } from '../../../src/features/workspaces/api';
import { uploadPending } from '../../../src/shared/media/uploadPending';
import { discardSave, entriesBoundTo, moveUnsentEvidence } from '../../../src/shared/sync/refusals';
import { syncOnce } from '../../../src/shared/sync/syncOnce';
import { newAccount, setPlan } from '../accounts';
import { invite } from '../team';
import { ADMIN_ACTIONS, OPENING, WORKER_ACTIONS } from './actions';
import { PowerCut, fragilePhone } from './phone';
import { seededRandom } from './random';

const DAY_MS = 86_400_000;
const CLOCK_ERRORS = [-DAY_MS, 0, DAY_MS];
const NETWORK_FAILURES = ['offline', 'server'];

// Copies each outbox entry as it is queued, and notes the evidence that a worker loses sight of.
const WITNESS = `
  create table ever_queued as select * from {outbox};
  create trigger queueing after insert on {outbox}
    begin insert into ever_queued select * from {outbox} where seq = new.seq; end;
  create table ever_purged (id text);
  create trigger purging after delete on {evidence}
    begin insert into ever_purged values (old.id); end;
  create trigger hiding after update of previous on {outbox} when new.previous is null
    begin insert into ever_purged values (new.entityId); end;`;

/** An account whose requests go through `link.send`, which each world replaces. */
export async function linkedAccount() {
  const link = { send: fetch };
  return { ...(await newAccount({ fetch: (...request) => link.send(...request) })), link };
}

export async function openWorld(seed, accounts) {
  const random = seededRandom(seed);
  const [discarded, story, strays] = [new Set(), [], []];
  let typed = 0;

  const phones = [];
  for (const [at, name] of ['owner', 'office', 'worker'].entries()) {
    phones.push(
      await fragilePhone(accounts[at], { name, clockErrorMs: random.pick(CLOCK_ERRORS) }),
    );
  }
  const [owner, office, worker] = phones;

  async function act(phone, name) {
    const { store } = phone;
    const actions = phone === worker ? WORKER_ACTIONS : ADMIN_ACTIONS;
    const chosen = name ?? random.pick(Object.keys(actions));
    async function any(table, condition = 'true') {
      const rows = await store.all(
        `select id from {${table}} where deletedAt is null and ${condition} order by rowid`,
      );
      if (!rows.length) throw new Refusal(`There are no ${table}.`);
      return random.pick(rows).id;
    }
    try {
      await actions[chosen]({ store, random, any, text: () => `typed ${(typed += 1)} here` });
      story.push(`${phone.name}: ${chosen} (${typed})`);
    } catch (error) {
      if (!(error instanceof Refusal) || name) throw error;
    }
  }

  const badLink = (phone) => async (url, request) => {
    phone.step();
    const fault = random.pick(['drop', 'lose', 'lose', 'busy', 'stray', ...Array(20).fill('none')]);
    if (fault !== 'none') story.push(`${phone.name}: ${fault} ${url.split('/').pop()}`);
    if (fault === 'busy') return Response.json({ message: 'Unavailable' }, { status: 503 });
    // A stray request arrives long after the device gave up on it.
    if (fault === 'stray' && url.includes('/rpc/')) strays.push(() => fetch(url, request));
    const reply = fault === 'lose' || fault === 'none' ? await fetch(url, request) : null;
    if (fault !== 'none') throw new TypeError('fetch failed');
    if (phone.editsMidSync) {
      phone.editsMidSync = false;
      await (phone.editing = act(phone));
    }
    return reply;
  };

  async function syncBadly(phone) {
    const { store, link } = phone;
    story.push(`${phone.name}: sync`);
    link.send = badLink(phone);
    if (random.chance(0.3)) phone.stepsLeft = random.below(90);
    else phone.editsMidSync = random.chance(0.4);
    try {
      await syncOnce(store, { pace: { pageRows: random.pick([4, 2000]), lanes: 3 } });
      if (random.chance(0.3)) await uploadPending(store);
    } catch (error) {
      const expected = error instanceof PowerCut || NETWORK_FAILURES.includes(error.code);
      if (!expected && error.code !== 'interrupted') throw error;
    }
    link.send = fetch;
    phone.editsMidSync = false;
    await phone.editing;
    if (phone.stepsLeft !== Infinity) {
      story.push(`${phone.name}: restart`);
      await phone.restart();
    }
  }

  async function actAndDie(phone) {
    phone.stepsLeft = random.below(25);
    try {
      await act(phone);
    } catch (error) {
      if (!(error instanceof PowerCut)) throw error;
    }
    story.push(`${phone.name}: restart`);
    await phone.restart();
  }

  async function assignWorker(projectId) {
    const memberId = worker.store.memberId;
    await setAssignments(owner.store, [{ projectId, memberId, assigned: true }]);
  }

  async function syncAll() {
    for (const { store } of phones) await syncOnce(store);
  }

  /** Deals with what was refused as its user would: photos move to `refuge`, the rest is discarded. */
  async function clearRefusals({ store }, refuge) {
    for (let save; ([save] = await listRefused(store)).length; await syncOnce(store)) {
      story.push(`refused: ${save.reason}`);
      expect(save.reason).toMatch(/not assigned|sent to a client|this SKU/);
      const { evidenceIds } = await readRefusedSave(store, save.groupId);
      if (evidenceIds.length) {
        await moveUnsentEvidence(store, evidenceIds, refuge.id);
        continue;
      }
      for (const { id } of await entriesBoundTo(store, save.groupId)) discarded.add(id);
      await discardSave(store, save.groupId);
    }
  }

  return {
    phones,
    admins: [owner, office],
    worker,
    story,

    async history() {
      const read = async (table) =>
        (await Promise.all(phones.map(({ store }) => store.all(`select * from ${table}`)))).flat();
      return { queued: await read('ever_queued'), purged: await read('ever_purged'), discarded };
    },

    async begin() {
      const business = { name: 'Summit Roofing', currency: 'USD', taxRate: '0' };
      owner.store = await createWorkspace(owner.device, owner.user, business);
      await owner.store.transaction((tx) => tx.exec(WITNESS));
      await setPlan(owner.store.workspaceId, 'premium');
      await syncOnce(owner.store);
      for (const name of OPENING) await act(owner, name);
      for (const phone of [office, worker]) {
        const role = phone === office ? 'admin' : 'field';
        const { inviteCode: code } = await invite(owner, phone.login.email, role);
        phone.store = await joinWorkspace(phone.device, { code, name: phone.name });
        await phone.store.transaction((tx) => tx.exec(WITNESS));
      }
      await assignWorker((await owner.store.first('select projectId from {evidence}')).projectId);
      await syncAll();
      await act(office, 'send');
    },

    async step() {
      const phone = random.pick(phones);
      if (random.chance(0.02)) phone.clockErrorMs = random.pick(CLOCK_ERRORS);
      if (random.chance(0.1)) await strays.shift()?.();
      if (random.chance(0.25)) await syncBadly(phone);
      else await (random.chance(0.05) ? actAndDie(phone) : act(phone));
    },

    /** The signal comes back, and everyone clears their Sync screen. */
    async settle() {
      const refuge = await saveProject(owner.store, { name: 'Unsorted photos' });
      await assignWorker(refuge.id);
      for (const phone of phones) {
        await syncOnce(phone.store);
        await clearRefusals(phone, refuge);
      }
      for (const stray of strays) await stray();
      // An original goes up only for a photo that its author can still see.
      const stranded = await worker.store.all(
        "select ownerId from {files} where syncState != 'synced'",
      );
      if (stranded.length) await syncOnce(owner.store);
      for (const { ownerId } of stranded) {
        await assignWorker((await owner.store.get('evidence', ownerId)).projectId);
      }
      await syncAll();
      for (const { store } of phones) await uploadPending(store);
    },

    async close() {
      for (const phone of phones) {
        phone.link.send = fetch;
        await phone.close();
        rmSync(phone.folder, { recursive: true });
      }
    },
  };
}
