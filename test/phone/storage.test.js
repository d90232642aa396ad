import { renameSync } from 'node:fs';
import { files } from '../../lib/files';
import { secrets } from '../../lib/secrets';
import { phone } from './support/phone';

test('a sign-in larger than the keychain takes is kept whole, replaced and removed', async () => {
  const session = JSON.stringify({ token: 'x'.repeat(3000), name: '王🏠'.repeat(700) });
  await secrets.setItem('session', session);
  expect(await secrets.getItem('session')).toBe(session);
  await secrets.setItem('session', 'short');
  expect(await secrets.getItem('session')).toBe('short');
  await secrets.removeItem('session');
  expect(await secrets.getItem('session')).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test('a sign-in that is read while it is renewed is always whole', async () => {
  const [before, after] = ['a', 'b'].map((letter) => letter.repeat(3000));
  await secrets.setItem('session', before);
  const renewing = secrets.setItem('session', after);
  const reads = [];
  for (let tick = 0; tick < 40; tick += 1) await reads.push(secrets.getItem('session'));
  await renewing;
  expect((await Promise.all(reads)).filter((read) => ![before, after].includes(read))).toEqual([]);
});

test('files open after an update moves the app’s folder', async () => {
  await files.write('media/1/photo.jpg', Uint8Array.of(1, 2, 3, 4, 5));
  renameSync(phone.folder, `${phone.folder}-moved`);
  phone.folder += '-moved';

  expect([...(await files.readRange('media/1/photo.jpg', 3, 10))]).toEqual([4, 5]);
  expect(await files.uri('media/1/photo.jpg')).toContain('-moved/');
  expect(await files.list('media/1')).toEqual(['photo.jpg']);
});
