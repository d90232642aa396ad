import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dueDateOf } from '#invoicing/dates.js';
import { stampTime } from '#invoicing/stamp.js';
import { recordSending } from '../../src/features/documents/api';
import { readEvidence, saveMarks } from '../../src/features/evidence/api';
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

function touch(points, finalState = State.END) {
  const [first, last = first] = points.map(([x, y]) => ({ x: x * ROOM.width, y: y * ROOM.height }));
  return act(async () =>
    fireGestureHandler(getByGestureTestId('marks'), [
      { state: State.BEGAN, ...first },
      { state: State.ACTIVE, ...last },
      { state: finalState, ...last },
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

async function openAnnotator() {
  await press(/^Photo, /);
  await press('Annotate');
  await screen.findByRole('radio', { name: 'Arrow' });
  await layOut();
}

test('marks are saved as they are drawn, and a full disk loses none of them', async () => {
  const { store, id } = await openProject(addPhoto);
  const saved = async () => (await readEvidence(store, id)).annotations;
  const sql = (text) => store.transaction((tx) => tx.exec(text));
  await openAnnotator();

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

test('a cancelled touch adds no mark', async () => {
  await openProject(addPhoto);
  await openAnnotator();

  await touch(BOX.points, State.CANCELLED);
  expect(screen.getByRole('img', { name: 'Picture with no marks' })).toBeOnTheScreen();
});

test('a mark saved by another device while Annotate is open is kept by the next save', async () => {
  const { store, id } = await openProject(addPhoto);
  await openAnnotator();

  // `store` does not notify the app's queries, so saving a tag triggers the reload that a sync would.
  await saveMarks(store, id, [BOX]);
  await press('Note and tag');
  await press('Before', 'radio');
  await press('Save');
  await screen.findByRole('img', { name: 'Picture with 1 mark' });
  await touch(ARROW.points);
  await waitFor(async () =>
    expect((await readEvidence(store, id)).annotations).toEqual([BOX, ARROW]),
  );
});

test('Annotate hides its drawing tools for a photo that is not downloaded', async () => {
  await openProject(async (store, projectId) => {
    await addPhoto(store, projectId);
    await store.transaction((tx) =>
      tx.run('update {files} set localPath = null, syncState = null'),
    );
  });
  await press(/^Photo, /);
  await press('Annotate');
  await screen.findByRole('button', { name: 'Note and tag', disabled: false });
  await screen.findByText(/has not arrived yet/);
  expect(screen.queryByRole('radio', { name: 'Arrow' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('the hardware Back button ends multi-select and stays on the project', async () => {
    await openProject(addPhoto);
    await press('Select');
    await press(/^Photo, /, 'checkbox');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.getByRole('button', { name: /^Photo, / })).toBeOnTheScreen();
  });
}

test('a swipe in the viewer opens the next photo', async () => {
  await openProject(async (store, projectId) => {
    await addPhoto(store, projectId);
    await addPhoto(store, projectId, { note: 'Newest' });
  });
  await press(/Newest/);
  await screen.findByRole('heading', { name: '1 of 2' });
  await layOut();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -300 },
      { state: State.END, translationX: -300 },
    ]),
  );
  expect(await screen.findByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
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

describe('opening a video that has no stamped copy', () => {
  let video;

  const getPlayerSource = () => screen.UNSAFE_getByType('VideoView').props.player.source;

  async function openPlayer() {
    await press(/^Video, /);
    await screen.findByRole('button', { name: 'Play', disabled: false });
    await layOut();
  }

  async function finishEncoding({ isEncoded }) {
    const { props } = await waitFor(() => screen.UNSAFE_getByType('VideoStampPage'));
    await act(async () => {
      await props.writePiece('AAAA');
      await props.onDone(isEncoded);
    });
  }

  async function createStampedCopy() {
    await press('Details');
    await screen.findByText('No stamped copy yet');
    await finishEncoding({ isEncoded: true });
    await waitFor(() => expect(screen.queryByText('No stamped copy yet')).toBeNull());
    await press('Close');
  }

  beforeEach(async () => {
    video = await openProject(async (store, projectId) => {
      const clip = await addPhoto(store, projectId, { type: 'video', durationMs: 12_000 });
      await store.transaction((tx) => tx.run("delete from {files} where variant = 'stamped'"));
      return clip;
    });
    await openPlayer();
  });

  test('reports in Details that the device cannot encode', async () => {
    await finishEncoding({ isEncoded: false });
    await press('Details');
    expect(await screen.findByText(/This device cannot stamp a video/)).toBeOnTheScreen();
  });

  test('keeps the original and its stamp overlay when the copy finishes during playback', async () => {
    const originalSource = getPlayerSource();
    await createStampedCopy();

    expect(getPlayerSource()).toBe(originalSource);
    expect(screen.getByText(stampTime(video))).toBeOnTheScreen();
  });

  test('plays the new copy without the overlay when reopened', async () => {
    await createStampedCopy();
    await press('Back');
    await openPlayer();

    const { stampedId } = await readEvidence(video.store, video.id);
    expect(getPlayerSource()).toContain(stampedId);
    expect(screen.queryByText(stampTime(video))).toBeNull();
  });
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
