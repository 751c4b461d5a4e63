// A fake of expo-file-system for the adapter tests, written from the library's
// iOS and Android source. Call `resetDisk()` before each test.

/** The state of the simulated disk, which a test arranges and inspects. */
export const disk = {};

export function resetDisk() {
  Object.assign(disk, {
    documentUri: 'file:///container-1/Documents',
    /** Contents by URI. */
    files: new Map(),
    directories: new Set(),
    /** A longer write stops at this length without an error. */
    freeByteCount: Infinity,
  });
}

export const Paths = {
  get document() {
    return disk.documentUri;
  },
};

class Entry {
  constructor(...segments) {
    this.uri = segments.join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(...this.uri.split('/').slice(0, -1));
  }

  assertExists() {
    if (!this.exists) {
      throw new Error(`"${this.uri}" does not exist`);
    }
  }

  delete() {
    this.assertExists();
    for (const entries of [disk.files, disk.directories]) {
      [...entries.keys()]
        .filter(uri => `${uri}/`.startsWith(`${this.uri}/`))
        .forEach(uri => entries.delete(uri));
    }
  }
}

export class Directory extends Entry {
  get exists() {
    return this.uri === disk.documentUri || disk.directories.has(this.uri);
  }

  create({intermediates, idempotent} = {}) {
    if (this.exists) {
      if (!idempotent) {
        throw new Error(`"${this.uri}" already exists`);
      }
      return;
    }
    if (intermediates) {
      this.parentDirectory.create({intermediates, idempotent: true});
    }
    this.parentDirectory.assertExists();
    disk.directories.add(this.uri);
  }

  list() {
    this.assertExists();
    return [
      ...[...disk.directories].map(uri => new Directory(uri)),
      ...[...disk.files.keys()].map(uri => new File(uri)),
    ].filter(entry => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  /** Is 0 for a missing file, as on Android. */
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  async text() {
    this.assertExists();
    return disk.files.get(this.uri);
  }

  write(content) {
    this.parentDirectory.assertExists();
    disk.files.set(this.uri, content.slice(0, disk.freeByteCount));
  }

  /** Deletes the destination before it looks for the source. */
  moveSync(destination, {overwrite} = {}) {
    destination.parentDirectory.assertExists();
    if (destination.exists && !overwrite) {
      throw new Error(`"${destination.uri}" already exists`);
    }
    disk.files.delete(destination.uri);
    this.assertExists();
    disk.files.set(destination.uri, disk.files.get(this.uri));
    disk.files.delete(this.uri);
  }

  async move(destination, options) {
    this.moveSync(destination, options);
  }
}
