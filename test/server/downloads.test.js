import { saveBusiness } from '../../src/features/branding/api';
import { saveProject } from '../../src/features/projects/api';
import {
  clearDownloads,
  fetchLetterhead,
  readDownloadedBytes,
} from '../../src/shared/media/downloads';
import { fileOf } from '../../src/shared/media/localFiles';
import { dataUriOf, localPathOf } from '../../src/shared/media/openFile';
import { uploadPending } from '../../src/shared/media/uploadPending';
import { readUploadStanding } from '../../src/shared/media/uploadQueue';
import { syncOnce } from '../../src/shared/sync/syncOnce';
import { newOwner } from '../support/accounts';
import { sha256 } from '../support/device';
import { secondDevice } from '../support/devices';
import { drawSignature } from '../support/documents';
import { addPhoto } from '../support/evidence';
import { noSignal, syncWithFiles, watchedNetwork } from '../support/uploads';

let network, phone, office, photo, original;

beforeEach(async () => {
  network = watchedNetwork();
  const owner = await newOwner();
  phone = owner.store;
  photo = await addPhoto(phone, (await saveProject(phone, { name: 'Maple Street' })).id);
  await syncOnce(phone);
  office = (await secondDevice(owner, { fetch: network.fetch })).store;
  await syncOnce(office);
  original = await fileOf(office, photo.id, 'original');
});

test('another device says why a photo is missing, then fetches it once and keeps it', async () => {
  await expect(localPathOf(office, original)).rejects.toThrow('still has to upload it');
  await uploadPending(phone);
  expect((await readUploadStanding(office, photo.id)).state).toBe('elsewhere');

  network.intercept = noSignal;
  await expect(localPathOf(office, original)).rejects.toThrow('when you have a connection');

  Object.assign(network, { intercept: null, requests: [] });
  const [path] = await Promise.all([localPathOf(office, original), localPathOf(office, original)]);
  expect(network.requests).toEqual([expect.stringContaining('/object/sign/')]);
  expect(await sha256(await office.files.read(path))).toBe(photo.sha256);
  expect((await readUploadStanding(office, photo.id)).state).toBe('synced');

  network.intercept = noSignal;
  expect(await localPathOf(office, original)).toBe(path);
});

test('a download that is not the file, such as a hotspot’s sign-in page, is not kept', async () => {
  await uploadPending(phone);
  jest
    .spyOn(office.files, 'download')
    .mockImplementationOnce((_, path) => office.files.write(path, new Uint8Array(original.bytes)));
  await expect(localPathOf(office, original)).rejects.toMatchObject({ code: 'notArrived' });
  const path = await localPathOf(office, original);
  expect(await sha256(await office.files.read(path))).toBe(photo.sha256);
});

test('clearing downloads frees fetched originals, and never what the device made', async () => {
  await uploadPending(phone);
  const path = await localPathOf(office, original);
  const thumbPath = await localPathOf(office, await fileOf(office, photo.id, 'thumb'));
  expect(await readDownloadedBytes(office)).toBe(original.bytes);

  await clearDownloads(office);
  await clearDownloads(phone);
  expect(await office.files.exists(path)).toBe(false);
  expect(await office.files.exists(thumbPath)).toBe(true);
  expect(await phone.files.exists((await phone.get('files', original.id)).localPath)).toBe(true);
});

test('the saved signature is fetched ahead, for a PDF made with no signal', async () => {
  const signature = await drawSignature(phone);
  await saveBusiness(phone, { name: 'Summit Roofing', signature });
  await syncWithFiles(phone);
  await syncOnce(office);
  await fetchLetterhead(office);

  network.intercept = noSignal;
  const file = await office.get('files', signature.id);
  expect(await dataUriOf(office, file)).toBe(await dataUriOf(phone, signature));
});
