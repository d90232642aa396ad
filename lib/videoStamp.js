// A phone has WebCodecs only in a web view, so `VideoStampHost` mounts one for each clip. Only text
// crosses that bridge: the clip goes in and comes out as pieces of base64.
import { File, Paths } from 'expo-file-system';
import { newId } from './crypto';
import { useVideoJob } from './videoJob';

// A multiple of four, so that each piece decodes on its own.
const PIECE_LENGTH = 1024 * 1024;
const DEADLINE_MS = 10 * 60_000;

/** The page ships inside the app, so there is nothing to fetch. */
export const prepareVideoStamp = async () => undefined;

/**
 * Lays the PNG `overlay` over the clip at `uri`, one clip at a time. Resolves to an MP4's bytes, or
 * to null if this device cannot encode it.
 */
export async function burnStamp(uri, overlay) {
  const id = newId();
  const clip = await new File(uri).base64();
  const copy = new File(Paths.cache, `${id}.mp4`);
  copy.create();
  let timer;
  try {
    const encoded = await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('The web view did not answer.')), DEADLINE_MS);
      const job = {
        id,
        overlay: Array.from(overlay),
        readPiece: async (at) => clip.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH),
        writePiece: async (piece) => copy.write(piece, { encoding: 'base64', append: true }),
        onDone: async (result) => resolve(result),
        onFailure: async (message) => reject(new Error(message)),
      };
      useVideoJob.setState({ job });
    });
    return encoded ? await copy.bytes() : null;
  } finally {
    clearTimeout(timer);
    useVideoJob.setState({ job: null });
    copy.delete();
  }
}
