// expo-file-system's File, Directory and Paths over a real folder.
import fs from 'node:fs';
import path from 'node:path';
import { phone } from './phone';

const pathOf = (part) => part.path ?? part.replace('file://', '');

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map(pathOf));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, { encoding, append } = {}) {
    fs.writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async copy(target, { overwrite } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.path = target.path;
  }
  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    return {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close: () => undefined,
    };
  }
}

export const Paths = {
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  get document() {
    return new Directory(phone.folder, 'documents');
  },
  get cache() {
    return new Directory(phone.folder, 'cache');
  },
};
