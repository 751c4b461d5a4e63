import {createPermission} from './permission';

const GRANTED = {status: 'granted', granted: true, canAskAgain: true};
const BLOCKED = {status: 'denied', granted: false, canAskAgain: false};
const NEVER_REQUESTED = {
  status: 'undetermined',
  granted: false,
  canAskAgain: true,
};
const DENIED_ON_ANDROID = {status: 'denied', granted: false, canAskAgain: true};

function createTestPermission(response, promptResponse) {
  const requestResponse = jest.fn(async () => promptResponse);
  const permission = createPermission({
    getResponse: async () => response,
    requestResponse,
  });
  return {...permission, requestResponse};
}

test.each([
  [GRANTED, 'granted'],
  [BLOCKED, 'denied'],
  [NEVER_REQUESTED, 'undetermined'],
  [DENIED_ON_ANDROID, 'undetermined'],
])('getPermission maps %j to %s', async (response, expectedStatus) => {
  expect(await createTestPermission(response).getPermission()).toBe(
    expectedStatus,
  );
});

test("requestPermission returns the prompt's answer", async () => {
  const {requestPermission} = createTestPermission(NEVER_REQUESTED, GRANTED);

  expect(await requestPermission()).toBe('granted');
});

test('requestPermission skips the system request when granted', async () => {
  const {requestPermission, requestResponse} = createTestPermission(GRANTED);

  await requestPermission();

  expect(requestResponse).not.toHaveBeenCalled();
});

test('a refusal holds for the launch, although Android would prompt again', async () => {
  const permission = createTestPermission(DENIED_ON_ANDROID, DENIED_ON_ANDROID);

  await permission.requestPermission();
  await permission.requestPermission();

  expect(await permission.getPermission()).toBe('denied');
  expect(permission.requestResponse).toHaveBeenCalledTimes(1);
});
