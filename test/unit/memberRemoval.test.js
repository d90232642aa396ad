import { listLeftovers } from '../../src/features/team/leftovers';
import { adoptRemoval } from '../../src/shared/sync/place';
import { newDarkroom, plainPicture } from '../support/darkroom';

test('a photo whose save is rejected by the member’s removal is listed for sharing', async () => {
  const { store, shoot } = await newDarkroom();
  const photoBytes = await plainPicture('grey').jpeg().toBuffer();
  await adoptRemoval(store);
  await expect(shoot(photoBytes)).rejects.toMatchObject({ code: 'role' });

  const { captures } = await listLeftovers(store);

  expect(captures).toHaveLength(1);
  expect(Buffer.from(await store.files.read(captures[0].original.path))).toEqual(photoBytes);
});
