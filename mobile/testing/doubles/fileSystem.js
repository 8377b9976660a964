// expo-file-system's File and Directory in memory, refusing what FileSystemFile.kt and
// FileSystemDirectory.kt refuse.
const ROOTS = { cache: 'file:///cache', document: 'file:///documents' };

/** Every file on the phone, by address. */
export const files = new Map();
const directories = new Set();
let isFull = false;

export const fillDisk = () => (isFull = true);

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.values(ROOTS).forEach((root) => directories.add(root));
  isFull = false;
}

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete: uri '${this.uri}' does not exist`);
    for (const store of [files, directories]) {
      for (const uri of store.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) store.delete(uri);
    }
  }
}

class Directory extends Entry {
  get exists() {
    return directories.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    const parent = new Directory(parentOf(this.uri));
    if (this.exists || (!parent.exists && !intermediates)) {
      throw new Error('Unable to create: directory already exists or could not be created');
    }
    parent.create({ intermediates, idempotent: true });
    directories.add(this.uri);
  }
}

class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  write(content) {
    if (!directories.has(parentOf(this.uri))) throw new Error('No such file or directory');
    if (isFull) throw new Error('ENOSPC (No space left on device)');
    files.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    if (!this.exists) throw new Error('ENOENT (No such file or directory)');
    return new Uint8Array(files.get(this.uri));
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { cache: new Directory(ROOTS.cache), document: new Directory(ROOTS.document) },
};
