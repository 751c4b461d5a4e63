import {Directory, File, Paths} from 'expo-file-system';

const ROOT_DIRECTORY_NAME = 'bolbol';

// Writes are synchronous, so one temporary file serves all of them, and the next
// write replaces whatever a killed process left in it.
const TEMPORARY_PATH = 'tmp/pending-write';

const getFile = path => new File(Paths.document, ROOT_DIRECTORY_NAME, path);
const getDirectory = path =>
  new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({intermediates: true, idempotent: true});
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/**
 * Writes `content` to the temporary file and renames it, so `path` is never
 * partial. The rename first deletes `path`, so a kill can leave it missing.
 */
async function writeFile(path, content) {
  const temporaryFile = prepareDestination(TEMPORARY_PATH);
  temporaryFile.write(content);
  // Android ignores the byte count of a short write, which a full disk causes.
  if (typeof content !== 'string' && temporaryFile.size !== content.length) {
    throw new Error(
      `"${path}": wrote ${temporaryFile.size} bytes, expected ${content.length}`,
    );
  }
  temporaryFile.moveSync(prepareDestination(path), {overwrite: true});
}

/** Deletes the file at an absolute `uri`, if there is one. */
export function deleteFileAtUri(uri) {
  deleteIfPresent(new File(uri));
}

/**
 * Creates the file store. Paths are relative to the app's own directory, whose
 * absolute location changes when iOS updates the app: store paths, never URIs.
 */
export function createFileSystem() {
  return {
    getUri: path => getFile(path).uri,
    getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    listFileNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter(entry => entry instanceof File)
        .map(file => file.name);
    },
    readText: async path => getFile(path).text(),
    writeText: writeFile,
    writeBytes: writeFile,
    async importFile(sourceUri, path) {
      const sourceFile = new File(sourceUri);
      // `move` deletes the destination before it looks for the source.
      if (!sourceFile.exists) {
        throw new Error(`sourceUri "${sourceUri}" does not exist`);
      }
      await sourceFile.move(prepareDestination(path), {overwrite: true});
    },
    removeFile: async path => deleteIfPresent(getFile(path)),
    removeDirectory: async path => deleteIfPresent(getDirectory(path)),
  };
}
