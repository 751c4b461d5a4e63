import {createInflectedForm, createWord} from '../../dev/fakeApi';
import {selectWordForm} from './wordForms';

function createInflectedWord(dependsOn) {
  const inflectedForms = [createInflectedForm({dependsOn, syllables: 'AS.fa'})];
  return createWord({id: 'sorry', inflectedForms});
}

test('selectWordForm alternates the forms of a listener-dependent word', () => {
  const word = createInflectedWord('listener');

  const persons = [0, 1, 2].map(
    index => selectWordForm(word, 'woman', index).person,
  );

  expect(persons).toEqual(['man', 'woman', 'man']);
});

test('selectWordForm always gives the learner’s form of a speaker-dependent word', () => {
  const word = createInflectedWord('speaker');

  const persons = [0, 1].map(
    index => selectWordForm(word, 'woman', index).person,
  );

  expect(persons).toEqual(['woman', 'woman']);
});

test('selectWordForm gives the main form until the learner has chosen', () => {
  const word = createInflectedWord('speaker');

  expect(selectWordForm(word, null).utterance).toBe(word);
});
