import * as fs from 'node:fs';
import { basename, join } from 'node:path';

import { phone } from '../phone';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? decodeURI(part).replace(/^file:\/\//, '')));
  }
  get uri() {
    return `file://${encodeURI(this.path)}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  async move(target) {
    fs.renameSync(this.path, target.path);
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create() {
    fs.writeFileSync(this.path, '');
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export const Paths = { cache: new Directory(phone.folder, 'cache') };
