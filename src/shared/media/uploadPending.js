import { askUploadStates, sendFile } from './sendFile';
import { markUpload, nextUploads, readWifiOnly, requeueInterrupted } from './uploadQueue';

const LANES = 3;
const BATCH = 48;
// So many in a row are the fault of the connection or the server, not of the files.
const FAILURES_TO_STOP = 10;
const FILE_PROBLEMS = ['refused', 'tooLarge', 'damaged'];

/**
 * Uploads the files whose rows have reached the server, small copies first, and makes no request
 * when there are none. `isMetered()` says whether the device is on mobile data; `signal` stops the
 * run after the requests in flight. Rejects if anything is worth another try after a pause.
 */
export async function uploadPending(store, { isMetered = () => false, signal } = {}) {
  const failed = new Set();
  let interruption = null;
  let failuresInARow = 0;

  const stopped = () => signal?.aborted || failuresInARow >= FAILURES_TO_STOP;
  const waiting = (fullSize, limit) => nextUploads(store, { fullSize, limit, except: failed });
  const heldForWifi = async () => (await readWifiOnly(store)) && (await isMetered());
  const fullSizeMustWait = async () =>
    stopped() || (await heldForWifi()) || (await waiting(false, 1)).length > 0;

  async function upload(file, onServer, shouldPause) {
    try {
      const stored = await sendFile(store, file, onServer, shouldPause);
      await markUpload(store, file, stored ? 'synced' : 'local');
      if (stored) failuresInARow = 0;
    } catch (error) {
      const problem = FILE_PROBLEMS.includes(error.code) ? error.code : 'interrupted';
      if (problem === 'interrupted') {
        interruption = error;
        failuresInARow += 1;
      }
      failed.add(file.id);
      await markUpload(store, file, 'failed', { problem });
    }
  }

  async function uploadBatch(queue, shouldPause) {
    const onServer = await askUploadStates(store, queue);
    // After a failure one lane goes on alone, so that a weak signal is not split three ways.
    const lane = async (_, number) => {
      while (!(number > 0 && interruption) && !(await shouldPause()) && queue.length) {
        const file = queue.shift();
        await upload(file, onServer[file.id], shouldPause);
      }
    };
    await Promise.all(Array.from({ length: LANES }, lane));
  }

  await requeueInterrupted(store);
  while (!stopped()) {
    const small = await waiting(false, BATCH);
    const batch = small.length || (await heldForWifi()) ? small : await waiting(true, BATCH);
    if (!batch.length) break;
    await uploadBatch(batch, small.length ? stopped : fullSizeMustWait);
  }
  if (interruption) throw interruption;
}
