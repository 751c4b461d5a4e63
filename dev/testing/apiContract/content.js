import {expectApiError, waitUntil} from './helpers';

/** @param {import('./helpers').ContractContext} context */
export function defineContentTests(context) {
  let unsubscribe;
  afterEach(() => unsubscribe?.());

  /** Subscribes, waits for the first version, and returns the growing list of versions. */
  async function collectVersions() {
    const versions = [];
    unsubscribe = context.client.subscribeToManifestVersion(version =>
      versions.push(version),
    );
    await waitUntil(() => versions.length > 0);
    return versions;
  }

  async function publishNextVersion(manifest) {
    const version = manifest.version + 1;
    await context.target.publishManifest({...manifest, version});
    return version;
  }

  test('fetchManifest returns the course and an ETag', async () => {
    const {manifest, etag} = await context.client.fetchManifest(null);

    expect(Object.keys(manifest).sort()).toEqual([
      'lessons',
      'units',
      'version',
      'words',
    ]);
    expect(etag).toMatch(/^(W\/)?".+"$/);
  });

  test('fetchManifest returns null for the current ETag', async () => {
    const {etag} = await context.client.fetchManifest(null);

    expect(await context.client.fetchManifest(etag)).toBeNull();
  });

  test('fetchManifest returns a new publish for a stale ETag', async () => {
    const {manifest, etag} = await context.client.fetchManifest(null);

    const version = await publishNextVersion(manifest);

    const update = await waitUntil(() => context.client.fetchManifest(etag));
    expect(update.manifest).toEqual({...manifest, version});
  });

  test('fetchAudio returns the byte count that the manifest declares', async () => {
    const {manifest} = await context.client.fetchManifest(null);
    const [{audioKey, audioBytes}] = manifest.words;

    const bytes = await context.client.fetchAudio(audioKey);

    expect(bytes).toBeInstanceOf(Uint8Array);
    expect(bytes).toHaveLength(audioBytes);
  });

  test.each([`${'0'.repeat(32)}.mp3`, 'not a key'])(
    'fetchAudio rejects the unknown key "%s"',
    async audioKey => {
      await expectApiError(context.client.fetchAudio(audioKey), {
        code: 'not_found',
        status: 404,
      });
    },
  );

  test('the socket reports the version on connect and on publish', async () => {
    const {manifest} = await context.client.fetchManifest(null);
    const versions = await collectVersions();

    const nextVersion = await publishNextVersion(manifest);

    await waitUntil(() => versions.length > 1);
    expect(versions).toEqual([manifest.version, nextVersion]);
  });

  test('the socket reports a publish that happened while offline', async () => {
    const {manifest} = await context.client.fetchManifest(null);
    const versions = await collectVersions();
    context.target.setOffline(true);
    const nextVersion = await publishNextVersion(manifest);

    context.target.setOffline(false);

    await waitUntil(() => versions.at(-1) !== manifest.version);
    expect(versions.at(-1)).toBe(nextVersion);
  });
}
