import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/**
 * What each part of the contract receives. The fields are set before its first test.
 *
 * @typedef {object} ContractContext
 * @property {import('./targets').Target} target
 * @property {import('../../../src/services/apiClient').ApiClient} client
 */

/** The tests of one target share its accounts, so each call has a new email. */
export function createCredentials(overrides) {
  return {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    ...overrides,
  };
}

export async function registerAccount(client) {
  const credentials = createCredentials();
  return {credentials, ...(await client.register(credentials))};
}

export async function failTenLogins(client, email) {
  await Promise.allSettled(
    Array.from({length: 10}, () =>
      client.login({email, password: 'wrong password'}),
    ),
  );
}

export function createSnapshot(overrides) {
  return {
    schemaVersion: 1,
    lessonProgress: [],
    reviewItems: [],
    reviewLogs: [],
    settings: {},
    ...overrides,
  };
}

/** Polls `getValue`, and resolves with its first truthy result. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${getValue} is still falsy after ${WAIT_TIMEOUT_MS} ms`);
}

export function expectApiError(promise, fields) {
  return expect(promise).rejects.toMatchObject({name: 'ApiError', ...fields});
}
