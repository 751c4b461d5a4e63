import {disk, resetDisk} from '../../dev/fakes/libraries/expoFileSystem';
import {createFileSystem} from './fileSystem';

jest.mock('expo-file-system', () =>
  require('../../dev/fakes/libraries/expoFileSystem'),
);

const fileSystem = createFileSystem();

beforeEach(resetDisk);

test('writeText creates the parent directories', async () => {
  await fileSystem.writeText('logs/2027/1.json', '[]');

  expect(await fileSystem.readText('logs/2027/1.json')).toBe('[]');
});

test('writeText replaces a file', async () => {
  await fileSystem.writeText('manifest.json', 'old');

  await fileSystem.writeText('manifest.json', 'new');

  expect(await fileSystem.readText('manifest.json')).toBe('new');
});

test('concurrent writes keep their own contents', async () => {
  await Promise.all([
    fileSystem.writeText('a.txt', 'a'),
    fileSystem.writeText('b.txt', 'b'),
  ]);

  expect([
    await fileSystem.readText('a.txt'),
    await fileSystem.readText('b.txt'),
  ]).toEqual(['a', 'b']);
});

test('a short write rejects and leaves the earlier file', async () => {
  await fileSystem.writeBytes('audio/a.mp3', new Uint8Array(100));
  disk.freeByteCount = 4000;

  const write = fileSystem.writeBytes('audio/a.mp3', new Uint8Array(12000));

  await expect(write).rejects.toThrow('wrote 4000 bytes, expected 12000');
  expect(fileSystem.getSize('audio/a.mp3')).toBe(100);
});

test('getSize tells a missing file from an empty one', async () => {
  await fileSystem.writeBytes('empty.m4a', new Uint8Array(0));

  expect([
    fileSystem.getSize('missing.m4a'),
    fileSystem.getSize('empty.m4a'),
  ]).toEqual([null, 0]);
});

test('getUri follows the document directory when it moves', () => {
  disk.documentUri = 'file:///container-2/Documents';

  expect(fileSystem.getUri('audio/a.mp3')).toBe(
    'file:///container-2/Documents/bolbol/audio/a.mp3',
  );
});

test('listFileNames omits subdirectories', async () => {
  await fileSystem.writeText('audio/a.mp3', 'a');
  await fileSystem.writeText('audio/old/b.mp3', 'b');

  expect(fileSystem.listFileNames('audio')).toEqual(['a.mp3']);
});

test('listFileNames is empty for a missing directory', () => {
  expect(fileSystem.listFileNames('audio')).toEqual([]);
});

test('importFile moves the source file', async () => {
  disk.files.set('file:///cache/new.m4a', 'new');

  await fileSystem.importFile('file:///cache/new.m4a', 'recordings/a.m4a');

  expect([...disk.files]).toEqual([
    [fileSystem.getUri('recordings/a.m4a'), 'new'],
  ]);
});

test('importFile keeps the destination when the source is missing', async () => {
  await fileSystem.writeText('recordings/a.m4a', 'old');

  const move = fileSystem.importFile(
    'file:///cache/missing.m4a',
    'recordings/a.m4a',
  );

  await expect(move).rejects.toThrow('does not exist');
  expect(await fileSystem.readText('recordings/a.m4a')).toBe('old');
});

test('removeDirectory removes only its own files', async () => {
  await fileSystem.writeText('recordings/a.m4a', 'a');
  await fileSystem.writeText('audio/b.mp3', 'b');

  await fileSystem.removeDirectory('recordings');

  expect([...disk.files.keys()]).toEqual([fileSystem.getUri('audio/b.mp3')]);
});

test.each(['removeFile', 'removeDirectory'])(
  '%s accepts a missing path',
  async methodName => {
    await expect(fileSystem[methodName]('missing')).resolves.toBeUndefined();
  },
);
