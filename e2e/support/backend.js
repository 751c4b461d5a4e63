import {mkdir, mkdtemp, readFile, readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {execa} from 'execa';
import YAML from 'yaml';
import {
  CONTENT_BINARY,
  COURSE_DIRECTORY,
  PLACEHOLDER_DIRECTORY,
  publishCourse,
} from '../../dev/backend/goCommands.mjs';
import {startBackend} from '../../dev/backend/index.mjs';

/**
 * @callback EditUnits
 * @param {object[]} units The parsed files of content/units, in course order.
 * @returns {object[]} The units to publish.
 */

async function readUnits() {
  const unitsDirectory = path.join(COURSE_DIRECTORY, 'units');
  const fileNames = (await readdir(unitsDirectory))
    .filter(name => name.endsWith('.yaml'))
    .sort();
  return Promise.all(
    fileNames.map(async name =>
      YAML.parse(await readFile(path.join(unitsDirectory, name), 'utf8')),
    ),
  );
}

/** Removes replies to words that an edit removed, which would fail the publish. */
function removeDanglingReplies(units) {
  const words = units
    .flatMap(unit => unit.lessons)
    .flatMap(lesson => lesson.words);
  const wordIds = new Set(words.map(word => word.id));
  for (const word of words.filter(({reply}) => !wordIds.has(reply))) {
    delete word.reply;
  }
}

/** Writes an edited course among the test's output, and returns its directory. */
async function writeEditedCourse(editUnits) {
  const courseDirectory = await mkdtemp(test.info().outputPath('course-'));
  const unitsDirectory = path.join(courseDirectory, 'units');
  await mkdir(unitsDirectory);
  const units = editUnits(await readUnits());
  removeDanglingReplies(units);
  for (const [index, unit] of units.entries()) {
    const fileName = `${String(index + 1).padStart(2, '0')}-${unit.id}.yaml`;
    await writeFile(path.join(unitsDirectory, fileName), YAML.stringify(unit));
  }
  return courseDirectory;
}

/** Imports the clip's placeholder, slowed down, as if a speaker had recorded it. */
async function importRecording(courseDirectory, {clipId, speaker}) {
  const placeholderPath = path.join(PLACEHOLDER_DIRECTORY, `${clipId}.mp3`);
  const recordingPath = path.join(courseDirectory, 'recording.wav');
  await execa`ffmpeg -i ${placeholderPath} -af atempo=0.8,volume=0.5,adelay=500,apad=pad_dur=0.5 ${recordingPath}`;
  await execa(CONTENT_BINARY, [
    'import-audio',
    recordingPath,
    `--clip=${clipId}`,
    `--speaker=${speaker}`,
    '--license=CC0',
    `--course-directory=${courseDirectory}`,
    `--audio-directory=${path.join(courseDirectory, 'recordings')}`,
  ]);
}

/**
 * Starts a backend that accepts requests from `previewUrl`.
 *
 * @param {string} previewUrl
 * @param {{editUnits?: EditUnits, environment?: Record<string, string>}} [options]
 */
export async function startTestBackend(
  previewUrl,
  {editUnits, environment} = {},
) {
  const backend = await startBackend({
    courseDirectory: editUnits && (await writeEditedCourse(editUnits)),
    environment: {ALLOWED_ORIGINS: previewUrl, ...environment},
  });
  const findLastMail = email => backend.mails.findLast(({to}) => to === email);

  return {
    ...backend,

    async readManifest() {
      const response = await fetch(`${backend.apiUrl}/manifest`);
      return response.json();
    },

    /** Waits until `email` has a mail, and returns its newest `{to, subject, text}`. */
    async waitForMail(email) {
      await expect
        .poll(() => findLastMail(email), `mail to ${email}`)
        .toBeDefined();
      return findLastMail(email);
    },
  };
}

/** Starts a backend for one test, which may change its course. */
export async function startEditableBackend(previewUrl, options) {
  const backend = await startTestBackend(previewUrl, options);
  return {
    ...backend,

    /**
     * @param {EditUnits} editUnits
     * @param {{clipId: string, speaker: string}} [recording] A clip to record again.
     */
    async publishCourse(editUnits, recording) {
      const courseDirectory = await writeEditedCourse(editUnits);
      if (recording) {
        await importRecording(courseDirectory, recording);
      }
      await publishCourse(courseDirectory, backend.contentDirectory);
    },
  };
}
