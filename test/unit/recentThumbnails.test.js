import { removeEvidence } from '../../src/features/evidence/api';
import { listRecentThumbnailIds } from '../../src/features/evidence/recentThumbnails';
import { saveProject } from '../../src/features/projects/api';
import { fileOf } from '../../src/shared/media/localFiles';
import { localStore } from '../support/device';
import { addPhoto } from '../support/evidence';

/** Creates a project with one photo a day. `evidenceIds` and `thumbnailIds` are newest first. */
async function createProject(store, photoCount) {
  const { id } = await saveProject(store, { name: 'Hail damage' });
  const [evidenceIds, thumbnailIds] = [[], []];
  for (let day = 1; day <= photoCount; day += 1) {
    const photo = await addPhoto(store, id, { capturedAt: `2027-03-0${day}T15:00:00.000Z` });
    evidenceIds.unshift(photo.id);
    thumbnailIds.unshift((await fileOf(store, photo.id, 'thumb')).id);
  }
  return { id, evidenceIds, thumbnailIds };
}

test('lists at most four thumbnails per project, newest first', async () => {
  const store = await localStore();
  const large = await createProject(store, 5);
  const small = await createProject(store, 1);

  expect(await listRecentThumbnailIds(store, [large.id, small.id])).toEqual({
    [large.id]: large.thumbnailIds.slice(0, 4),
    [small.id]: small.thumbnailIds,
  });
});

test('omits deleted evidence', async () => {
  const store = await localStore();
  const { id, evidenceIds, thumbnailIds } = await createProject(store, 2);

  await removeEvidence(store, [evidenceIds[0]]);

  expect(await listRecentThumbnailIds(store, [id])).toEqual({ [id]: [thumbnailIds[1]] });
});
