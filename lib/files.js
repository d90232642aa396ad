// Paths are relative to the documents folder, whose own path changes when iOS updates the app.
import { Directory, File, Paths } from 'expo-file-system';

const fileAt = (path) => new File(Paths.document, path);

function placeFor(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

const moveTo = (file, path) => file.move(placeFor(path), { overwrite: true });

export const files = {
  /** Moves what the camera or a picker left in the cache into permanent storage. */
  keep: (uri, path) => moveTo(new File(uri), path),

  /** The file appears whole or not at all. */
  async write(path, bytes) {
    const partial = placeFor(`${path}.partial`);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await moveTo(partial, path);
  },

  async download(url, path) {
    const partial = placeFor(`${path}.partial`);
    await File.downloadFileAsync(url, partial, { idempotent: true });
    await moveTo(partial, path);
  },

  read: (path) => fileAt(path).bytes(),
  readBase64: (path) => fileAt(path).base64(),

  async readRange(path, offset, length) {
    const handle = fileAt(path).open();
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, handle.size - offset));
    } finally {
      handle.close();
    }
  },

  size: async (path) => fileAt(path).size,
  exists: async (path) => fileAt(path).exists,

  /** An address for an image view, a player or the share sheet. Hand it back to `release`. */
  uri: async (path) => fileAt(path).uri,
  release: () => undefined,

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async removeFolder(folder) {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
};
