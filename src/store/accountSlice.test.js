import {createFakeTokenStore} from '../../dev/fakes';
import {
  createAccountDevice,
  CREDENTIALS,
} from '../../dev/testing/accountBuilders';
import {flushTasks, launchStore} from '../../dev/testing/testDevice';

const OTHER_CREDENTIALS = {...CREDENTIALS, email: 'other@example.com'};
const DELAY_MS = 5000;

async function launchBackedUp() {
  const device = createAccountDevice({record: {doneLessonCount: 1}});
  const getState = await launchStore(device);
  await getState().backUpNow();
  return {device, getState};
}

async function launchWithRefusedToken() {
  const {device, getState} = await launchBackedUp();
  device.api.revokeSessions(CREDENTIALS.email);
  await expect(getState().backUpNow()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  return {device, getState};
}

test('signOut clears the account, the backup link and the token', async () => {
  const {device, getState} = await launchBackedUp();

  await getState().signOut();

  expect(device.readRecord()).toMatchObject({account: null, backupLink: null});
  expect(await device.adapters.tokenStore.getToken()).toBeNull();
});

test('signOut revokes the token on the server', async () => {
  const {device, getState} = await launchBackedUp();
  const token = await device.adapters.tokenStore.getToken();

  await getState().signOut();
  await flushTasks();

  expect(device.api.requests.at(-1)).toMatchObject({
    path: '/auth/logout',
    headers: {authorization: `Bearer ${token}`},
  });
});

test('signOut works offline and keeps the progress', async () => {
  const {device, getState} = await launchBackedUp();
  device.setOffline(true);

  await getState().signOut();

  expect(device.readRecord().account).toBeNull();
  expect(device.readRecord().lessonProgress).toHaveLength(1);
});

test('a refused token leaves the record unchanged', async () => {
  const {device, getState} = await launchWithRefusedToken();

  expect(getState().isSessionExpired).toBe(true);
  expect(device.readRecord().backupLink).not.toBeNull();
});

test('signing in again after a refused token keeps the backup link', async () => {
  const {device, getState} = await launchWithRefusedToken();

  await getState().signIn(CREDENTIALS);
  await flushTasks();

  expect(device.readRecord().backupLink.revision).toBe(
    device.readBackup().revision,
  );
  expect(getState().backupNotice).toBeNull();
});

test('signing in to another account drops the backup link', async () => {
  const {device, getState} = await launchWithRefusedToken();
  device.api.createAccount(OTHER_CREDENTIALS);

  await getState().signIn(OTHER_CREDENTIALS);

  expect(device.readRecord()).toMatchObject({
    account: {email: OTHER_CREDENTIALS.email},
    backupLink: null,
  });
});

test('a missing token expires the session at launch', async () => {
  const device = createAccountDevice({
    adapters: {tokenStore: createFakeTokenStore()},
  });

  const getState = await launchStore(device);

  expect(getState().isSessionExpired).toBe(true);
});

test('a 401 for an earlier session does not expire the current one', async () => {
  const {device, getState} = await launchBackedUp();
  device.api.setDelay(DELAY_MS);
  const upload = getState()
    .backUpNow()
    .catch(error => error.code);
  await flushTasks();
  device.api.setDelay(0);
  await getState().signOut();
  await getState().signIn(CREDENTIALS);

  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(await upload).toBe('canceled');
  expect(getState().isSessionExpired).toBe(false);
});

test('a sign-in response that arrives after a reset is discarded', async () => {
  const device = createAccountDevice({isSignedIn: false});
  const getState = await launchStore(device);
  device.api.setDelay(DELAY_MS);
  const signIn = getState()
    .signIn(CREDENTIALS)
    .catch(error => error.code);

  await getState().resetAllProgress();
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(await signIn).toBe('canceled');
  expect(device.readRecord()).toBeNull();
});

test('resetAllProgress removes the token and leaves the backup', async () => {
  const {device, getState} = await launchBackedUp();

  await getState().resetAllProgress();

  expect(await device.adapters.tokenStore.getToken()).toBeNull();
  expect(device.readBackup().snapshot.lessonProgress).toHaveLength(1);
});
