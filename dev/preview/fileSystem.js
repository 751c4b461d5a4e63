import {openFileStore} from './fileStore';

/** Loads a `fileSystem` adapter whose files survive a reload, as blob URLs. */
export async function loadBrowserFileSystem() {
  const store = await openFileStore();
  /** @type {Map<string, {blob: Blob, uri?: string}>} Serves the synchronous methods. */
  const files = new Map();

  function evictFile(path) {
    const uri = files.get(path)?.uri;
    if (uri) {
      URL.revokeObjectURL(uri);
    }
    files.delete(path);
  }

  function cacheFile(path, blob) {
    evictFile(path);
    files.set(path, {blob});
  }

  async function writeFile(path, content) {
    const blob = new Blob([content]);
    await store.putFile(path, blob);
    cacheFile(path, blob);
  }

  async function removeFile(path) {
    await store.deleteFile(path);
    evictFile(path);
  }

  function listDescendantPaths(directoryPath) {
    return [...files.keys()].filter(path =>
      path.startsWith(`${directoryPath}/`),
    );
  }

  for (const {path, blob} of await store.listFiles()) {
    cacheFile(path, blob);
  }

  return {
    getUri(path) {
      const file = files.get(path);
      if (!file) {
        // An absent file gets a URI that fails to load, as on a phone.
        return `blob:${location.origin}/${path}`;
      }
      file.uri ??= URL.createObjectURL(file.blob);
      return file.uri;
    },
    getSize: path => files.get(path)?.blob.size ?? null,
    listFileNames: directoryPath =>
      listDescendantPaths(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    async readText(path) {
      if (!files.has(path)) {
        throw new Error(`file "${path}" does not exist`);
      }
      return files.get(path).blob.text();
    },
    writeText: writeFile,
    writeBytes: writeFile,
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeFile(path, await response.blob());
      URL.revokeObjectURL(sourceUri);
    },
    removeFile,
    async removeDirectory(directoryPath) {
      await Promise.all(listDescendantPaths(directoryPath).map(removeFile));
    },
  };
}
