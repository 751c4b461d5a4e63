import {randomUUID} from 'node:crypto';
import {test as baseTest, expect} from '@playwright/test';
import {servePreview} from '../../dev/preview/build.mjs';
import {createAppDriver} from './appDriver';
import {startEditableBackend, startTestBackend} from './backend';
import {captureScreen} from './captureScreen';

export {expect};

/** Returns a login that no other test on the shared backend uses. */
export function createCredentials() {
  return {
    email: `learner-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse battery',
  };
}

export const test = baseTest.extend({
  fontScale: [1, {option: true}],

  previewUrl: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview.url);
      await preview.stop();
    },
    {scope: 'worker'},
  ],

  /** The server, database and SMTP sink that one worker's tests share. */
  backend: [
    async ({previewUrl}, use) => {
      const backend = await startTestBackend(previewUrl);
      await use(backend);
      await backend.stop();
    },
    {scope: 'worker'},
  ],

  /** Starts a backend for this test alone; pass it to `app.open`. */
  async startIsolatedBackend({previewUrl}, use) {
    const backends = [];
    await use(async options => {
      const backend = await startEditableBackend(previewUrl, options);
      backends.push(backend);
      return backend;
    });
    await Promise.all(backends.map(backend => backend.stop()));
  },

  /** Drives the app, and fails the test if the app throws an uncaught error. */
  async app({page, previewUrl, backend, fontScale}, use) {
    const uncaughtErrors = [];
    page.on('pageerror', error =>
      uncaughtErrors.push(error.stack ?? error.message),
    );
    await use(
      createAppDriver({page, previewUrl, defaultBackend: backend, fontScale}),
    );
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  async captureScreen({page}, use, testInfo) {
    await use(name => captureScreen(page, testInfo.project.name, name));
  },
});
