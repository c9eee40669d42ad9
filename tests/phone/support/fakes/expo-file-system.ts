import * as fs from 'node:fs';
import { join } from 'node:path';

import { phone } from '../phone';

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? decodeURI(part).replace(/^file:\/\//, '')));
  }
  get uri() {
    return `file://${encodeURI(this.path)}`;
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
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
}

export const Paths = { cache: new Directory(phone.folder, 'cache') };
