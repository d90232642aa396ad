import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dueDateOf } from '#invoicing/dates.js';
import { stampTime } from '#invoicing/stamp.js';
import { recordSending } from '../../src/features/documents/api';
import { readEvidence } from '../../src/features/evidence/api';
import { saveProject } from '../../src/features/projects/api';
import { addInvoice } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { ARROW, BOX, LABEL } from '../support/marks';
import { launchApp, press, type } from './support/app';

const ROOM = { x: 0, y: 0, width: 400, height: 300 };

/** Nothing is laid out here, so this gives every view that asks for its size the same one. */
const layOut = () =>
  act(async () => {
    const asking = screen.UNSAFE_root.findAll(
      ({ type: kind, props }) => kind === 'View' && props.onLayout,
    );
    for (const view of asking) view.props.onLayout({ nativeEvent: { layout: ROOM } });
  });

function touch(points) {
  const [first, last = first] = points.map(([x, y]) => ({ x: x * ROOM.width, y: y * ROOM.height }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('marks'), [
      { state: State.BEGAN, ...first },
      { state: State.ACTIVE, ...last },
      { state: State.END, ...last },
    ]),
  );
}

async function openProject(fill) {
  let made;
  const store = await launchApp({
    plan: 'premium',
    async prepare(empty) {
      made = await fill(empty, (await saveProject(empty, { name: 'Hail damage' })).id);
    },
  });
  await press(/Hail damage/);
  return { store, ...made };
}

test('marks are saved as they are drawn, and a full disk loses none of them', async () => {
  const { store, id } = await openProject(addPhoto);
  const saved = async () => (await readEvidence(store, id)).annotations;
  const sql = (text) => store.transaction((tx) => tx.exec(text));
  await press(/^Photo, /);
  await press('Annotate');
  await screen.findByRole('radio', { name: 'Arrow' });
  await layOut();

  await touch(ARROW.points);
  for (const choice of ['Text', 'Blue']) await press(choice, 'radio');
  await touch(LABEL.points);
  await type('Text', LABEL.text);
  await press('Save');
  await waitFor(async () => expect(await saved()).toEqual([ARROW, LABEL]));

  await sql(`create trigger full_disk before update on {evidence}
             begin select raise(abort, 'database or disk is full'); end`);
  for (const choice of ['Box', 'Yellow']) await press(choice, 'radio');
  await touch(BOX.points);
  await screen.findByText(/out of storage/);
  await press('Done');
  await press('Keep editing');
  await sql('drop trigger full_disk');
  await press('Done');
  await screen.findByRole('img', { name: /^Photo, .*3 marks$/ });
  expect(await saved()).toEqual([ARROW, LABEL, BOX]);
  expect(
    await store.all("select id from {activity_entries} where action = 'annotated'"),
  ).toHaveLength(1);
});

test('a worker plays a teammate’s unstamped clip under its stamp, and can only share a frame', async () => {
  const video = await openProject(async (store, projectId) => {
    const clip = await addPhoto(store, projectId, {
      type: 'video',
      durationMs: 12_000,
      createdBy: store.newId(),
    });
    await store.transaction(async (tx) => {
      await tx.run("delete from {files} where variant = 'stamped'");
      await tx.run("update {members} set role = 'field'");
    });
    return clip;
  });
  const tile = await screen.findByRole('button', { name: /^Video, / });
  await act(async () => fireEvent(tile, 'longPress'));
  expect(screen.queryByRole('button', { name: 'Add to invoice' })).toBeNull();
  await press('Delete');
  await screen.findByText('You can change only the photos and videos that you took.');
  for (const name of ['OK', 'Stop selecting', /^Video, /]) await press(name);

  await screen.findByRole('button', { name: 'Play', disabled: false });
  await layOut();
  expect(screen.getByText(stampTime(video))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Annotate' })).toBeNull();
  for (const name of ['Play', 'Forward 5 seconds', 'Pause']) await press(name);
  expect(screen.getByText('0:05 / 0:12')).toBeOnTheScreen();

  await press('Details');
  for (const words of ['No stamped copy yet', 'A teammate']) await screen.findByText(words);
  await press('Close');
  await press('Share');
  expect(screen.queryByRole('button', { name: 'Stamped video' })).toBeNull();
  await press('Stamped frame with marks');
  await waitFor(() => expect(shareAsync.mock.lastCall[1].mimeType).toBe('image/jpeg'));
});

test('a report’s aging bucket opens to its invoice, and that to its photo', async () => {
  await launchApp({
    plan: 'premium',
    async prepare(store) {
      const { id: projectId } = await saveProject(store, { name: 'Hail damage' });
      const evidenceIds = [(await addPhoto(store, projectId)).id];
      const issueDate = dueDateOf(store.today(), -45);
      const { id } = await addInvoice(store, { projectId, evidenceIds, issueDate, termsDays: 0 });
      await recordSending(store, id);
    },
  });
  await press('More', 'tab');
  await press('Reports');
  await screen.findByText('Total owed');
  await layOut();
  expect(screen.getByRole('img', { name: /31–60 \$220\.00/ })).toBeOnTheScreen();
  for (const name of [/^31–60 days/, /INV-0001/, /^Photo, /, 'Details', 'Check the original'])
    await press(name);
  expect(await screen.findByText(/The original is unchanged/)).toBeOnTheScreen();
});
