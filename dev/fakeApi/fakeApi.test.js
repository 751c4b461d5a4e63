import {createApiClient} from '../../src/services/apiClient';
import {createFakeApi, createFakeManifest, createWord} from '.';

const CREDENTIALS = {email: 'learner@example.com', password: 'correct horse'};

function createFixture(options) {
  const api = createFakeApi(options);
  return {api, client: createApiClient(api.transport)};
}

function listUtterances({units, words}) {
  return [
    ...words,
    ...words.flatMap(word => word.inflectedForms),
    ...units.flatMap(unit => unit.dialogue.lines),
  ];
}

afterEach(() => jest.useRealTimers());

describe('createFakeManifest', () => {
  test('has 6 words in the first lesson', () => {
    expect(createFakeManifest().lessons[0].wordIds).toHaveLength(6);
  });

  test('gives each utterance its own audioKey', () => {
    const audioKeys = listUtterances(createFakeManifest()).map(
      ({audioKey}) => audioKey,
    );

    expect(new Set(audioKeys).size).toBe(audioKeys.length);
  });
});

describe('createWord', () => {
  test.each([
    ['ṣa.BĀḤ il-KHĒR', ['bāḥ', 'khēr']],
    ['ma3.LISH', ['lish']],
    ['dil.WA’.ti', ['wa’']],
    ['3Ā.yiz?', ['3ā']],
  ])('derives the stress ranges of %s', (syllables, expected) => {
    const {romanized, stressRanges} = createWord({id: 'word', syllables});

    expect(
      stressRanges.map(({start, end}) => romanized.slice(start, end)),
    ).toEqual(expected);
  });
});

describe('createFakeApi', () => {
  const [word, otherWord] = createFakeManifest().words;

  test('serves every clip with its declared byte count', async () => {
    const {client} = createFixture();
    const utterances = listUtterances(createFakeManifest());

    const clips = await Promise.all(
      utterances.map(({audioKey}) => client.fetchAudio(audioKey)),
    );

    expect(clips.map(clip => clip.length)).toEqual(
      utterances.map(({audioBytes}) => audioBytes),
    );
  });

  test('truncates only the corrupted clip', async () => {
    const {api, client} = createFixture();

    api.setAudioCorruption(word.audioKey, 'truncated');

    expect((await client.fetchAudio(word.audioKey)).length).toBeLessThan(
      word.audioBytes,
    );
    expect(await client.fetchAudio(otherWord.audioKey)).toHaveLength(
      otherWord.audioBytes,
    );
  });

  test('replaces a corrupted clip with HTML', async () => {
    const {api, client} = createFixture();

    api.setAudioCorruption(word.audioKey, 'html');

    await expect(client.fetchAudio(word.audioKey)).rejects.toMatchObject({
      code: 'no_connection',
    });
  });

  test('answers unavailable before the first publish', async () => {
    const {client} = createFixture({manifest: null});

    await expect(client.fetchManifest(null)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('logs each request', async () => {
    const {api, client} = createFixture();

    await client.register(CREDENTIALS);

    expect(api.requests).toMatchObject([
      {method: 'POST', path: '/auth/register', body: CREDENTIALS},
    ]);
  });

  test('serves a backup stored by setBackup', async () => {
    const {api, client} = createFixture();
    const {token} = api.createAccount(CREDENTIALS);

    const receipt = api.setBackup(CREDENTIALS.email, {schemaVersion: 99});

    expect(await client.downloadBackup(token)).toEqual({
      snapshot: {schemaVersion: 99},
      ...receipt,
    });
  });

  test('expires a reset code after 10 minutes', async () => {
    jest.useFakeTimers();
    const {api, client} = createFixture();
    api.createAccount(CREDENTIALS);
    await client.requestPasswordReset(CREDENTIALS.email);
    const code = api.getResetCode(CREDENTIALS.email);

    jest.advanceTimersByTime(10 * 60_000);

    await expect(
      client.confirmPasswordReset({...CREDENTIALS, code}),
    ).rejects.toMatchObject({
      code: 'invalid_reset_code',
    });
  });
});
