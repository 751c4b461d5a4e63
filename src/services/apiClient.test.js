// What the API contract in apiClient.integration.test.js cannot show.
import {createFakeApi} from '../../dev/fakeApi';
import {createApiClient} from './apiClient';

const CREDENTIALS = {email: 'learner@example.com', password: 'correct horse'};

function createClientWithResponse(response) {
  const axiosAdapter = async config => ({headers: {}, config, ...response});
  return createApiClient({baseUrl: 'https://api.example.com', axiosAdapter});
}

afterEach(() => jest.useRealTimers());

test.each([
  ['login', 10_000, [CREDENTIALS]],
  ['fetchManifest', 10_000, [null]],
  ['fetchAudio', 10_000, ['clip.mp3']],
  ['uploadBackup', 60_000, ['token', {}, null]],
  ['downloadBackup', 60_000, ['token']],
])('%s times out after %i ms', async (method, timeoutMs, methodArguments) => {
  jest.useFakeTimers();
  const api = createFakeApi();
  api.setDelay(Infinity);
  const onError = jest.fn();

  createApiClient(api.transport)
    [method](...methodArguments)
    .catch(onError);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'no_connection'}),
  );
});

test.each([
  ['a gateway error page', {status: 502, data: '<h1>Bad Gateway</h1>'}],
  ['a 401 page of a proxy', {status: 401, data: '<h1>Sign in</h1>'}],
  ['a 404 without an API error', {status: 404, data: '{"error":"not found"}'}],
  [
    'JSON of another shape',
    {status: 200, data: '{"code":"ok","message":"welcome"}'},
  ],
  ['truncated JSON', {status: 200, data: '{"revision":"1","snapshot":{'}],
  ['an empty body', {status: 200, data: ''}],
])('downloadBackup reports %s as no_connection', async (_, response) => {
  await expect(
    createClientWithResponse(response).downloadBackup('token'),
  ).rejects.toMatchObject({code: 'no_connection', status: null});
});

test('fetchManifest returns a null etag when the response has none', async () => {
  const client = createClientWithResponse({status: 200, data: '{"version":1}'});

  expect(await client.fetchManifest(null)).toEqual({
    manifest: {version: 1},
    etag: null,
  });
});

test('fetchAudio decodes an error body that arrives as an ArrayBuffer', async () => {
  const client = createApiClient(createFakeApi().transport);

  await expect(client.fetchAudio('unknown.mp3')).rejects.toMatchObject({
    code: 'not_found',
  });
});
