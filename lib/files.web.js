// The browser keeps files in the origin's private file system.
const split = (path) => {
  const folders = path.split('/');
  return { name: folders.pop(), folders };
};

async function folderAt(folders, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of folders) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function handleAt(path, create = false) {
  const { name, folders } = split(path);
  return (await folderAt(folders, create)).getFileHandle(name, { create });
}

const blobAt = async (path) => (await handleAt(path)).getFile();
const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

const ifMissing = (value) => (error) => {
  if (error.name === 'NotFoundError') return value;
  throw error;
};

async function write(path, content) {
  const writable = await (await handleAt(path, true)).createWritable();
  await writable.write(content);
  await writable.close();
}

async function download(url, path) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  await write(path, await response.blob());
}

async function removeEntry(path) {
  const { name, folders } = split(path);
  await (await folderAt(folders)).removeEntry(name, { recursive: true });
}

const remove = (path) => removeEntry(path).catch(ifMissing());

export const files = {
  async keep(uri, path) {
    await download(uri, path);
    URL.revokeObjectURL(uri);
  },
  write,
  download,
  read: async (path) => bytesOf(await blobAt(path)),

  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await blobAt(path));
    return new Promise((resolve, reject) => {
      reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
      reader.onerror = () => reject(reader.error);
    });
  },

  readRange: async (path, offset, length) =>
    bytesOf((await blobAt(path)).slice(offset, offset + length)),
  size: async (path) => (await blobAt(path)).size,
  // A write that was cut short leaves an empty file behind.
  exists: (path) => blobAt(path).then((blob) => blob.size > 0, ifMissing(false)),
  uri: async (path) => URL.createObjectURL(await blobAt(path)),
  release: (uri) => URL.revokeObjectURL(uri),
  list: (folder) =>
    folderAt(folder.split('/')).then((found) => Array.fromAsync(found.keys()), ifMissing([])),
  remove,
  removeFolder: remove,
};
