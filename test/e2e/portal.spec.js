import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { saveBranding } from '../../src/features/branding/api';
import { saveClient } from '../../src/features/clients/api';
import { voidDocument } from '../../src/features/documents/api';
import { shareToPortal } from '../../src/features/portal/api';
import { saveProject } from '../../src/features/projects/api';
import { storeBytes } from '../../src/shared/media/localFiles';
import { newOwner, randomLogin, sql } from '../support/accounts';
import { addEstimate, addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { supabaseStatus } from '../support/localSupabase';
import { mailTo } from '../support/mail';
import { tokenOf } from '../support/portal';
import { addClip, syncWithFiles } from '../support/uploads';
import { button, expect, field, inspect, sheet, signIn, test, text } from './support/app';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };
const TYPED = '<img src=x onerror=alert(1)>';
const corners = (x1, y1, x2, y2) => [
  [x1, y1],
  [x2, y2],
];

async function signAs(portal, name) {
  await field(portal, 'Your name').fill(name);
  const pad = portal.getByRole('img', { name: 'Your signature' });
  await pad.hover({ position: { x: 30, y: 110 } });
  const { x, y } = await pad.boundingBox();
  await portal.mouse.down();
  for (let step = 1; step <= 16; step += 1) {
    await portal.mouse.move(x + 30 + step * 12 + 20 * Math.cos(step), y + 85 + 30 * Math.sin(step));
  }
  await portal.mouse.up();
}

const expectLoaded = (images, count) =>
  expect
    .poll(() => images.evaluateAll((all) => all.filter((image) => image.naturalWidth).length))
    .toBe(count);

async function addBranding(store) {
  const mark = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="200">
    <path d="M0 200 150 0l150 200h-70l-80-110-80 110z" fill="#0B5D3B"/></svg>`;
  const png = new Uint8Array(await sharp(Buffer.from(mark)).png().toBuffer());
  const logo = await storeBytes(store, png, { variant: 'logo', mime: 'image/png' });
  await saveBranding(
    store,
    { logo, primaryColor: '#0B5D3B', accentColor: '#B4530A' },
    { phone: '(512) 555-0142', email: 'office@summit.example' },
  );
}

test('@check-09 @screens a client approves an estimate in the portal, once', async ({
  page,
  newDevice,
}) => {
  const { login, store } = await newOwner();
  await addBranding(store);
  const client = await saveClient(store, { name: 'Dana Reyes', email: randomLogin().email });
  const project = await saveProject(store, { name: 'Hail damage', siteAddress: '12 Maple Street' });
  const annotations = [{ kind: 'box', color: 'red', points: corners(0.35, 0.15, 0.65, 0.4) }];
  const photo = await addPhoto(store, project.id, { annotations, note: 'Cracked ridge cap' });
  const estimate = await addEstimate(store, {
    clientId: client.id,
    projectId: project.id,
    depositPercent: '50',
    evidenceIds: [photo.id],
  });
  await syncWithFiles(store);

  await signIn(page, login);
  await expect(text(page, 'Hail damage')).toBeVisible();
  await page.goto(`/documents/${estimate.id}`);
  await button(page, 'Share to portal').click();
  const link = await sheet(page).getByText(/^http/).textContent();
  await inspect(page, 'portal-link');
  await page.keyboard.press('Escape');

  await button(page, 'E-mail').click();
  await field(sheet(page), 'Message').fill('Here is the estimate we talked about.');
  await inspect(page, 'portal-email-sheet');
  await button(sheet(page), 'Send').click();
  await expect(text(page, `Sent to ${client.email}`)).toBeVisible();

  const portal = await newDevice(SMALL_PHONE);
  const origins = new Set();
  portal.on('request', (request) => origins.add(new URL(request.url()).origin));
  await portal.setContent((await mailTo(client.email)).html);
  await inspect(portal, 'portal-email');
  await portal.getByRole('link', { name: 'View estimate' }).click();
  await expect(portal).toHaveURL(link);
  await expectLoaded(portal.locator('main img'), 2);
  await inspect(portal, 'portal');

  await portal.getByRole('link', { name: 'Photo 1' }).click();
  await expectLoaded(sheet(portal).locator('img'), 2);
  await expect(sheet(portal).locator('svg.marks')).toBeVisible();
  await inspect(portal, 'portal-enlarged');
  await button(portal, 'Close').click();

  const secondTab = await portal.context().newPage();
  await secondTab.goto(link);
  await field(portal, 'Your name').fill('Dana Reyes');
  await button(portal, 'Approve').click();
  await expect(text(portal, 'Sign in the box first.')).toBeVisible();
  await signAs(portal, 'Dana Reyes');
  await inspect(portal, 'portal-answer');
  await button(portal, 'Approve').click();
  await expect(portal.getByRole('heading', { name: 'Approved by Dana Reyes' })).toBeInViewport();
  await expectLoaded(portal.locator('main img'), 3);
  await expect(button(portal, 'Approve')).toHaveCount(0);
  await inspect(portal, 'portal-approved');
  expect([...origins]).toEqual([supabaseStatus().API_URL]);

  await signAs(secondTab, 'Someone Else');
  await button(secondTab, 'Approve').click();
  await expect(text(secondTab, 'This document has already been signed.')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Approved', { exact: true }).first()).toBeVisible();
  await expect(text(page, 'Approved by Dana Reyes')).toBeVisible();
  const rowsOf = (query) => sql(`${query} and workspace_id = $1`, [store.workspaceId]);
  expect(await rowsOf("select signer_name from signoffs where channel = 'portal'")).toEqual([
    { signer_name: 'Dana Reyes' },
  ]);
  expect(await rowsOf("select label from activity_entries where action = 'approved'")).toEqual([
    { label: 'EST-0001 · Dana Reyes' },
  ]);
});

test('@screens the web build shows the same portal where the function’s HTML is plain text', async ({
  page,
}) => {
  const { store } = await newOwner();
  const project = await saveProject(store, { name: 'Hail damage' });
  const { ownerId } = await addClip(store, project.id, 100);
  const copies = [
    ['print', 'image/jpeg', '-frames:v 1 -f mjpeg'],
    ['stamped', 'video/webm', '-c:v libvpx -f webm'],
  ];
  for (const [variant, mime, output] of copies) {
    const options = `-v error -f lavfi -i testsrc=duration=1:size=320x240:rate=5 ${output} -`;
    const bytes = new Uint8Array(execFileSync('ffmpeg', options.split(' ')));
    const file = await storeBytes(store, bytes, { variant, mime });
    await store.write((tx) => tx.insert('files', { ...file, ownerTable: 'evidence', ownerId }));
  }
  const invoice = await addInvoice(store, { evidenceIds: [ownerId], notes: TYPED });
  await syncWithFiles(store);
  const share = async ({ id }, options) =>
    `/portal.htm#${tokenOf((await shareToPortal(store, id, options)).url)}`;

  // What hosted Supabase does to a function's page on its own domain.
  await page.route(/portal\?token=\w*$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, contentType: 'text/plain' });
  });
  await page.goto(await share(invoice));
  await expect(text(page, TYPED)).toBeVisible();
  await page.getByRole('link', { name: 'Video 1' }).click();
  await expect(sheet(page).locator('video')).toHaveJSProperty('videoWidth', 320);
  await button(page, 'Close').click();

  await store.write((tx) => tx.update('documents', invoice.id, { taxRate: '20' }));
  await syncWithFiles(store);
  expect((await store.get('documents', invoice.id)).status).toBe('viewed');
  await signAs(page, 'Dana Reyes');
  await button(page, 'Approve').click();
  await expect(text(page, 'This document has changed since you opened it.')).toBeVisible();
  await button(page, 'Reload').click();
  await expect(text(page, '$240.00').first()).toBeVisible();

  await field(page, 'Your name').fill('Łucja 王');
  await button(page, 'Decline').click();
  await button(page, 'Yes, decline').click();
  await expect(page.getByRole('heading', { name: 'Declined by Łucja 王' })).toBeVisible();

  await share(invoice, { reissue: true });
  const unseen = await addInvoice(store);
  const withdrawn = await share(unseen);
  await voidDocument(store, unseen.id);
  await syncWithFiles(store);
  const politePages = [
    ['expired', () => page.reload(), 'This link has expired'],
    ['void', () => page.goto(withdrawn), 'This document was withdrawn'],
    ['unknown', () => page.goto('/portal.htm#1234'), 'We could not find this document'],
  ];
  for (const [reason, open, name] of politePages) {
    await open();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await inspect(page, `portal-${reason}`);
  }
});
