/**
 * @typedef {object} WordForm
 * @property {'man' | 'woman' | 'group' | null} person Null when the word has one form.
 * @property {'listener' | 'speaker' | null} dependsOn
 * @property {import('./types').Utterance} utterance
 */

/** Returns what the form of `word` depends on, or null when it has one form. */
export function getFormDependency(word) {
  return word.inflectedForms[0]?.dependsOn ?? null;
}

/** @returns {WordForm[]} Every form of `word`, the main one first. */
export function listWordForms(word) {
  const dependsOn = getFormDependency(word);
  return [
    {person: dependsOn ? 'man' : null, dependsOn, utterance: word},
    ...word.inflectedForms.map(form => ({
      person: form.person,
      dependsOn,
      utterance: form,
    })),
  ];
}

/**
 * Returns the form to practise: the learner's own for a word that depends on
 * the speaker, and each form in turn for one that depends on the listener.
 *
 * @param {import('./types').Word} word
 * @param {import('./types').Settings['speakerForm']} speakerForm
 * @param {number} [rotationIndex] Such as the review item's `reps`.
 * @returns {WordForm}
 */
export function selectWordForm(word, speakerForm, rotationIndex = 0) {
  const forms = listWordForms(word);
  if (getFormDependency(word) === 'speaker') {
    return forms.find(form => form.person === speakerForm) ?? forms[0];
  }
  return forms[rotationIndex % forms.length];
}
