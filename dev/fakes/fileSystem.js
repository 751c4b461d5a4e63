/** Creates an in-memory `fileSystem` adapter. */
export function createFakeFileSystem() {
  /** @type {Map<string, string | Uint8Array>} Contents by relative path. */
  const files = new Map();
  /** @type {Map<string, Uint8Array>} Contents outside the app's directory, by URI. */
  const externalFiles = new Map();
  const state = {containerIndex: 1, writeError: null};

  const getUri = path =>
    `file:///container-${state.containerIndex}/Documents/bolbol/${path}`;
  const listPathsIn = directoryPath =>
    [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  async function writeFile(path, content) {
    if (state.writeError) {
      throw state.writeError;
    }
    files.set(path, content);
  }

  return {
    getUri,
    getSize(path) {
      const content = files.get(path);
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      return bytes?.length ?? null;
    },
    listFileNames: directoryPath =>
      listPathsIn(directoryPath)
        .map(path => path.slice(directoryPath.length + 1))
        .filter(name => !name.includes('/')),
    async readText(path) {
      if (!files.has(path)) {
        throw new Error(`file "${path}" does not exist`);
      }
      const content = files.get(path);
      return typeof content === 'string'
        ? content
        : new TextDecoder().decode(content);
    },
    writeText: writeFile,
    writeBytes: writeFile,
    async importFile(sourceUri, path) {
      if (!externalFiles.has(sourceUri)) {
        throw new Error(`file "${sourceUri}" does not exist`);
      }
      await writeFile(path, externalFiles.get(sourceUri));
      externalFiles.delete(sourceUri);
    },
    async removeFile(path) {
      files.delete(path);
    },
    async removeDirectory(directoryPath) {
      listPathsIn(directoryPath).forEach(path => files.delete(path));
    },

    /** Changes every file's URI, as an iOS update does. Earlier URIs stop resolving. */
    moveRootDirectory() {
      state.containerIndex += 1;
    },
    /** Makes writes and imports reject with `error`; null restores them. */
    setWriteError(error) {
      state.writeError = error;
    },
    /** Adds a file outside the app's directory, for `importFile`. */
    addExternalFile(uri, bytes) {
      externalFiles.set(uri, bytes);
    },
    /** Returns the content at an absolute URI, or null when there is no such file. */
    getContentByUri(uri) {
      const rootUri = getUri('');
      const content = uri.startsWith(rootUri)
        ? files.get(uri.slice(rootUri.length))
        : externalFiles.get(uri);
      return content ?? null;
    },
    /** Returns the relative path of every file. */
    listPaths: () => [...files.keys()],
  };
}
