// Synthesizes a placeholder clip for each utterance that lacks one, and deletes
// the clips whose text changed. Requires espeak-ng and FFmpeg.
//
//   node dev/generatePlaceholderAudio.mjs [--course-directory D] [--audio-directory D]

import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {execa} from 'execa';
import {resolveRepositoryPath} from './paths.js';

const SPEAKER = 'Placeholder voice';
const LICENSE = 'Synthesized with eSpeak NG';
const WORDS_PER_MINUTE = '140';
// Longer than the pause that espeak-ng makes at punctuation.
const MIN_PAUSE = '2s';

// Arabic-script input gives the formal pronunciation, so espeak-ng gets phonemes.
// Letters that are absent here have the same name in its Arabic phoneme table.
const ESPEAK_PHONEMES = {
  ā: 'a:',
  ē: 'e:',
  ī: 'i:',
  ō: 'o:',
  ū: 'u:',
  '’': '?',
  3: 'A',
  ḥ: 'H',
  kh: 'X',
  gh: 'Q',
  sh: 'S',
  zh: 'S', // The table has no voiced counterpart.
  r: 'R',
  y: 'j',
  ṣ: 's[',
  ḍ: 'd[',
  ṭ: 't[',
  ẓ: 'z', // The table has no emphatic z.
};
const VOWEL_PATTERN = /[aeiouāēīōū]/;

/**
 * @typedef {object} Word One word of `content list-clips`.
 * @property {{phonemes: string[], isStressed: boolean}[]} syllables
 * @property {string} punctuation
 */

/** @param {Word} word */
function formatEspeakWord({syllables, punctuation}) {
  const names = syllables.flatMap(({phonemes, isStressed}) =>
    phonemes.map(phoneme => {
      const stressMark = isStressed && VOWEL_PATTERN.test(phoneme) ? "'" : '';
      return stressMark + (ESPEAK_PHONEMES[phoneme] ?? phoneme);
    }),
  );
  // "|" keeps two adjacent names from being read as one.
  return `[[${names.join('|')}]]${punctuation}`;
}

async function synthesizeClip({id, words}, outputDirectory) {
  const outputPath = path.join(outputDirectory, `${id}.wav`);
  const text = words.map(formatEspeakWord).join(' ');
  await execa`espeak-ng -v ar -s ${WORDS_PER_MINUTE} -w ${outputPath} ${text}`;
}

async function generatePlaceholderAudio(courseDirectory, audioDirectory) {
  const runContentCommand = (commandArguments, stdout = 'inherit') =>
    execa(
      'go',
      [
        ...['run', './cmd/content', ...commandArguments],
        ...['--course-directory', courseDirectory],
        ...['--audio-directory', audioDirectory],
      ],
      {
        cwd: resolveRepositoryPath('server'),
        stdout,
        stderr: 'inherit',
      },
    );

  await mkdir(audioDirectory, {recursive: true});
  await runContentCommand(['prune-audio']);
  const {stdout} = await runContentCommand(['list-clips'], 'pipe');
  const missingClips = JSON.parse(stdout).filter(clip => !clip.isRecorded);
  if (missingClips.length === 0) {
    console.log('Every placeholder clip is up to date.');
    return;
  }

  console.log(`Synthesizing ${missingClips.length} clip(s).`);
  const wavDirectory = await mkdtemp(path.join(tmpdir(), 'bolbol-espeak-'));
  try {
    for (const clip of missingClips) {
      await synthesizeClip(clip, wavDirectory);
    }
    await runContentCommand([
      ...['import-audio', wavDirectory, '--min-pause', MIN_PAUSE],
      ...['--speaker', SPEAKER, '--license', LICENSE],
    ]);
  } finally {
    await rm(wavDirectory, {recursive: true});
  }
}

const {values: options} = parseArgs({
  options: {
    'course-directory': {
      type: 'string',
      default: resolveRepositoryPath('content'),
    },
    'audio-directory': {
      type: 'string',
      default: resolveRepositoryPath('dev', 'audio'),
    },
  },
});

try {
  await generatePlaceholderAudio(
    path.resolve(options['course-directory']),
    path.resolve(options['audio-directory']),
  );
} catch (error) {
  console.error(error.shortMessage ?? error);
  process.exitCode = 1;
}
