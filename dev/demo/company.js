import { saveClient } from '../../src/features/clients/api';
import { saveExpense } from '../../src/features/expenses/api';
import { saveItem } from '../../src/features/inventory/api';
import { moveStock } from '../../src/features/inventory/moves';
import { saveProject } from '../../src/features/projects/api';
import { saveTask, setTaskDone } from '../../src/features/tasks/api';
import { newOwner } from '../../test/support/accounts';
import { brand, logoPng } from '../../test/support/branding';
import { newWorker } from '../../test/support/team';
import { syncWithFiles } from '../../test/support/uploads';
import { addPaperwork, daysAgo } from './paperwork';
import { photograph } from './photos';

const CLIENTS = {
  dana: ['Dana Reyes', '(303) 555-0117', '12 Oak Street, Boulder'],
  marcus: ['Marcus Whitfield', '(720) 555-0163', '880 Juniper Avenue, Longmont'],
  bakery: ['Hearthside Bakery', '(303) 555-0190', '2210 Mill Street, Boulder'],
  meadows: ['Aspen Meadows HOA', '(303) 555-0128', '5 Meadow Circle, Lafayette'],
};

const JOBS = {
  gutters: ['Gutter replacement', 'meadows', 'completed'],
  garage: ['Garage reroof', 'marcus', 'completed'],
  bakery: ['Flat roof leak', 'bakery', 'on_hold'],
  porch: ['Porch roof', 'dana', 'active'],
  clubhouse: ['Clubhouse storm damage', 'meadows', 'active'],
  hail: ['Hail damage reroof', 'dana', 'active'],
};

const STOCK = [
  ['SH-ARCH', 'Architectural shingles', 'bundle', '42.67', '120', '75'],
  ['RC-20', 'Ridge cap', 'bundle', '58', '14', '6'],
  ['UL-SYN', 'Synthetic underlayment', 'roll', '185', '8', '3'],
];

const EXPENSES = [
  ['garage', 'materials', 'Front Range Supply', 98450, 52],
  ['bakery', 'materials', 'Front Range Supply', 71200, 27],
  ['hail', 'permits', 'City of Boulder', 18500, 6],
  ['hail', 'equipment', 'Peak Dumpsters', 42500, 4],
  [null, 'travel', 'Canyon Fuel', 8640, 1],
];

async function addJobs(store) {
  const [clients, jobs] = [{}, {}];
  for (const [key, [name, phone, address]] of Object.entries(CLIENTS)) {
    clients[key] = await saveClient(store, { name, phone, address, email: `${key}@example.com` });
  }
  for (const [key, [name, client, status]] of Object.entries(JOBS)) {
    const { id: clientId, address: siteAddress } = clients[client];
    jobs[key] = await saveProject(store, { name, status, clientId, siteAddress });
  }
  return jobs;
}

async function addOffice(store, jobs, assigneeId) {
  const projectId = jobs.hail.id;
  const task = (title, age) =>
    saveTask(store, { projectId, assigneeId, title, dueDate: daysAgo(age) });
  await setTaskDone(store, (await task('Order the dumpster', 5)).id, true);
  await task('Sweep the yard for nails', -1);
  await task('Book the final inspection', -4);

  for (const [sku, name, unit, unitPrice, bought, onSite] of STOCK) {
    const { id: itemId } = await saveItem(store, {
      sku,
      name,
      unit,
      unitPrice,
      reorderLevel: '10',
    });
    await moveStock(store, { itemId, reason: 'receive', quantity: bought });
    await moveStock(store, {
      itemId,
      reason: 'transfer',
      quantity: onSite,
      toProjectId: projectId,
    });
  }
  for (const [job, category, vendor, amount, age] of EXPENSES) {
    const spentOn = daysAgo(age);
    await saveExpense(store, { projectId: jobs[job]?.id, category, vendor, amount, spentOn });
  }
}

/**
 * Makes a roofing company on Premium through the app's own code, with an account for the `owner`,
 * `admin` and `worker` of `logins`. Resolves to their devices and the `jobs`.
 */
export async function seedDemoCompany(logins, { photoWidth: width } = {}) {
  const owner = await newOwner({ plan: 'premium', taxRate: '8.25', login: logins.owner });
  const { store } = owner;
  await brand(store, await logoPng(1000, 200), { templateId: 'modern' });
  const jobs = await addJobs(store);
  await syncWithFiles(store);

  const admin = await newWorker(owner, { role: 'admin', name: 'Priya Nair', login: logins.admin });
  const projectIds = [jobs.hail.id, jobs.clubhouse.id];
  const worker = await newWorker(owner, { projectIds, login: logins.worker });
  const stages = ['before', 'during', 'after'].flatMap((stage) => Array(3).fill(stage));
  jobs.hail.evidenceIds = await photograph(worker.store, jobs.hail.id, stages, {
    daysAgo: 6,
    width,
  });
  jobs.clubhouse.evidenceIds = await photograph(store, jobs.clubhouse.id, stages.slice(0, 2), {
    daysAgo: 2,
    width,
  });
  await syncWithFiles(worker.store);
  await syncWithFiles(store);

  await addPaperwork(store, jobs);
  await addOffice(store, jobs, worker.store.memberId);
  await syncWithFiles(store);
  return { owner, admin, worker, jobs };
}
