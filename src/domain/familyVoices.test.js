import {createFakeManifest} from '../../dev/fakeApi';
import {createCourse} from './course';
import {
  countRecordedPrompts,
  findResumeIndex,
  listFamilyVoices,
  listRecordingPrompts,
  resolveVoiceName,
} from './familyVoices';

const course = createCourse(createFakeManifest());
const prompts = listRecordingPrompts(course, course.lessons[0]);

function createRecordings(voiceName, recordedPrompts = prompts) {
  return recordedPrompts.map(({form}) => ({
    voiceName,
    romanized: form.utterance.romanized,
  }));
}

test('listFamilyVoices omits the learner’s own recordings', () => {
  const recordings = ['Teta', null, 'Baba'].flatMap(name =>
    createRecordings(name),
  );

  const names = listFamilyVoices(recordings).map(voice => voice.name);

  expect(names).toEqual(['Baba', 'Teta']);
});

test('listRecordingPrompts has one prompt for each form of a word', () => {
  const persons = prompts
    .filter(({word}) => word.id === 'how-are-you')
    .map(({form}) => form.person);

  expect(persons).toEqual(['man', 'woman', 'group']);
});

test.each([
  ['  Uncle   Sam ', 'Uncle Sam'],
  ['teta ', 'Teta'],
  ['تيتا', 'تيتا'],
  [' \n', ''],
])('resolveVoiceName turns %j into %j', (typedName, expectedName) => {
  expect(resolveVoiceName(createRecordings('Teta'), typedName)).toBe(
    expectedName,
  );
});

test('countRecordedPrompts ignores other voices', () => {
  const recordings = [
    ...createRecordings('Teta', prompts.slice(0, 2)),
    ...createRecordings('Baba'),
  ];

  expect(countRecordedPrompts(recordings, 'Teta', prompts)).toBe(2);
});

test('findResumeIndex returns the first unrecorded prompt', () => {
  const recordings = createRecordings('Teta', prompts.slice(0, 2));

  expect(findResumeIndex(recordings, 'Teta', prompts)).toBe(2);
});

test('findResumeIndex returns 0 for a fully recorded lesson', () => {
  expect(findResumeIndex(createRecordings('Teta'), 'Teta', prompts)).toBe(0);
});
