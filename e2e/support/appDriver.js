import {expect} from '@playwright/test';
import {parseStoredRecord} from '../../dev/testing/parseStoredRecord';
import {START_MS, createRecord} from '../../dev/testing/recordBuilders';
import {JOURNAL_KEY, RECORD_KEY} from '../../src/services/recordRepository';

/** Runs in the page. The player's element is outside the document, so this wraps `play`. */
function trackPlayedUris() {
  const {play} = HTMLMediaElement.prototype;
  // The next clip of a sequence replaces the source before `ended` is dispatched,
  // so this listens to the last `timeupdate`, ahead of the player's own listener.
  function recordEndedUri({target}) {
    if (target.ended) {
      window.playedUris.push(target.src);
      target.removeEventListener('timeupdate', recordEndedUri, {capture: true});
    }
  }
  window.playedUris = [];
  HTMLMediaElement.prototype.play = function playAndTrack() {
    this.addEventListener('timeupdate', recordEndedUri, {capture: true});
    return play.call(this);
  };
}

/** Runs in the page. */
function listPlayedPaths() {
  const {fileSystem} = window.previewAdapters;
  const paths = ['audio', 'recordings'].flatMap(directory =>
    fileSystem.listFileNames(directory).map(name => `${directory}/${name}`),
  );
  return window.playedUris.map(uri =>
    paths.find(path => fileSystem.getUri(path) === uri),
  );
}

/** Creates the controls of the app's installation, storage, clock and connection. */
export function createAppDriver({page, previewUrl, defaultBackend, fontScale}) {
  const context = page.context();
  let appUrl = null;

  async function launch() {
    await page.goto(appUrl);
    await expect(page.locator('#root').getByText(/\S/).first()).toBeVisible();
  }

  /** Quits the app, to an empty page of the same origin and storage. */
  async function quit() {
    const blankUrl = `${previewUrl}/blank`;
    await page.route(
      blankUrl,
      route => route.fulfill({contentType: 'text/html', body: ''}),
      {
        times: 1,
      },
    );
    await page.goto(blankUrl);
  }

  async function writeRecord(record) {
    const text = typeof record === 'string' ? record : JSON.stringify(record);
    await quit();
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [RECORD_KEY, text],
    );
    await page.evaluate(key => localStorage.removeItem(key), JOURNAL_KEY);
  }

  /** Fetches from Node, which the browser's offline mode does not affect. */
  async function servePreviewFile(route) {
    await route.fulfill({response: await route.fetch()});
  }

  return {
    /**
     * Launches the app and waits for its first screen. Call it once a test.
     * Without `progress` or `record`, it is a fresh install.
     *
     * @param {object} [options]
     * @param {number} [options.nowMs] The clock runs on from here.
     * @param {object} [options.progress] Options of `createRecord`, for the backend's course.
     * @param {object | string} [options.record] A whole record, or the raw stored text.
     * @param {'granted' | 'denied'} [options.microphone]
     * @param {'light' | 'dark'} [options.colorScheme]
     * @param {{width: number, height: number}} [options.viewport]
     * @param {object} [options.backend] From `startIsolatedBackend`.
     */
    async open({
      nowMs = START_MS,
      progress,
      record,
      microphone = 'granted',
      colorScheme,
      viewport,
      backend = defaultBackend,
    } = {}) {
      appUrl = `${previewUrl}/?${new URLSearchParams({apiUrl: backend.apiUrl, fontScale})}`;
      await page.addInitScript(trackPlayedUris);
      await page.clock.install({time: nowMs});
      await context.grantPermissions(
        microphone === 'granted' ? ['microphone'] : [],
      );
      if (colorScheme) {
        await page.emulateMedia({colorScheme});
      }
      if (viewport) {
        await page.setViewportSize(viewport);
      }
      if (progress) {
        await writeRecord(createRecord(await backend.readManifest(), progress));
      } else if (record) {
        await writeRecord(record);
      }
      await launch();
    },

    /** Quits and launches the app, keeping its data. */
    relaunch: launch,

    /** Relaunches the app with no record, file or token. */
    async reinstall() {
      await quit();
      await page.evaluate(async () => {
        localStorage.clear();
        for (const {name} of await indexedDB.databases()) {
          await new Promise(resolve => {
            indexedDB.deleteDatabase(name).onsuccess = resolve;
          });
        }
      });
      await launch();
    },

    /** Relaunches the open app on `record`, keeping its files and token. */
    async seedRecord(record) {
      await writeRecord(record);
      await launch();
    },

    /** Returns the stored record, or null. Poll it after an action that saves. */
    async readRecord() {
      return parseStoredRecord(await page.evaluate(() => ({...localStorage})));
    },

    /** Returns the files that have played to their end since the launch. */
    listPlayedPaths: () => page.evaluate(listPlayedPaths),

    /** Moves the clock forward; each timer that falls due fires once. */
    advanceClock: durationMs => page.clock.fastForward(durationMs),

    /** Turns on airplane mode. The app itself still launches. */
    async goOffline() {
      await context.route(`${previewUrl}/**`, servePreviewFile);
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
      await context.unrouteAll({behavior: 'wait'});
    },
  };
}
