import {createTestSnapshot} from '../../dev/testing/recordBuilders';
import {createCredentials, expect} from './index';
import {getButton} from './lessonSteps';

/** Returns the row whose name starts with `title`; its subtitle follows. */
export function getRow(page, title, role = 'button') {
  return page.getByRole(role, {name: new RegExp(`^${title}`)});
}

/** @param {Record<string, string>} textsByLabel */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', {name, exact: true}).fill(text);
  }
}

/** Submits the open Sign in screen. */
export async function submitSignIn(page, {email, password}) {
  await fillFields(page, {Email: email, Password: password});
  await getButton(page, 'Sign in').click();
}

/** Goes from Home to Sign in. */
export async function openSignIn(page) {
  await getButton(page, 'Settings').click();
  await getRow(page, 'Sign in').click();
}

/** Creates an account from Home, and returns to Home. */
export async function createAccount(page, {email, password}) {
  await openSignIn(page);
  await getButton(page, 'Create an account').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await fillFields(page, {Email: email, Password: password});
  await getButton(page, 'Create account').click();
  await waitForToast(page, 'Account created');
}

/** Backs up from Home, and returns to Home. */
export async function backUpNow(page) {
  await getButton(page, 'Settings').click();
  await getRow(page, 'Back up now').click();
  await waitForToast(page, 'Progress backed up');
  await getButton(page, 'Back').click();
}

export async function waitForToast(page, title) {
  await expect(page.getByText(title)).toBeVisible();
}

/**
 * Registers a new account through the API.
 *
 * @param {object} [backup] Options of `createTestSnapshot`, for the account's backup.
 */
export async function seedAccount(request, backend, backup) {
  const {apiUrl} = backend;
  const credentials = createCredentials();
  const registration = await request.post(`${apiUrl}/auth/register`, {
    data: credentials,
    failOnStatusCode: true,
  });
  const {token} = await registration.json();
  const options = {
    headers: {Authorization: `Bearer ${token}`},
    failOnStatusCode: true,
  };
  if (backup) {
    const snapshot = createTestSnapshot(await backend.readManifest(), backup);
    await request.put(`${apiUrl}/backup`, {...options, data: snapshot});
  }
  return {
    credentials,
    async readSnapshot() {
      const response = await request.get(`${apiUrl}/backup`, options);
      return (await response.json()).snapshot;
    },
  };
}
