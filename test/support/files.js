import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** A folder on disk with the shape of `lib/files.js`. */
export function nodeFiles(root) {
  const at = (relative) => path.join(root, relative);
  const placeFor = async (relative) => {
    await fs.mkdir(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  };
  const write = async (relative, bytes) => fs.writeFile(await placeFor(relative), bytes);
  const remove = (relative) => fs.rm(at(relative), { recursive: true, force: true });
  return {
    keep: async (uri, relative) => fs.rename(fileURLToPath(uri), await placeFor(relative)),
    write,
    async download(url, relative) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
      await write(relative, new Uint8Array(await response.arrayBuffer()));
    },
    read: async (relative) => new Uint8Array(await fs.readFile(at(relative))),
    readBase64: (relative) => fs.readFile(at(relative), 'base64'),
    async readRange(relative, position, length) {
      const handle = await fs.open(at(relative));
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, position);
      await handle.close();
      return buffer.slice(0, bytesRead);
    },
    size: async (relative) => (await fs.stat(at(relative))).size,
    exists: async (relative) => existsSync(at(relative)),
    uri: async (relative) => pathToFileURL(at(relative)).href,
    release: () => undefined,
    list: async (folder) => (existsSync(at(folder)) ? fs.readdir(at(folder)) : []),
    remove,
    removeFolder: remove,
  };
}
