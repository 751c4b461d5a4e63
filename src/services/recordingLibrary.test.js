import {createFakeFileSystem} from '../../dev/fakes';
import {createRecordingLibrary} from './recordingLibrary';

const INDEX_PATH = 'recordings/index.json';
const SUBJECT = {wordId: 'tea', romanized: 'shāy', voiceName: null};

function createLibrary() {
  const fileSystem = createFakeFileSystem();
  const library = createRecordingLibrary({fileSystem});
  function saveFile(byteCount) {
    const uri = 'file:///cache/recording.m4a';
    fileSystem.addExternalFile(uri, new Uint8Array(byteCount));
    return library.saveRecording({uri, durationMs: 900, levels: [1]}, SUBJECT);
  }
  return {fileSystem, library, saveFile};
}

test('saveRecording removes the file of the recording that it replaces', async () => {
  const {fileSystem, saveFile} = createLibrary();
  await saveFile(100);

  const [recording] = await saveFile(200);

  expect(fileSystem.listPaths().sort()).toEqual(
    [INDEX_PATH, recording.filePath].sort(),
  );
});

test('saveRecording refuses an empty file and keeps the earlier recording', async () => {
  const {library, saveFile} = createLibrary();
  const recordings = await saveFile(100);

  await expect(saveFile(0)).rejects.toThrow('file size is 0 bytes');

  expect(await library.loadRecordings()).toEqual(recordings);
});

test('saveRecording leaves no file when the index is unreadable', async () => {
  const {fileSystem, saveFile} = createLibrary();
  await fileSystem.writeText(INDEX_PATH, '{');

  await saveFile(100).catch(() => {});

  expect(fileSystem.listPaths()).toEqual([INDEX_PATH]);
});

test('saveRecording does not overwrite an unreadable index', async () => {
  const {fileSystem, saveFile} = createLibrary();
  await fileSystem.writeText(INDEX_PATH, '{"schemaVersion":2}');

  await expect(saveFile(100)).rejects.toThrow('schemaVersion is 2');

  expect(await fileSystem.readText(INDEX_PATH)).toBe('{"schemaVersion":2}');
});

test('deleteRecordings removes the file', async () => {
  const {fileSystem, library, saveFile} = createLibrary();
  const [recording] = await saveFile(100);

  await library.deleteRecordings([recording.id]);

  expect(fileSystem.getSize(recording.filePath)).toBeNull();
});

describe('a kill between the delete and the rename of a write', () => {
  /** Makes the write numbered `writeNumber` delete its file and reject. */
  async function saveWithInterruptedWrite({fileSystem, saveFile}, writeNumber) {
    const {writeText} = fileSystem;
    let writeCount = 0;
    fileSystem.writeText = async (path, text) => {
      writeCount += 1;
      if (writeCount === writeNumber) {
        await fileSystem.removeFile(path);
        throw new Error(`write ${writeNumber}: killed`);
      }
      await writeText(path, text);
    };
    await expect(saveFile(200)).rejects.toThrow('killed');
    fileSystem.writeText = writeText;
  }

  test.each([1, 2])('at write %d keeps the recordings', async writeNumber => {
    const context = createLibrary();
    const recordings = await context.saveFile(100);

    await saveWithInterruptedWrite(context, writeNumber);

    expect(await context.library.loadRecordings()).toEqual(recordings);
  });

  test('in two saves in a row keeps the recordings', async () => {
    const context = createLibrary();
    const recordings = await context.saveFile(100);
    await saveWithInterruptedWrite(context, 2);

    await saveWithInterruptedWrite(context, 1);

    expect(await context.library.loadRecordings()).toEqual(recordings);
  });
});
