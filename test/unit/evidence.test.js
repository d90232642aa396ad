import { convertEstimate, recordSending, saveDocument } from '../../src/features/documents/api';
import {
  describeEvidence,
  listEvidence,
  listEvidenceIds,
  moveEvidence,
  originalIsIntact,
  readEvidence,
  readViewing,
  removeEvidence,
  saveMarks,
  tagEvidence,
} from '../../src/features/evidence/api';
import { markedPicture, stampedClip } from '../../src/features/evidence/clientCopy';
import { gridRows } from '../../src/features/evidence/gridRows';
import { documentPaper } from '../../src/features/paper/api';
import { saveProject } from '../../src/features/projects/api';
import { fileOf } from '../../src/shared/media/localFiles';
import { localStore, setLocalPlan } from '../support/device';
import { addEstimate, addInvoice, signOff } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { ARROW, BOX, LABEL, markColorsAt } from '../support/marks';
import { renderImage } from '../support/skia';

async function site() {
  const store = await localStore({ plan: 'free' });
  const { id: projectId } = await saveProject(store, { name: 'Hail damage' });
  const shoot = async (more) => (await addPhoto(store, projectId, more)).id;
  const sql = (text, params) => store.transaction((tx) => tx.run(text, params));
  return { store, projectId, shoot, sql };
}

test('the grid groups by the day at the site, and the viewer follows its filter', async () => {
  const { store, projectId, shoot } = await site();
  const morning = await shoot({ capturedAt: '2027-03-01T15:00:00.000Z', stage: 'before' });
  const evening = await shoot({ capturedAt: '2027-03-02T03:00:00.000Z' });
  const next = await shoot({ capturedAt: '2027-03-02T15:00:00.000Z', stage: 'before' });

  const rows = gridRows(await listEvidence(store, { projectId, limit: 9 }), 3);
  expect(rows.map((row) => row.heading?.[0].day ?? row.tiles.map(({ id }) => id))).toEqual([
    '2027-03-02',
    [next],
    '2027-03-01',
    [evening, morning],
  ]);
  expect(await listEvidenceIds(store, { projectId, day: '2027-03-01', filter: 'before' })).toEqual([
    morning,
  ]);
  expect(await readViewing(store, { id: next, filter: 'before' })).toMatchObject({
    previous: null,
    next: { id: morning },
    count: 2,
  });
});

test('evidence on a sent document cannot be deleted, and takes the rest of the selection with it', async () => {
  const { store, projectId, shoot } = await site();
  const [sent, drafted, loose] = [await shoot(), await shoot(), await shoot()];
  const invoice = await addInvoice(store, { projectId, evidenceIds: [sent] });
  await addInvoice(store, { projectId, evidenceIds: [drafted] });
  await recordSending(store, invoice.id);

  await expect(removeEvidence(store, [loose, sent])).rejects.toThrow(
    /Nothing was deleted.*INV-0001/,
  );
  await removeEvidence(store, [drafted]);
  expect(await listEvidenceIds(store, { projectId })).toEqual([loose, sent]);

  await saveDocument(store, { id: invoice.id, evidenceIds: [] });
  await removeEvidence(store, [sent]);
  await expect(saveMarks(store, sent, [ARROW])).rejects.toThrow('no longer exists');
});

test('evidence that a client signed for stays, even if another device edited it off', async () => {
  const { store, projectId, shoot, sql } = await site();
  const id = await shoot();
  await signOff(store, await addEstimate(store, { projectId, evidenceIds: [id] }));
  await sql("update {documents} set evidenceIds = '[]'");
  await expect(removeEvidence(store, [id])).rejects.toThrow('EST-0001');
});

describe('evidence edited after a sign-off', () => {
  let store;
  let estimate;

  beforeEach(async () => {
    const fixture = await site();
    store = fixture.store;
    const id = await fixture.shoot({ annotations: [LABEL], note: 'North ridge' });
    estimate = await addEstimate(store, { projectId: fixture.projectId, evidenceIds: [id] });
    await signOff(store, estimate);
    await saveMarks(store, id, [{ ...LABEL, text: 'Rotten deck' }]);
    await describeEvidence(store, id, { note: 'Whole roof' });
  });

  async function getPrintedLabelAndNote(documentId) {
    const { html } = await documentPaper(store, documentId);
    return html.match(/Split ridge cap|North ridge|Rotten deck|Whole roof/g);
  }

  test('prints as it was signed on the signed estimate', async () => {
    expect(await getPrintedLabelAndNote(estimate.id)).toEqual(['Split ridge cap', 'North ridge']);
  });

  test('prints with the edits on the invoice converted from that estimate', async () => {
    const invoice = await convertEstimate(store, estimate.id);
    expect(await getPrintedLabelAndNote(invoice.id)).toEqual(['Rotten deck', 'Whole roof']);
  });
});

test('a field worker changes only their own evidence', async () => {
  const { store, projectId, shoot, sql } = await site();
  const [own, theirs] = [await shoot(), await shoot({ createdBy: store.newId() })];
  await sql("update {members} set role = 'field'");

  for (const change of [
    () => saveMarks(store, theirs, [ARROW]),
    () => tagEvidence(store, [own, theirs], 'after'),
    () => moveEvidence(store, [theirs], projectId),
    () => removeEvidence(store, [theirs]),
  ]) {
    await expect(change()).rejects.toThrow('only the photos and videos that you took');
  }
  await saveMarks(store, own, [ARROW]);
  expect(await readEvidence(store, own)).toMatchObject({ annotations: [ARROW], stage: null });
});

test('evidence moves between projects, but neither into nor out of a read-only one', async () => {
  const { store, projectId, shoot } = await site();
  const id = await shoot();
  await setLocalPlan(store, 'professional');
  const projects = [];
  for (const name of ['Second', 'Third', 'Fourth'])
    projects.push(await saveProject(store, { name }));
  const locked = await addPhoto(store, projects[2].id);
  await setLocalPlan(store, 'free');

  await expect(moveEvidence(store, [id], projects[2].id)).rejects.toThrow('read-only');
  await expect(moveEvidence(store, [locked.id], projectId)).rejects.toThrow('read-only');
  await moveEvidence(store, [id], projects[0].id);
  expect((await readEvidence(store, id)).projectName).toBe('Second');
});

test('500 marks and a note of 10,000 characters fit, and one more of either is refused', async () => {
  const { store, shoot } = await site();
  const id = await shoot();
  await saveMarks(store, id, Array(500).fill(BOX));
  await describeEvidence(store, id, { note: 'x'.repeat(10_000) });
  await expect(saveMarks(store, id, Array(501).fill(BOX))).rejects.toThrow('The limit is 500');
  await expect(describeEvidence(store, id, { note: 'x'.repeat(10_001) })).rejects.toThrow('10,000');
  expect((await readEvidence(store, id)).annotations).toHaveLength(500);
});

test('the hash check passes after annotating, and notices one changed byte', async () => {
  const { store, shoot } = await site();
  const evidence = await readEvidence(store, await shoot());
  await saveMarks(store, evidence.id, [ARROW]);
  expect(await originalIsIntact(store, evidence)).toBe(true);

  const { localPath } = await fileOf(store, evidence.id, 'original');
  const bytes = await store.files.read(localPath);
  bytes[900] ^= 1;
  await store.files.write(localPath, bytes);
  expect(await originalIsIntact(store, evidence)).toBe(false);
});

test('a shared photo has its marks burned in where they were drawn', async () => {
  const { store, shoot } = await site();
  const id = await shoot({ annotations: [ARROW, BOX], capturedAt: '2027-03-01T15:04:05.000Z' });
  const { content, name } = await markedPicture(store, renderImage, await readEvidence(store, id));
  expect(name).toBe('Hail damage 2027-03-01 09.04.05.jpg');
  const spots = [
    [0.25, 0.25],
    [0.5, 0.4],
    [0.7, 0.4],
  ];
  expect(await markColorsAt(content, spots)).toEqual(['red', 'yellow', null]);
});

test('without a stamped copy nothing is shared, least of all the original', async () => {
  const { store, shoot, sql } = await site();
  await setLocalPlan(store, 'professional');
  const [photo, video] = [await shoot(), await shoot({ type: 'video' })];
  await sql("delete from {files} where variant = 'stamped'");
  await expect(stampedClip(store, await readEvidence(store, video))).rejects.toThrow(
    'stamped copy',
  );
  await expect(markedPicture(store, renderImage, await readEvidence(store, photo))).rejects.toThrow(
    'stamped copy',
  );
});
