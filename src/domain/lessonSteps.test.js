import {
  advanceLessonSteps,
  createLessonCheckpoint,
  createLessonSteps,
} from './lessonSteps';

const LESSON = {id: 'drinks', wordIds: ['tea', 'milk']};
const MISSED_TEA = {wordId: 'tea', skill: 'recognize'};

const createStep = (type, wordId, isRetry = false) => ({type, wordId, isRetry});
const formatSteps = steps => steps.map(step => `${step.wordId} ${step.type}`);

describe('createLessonSteps', () => {
  test('runs four steps for each word', () => {
    expect(formatSteps(createLessonSteps(LESSON, null))).toEqual([
      'tea present',
      'tea imitate',
      'tea recognize',
      'tea produce',
      'milk present',
      'milk imitate',
      'milk recognize',
      'milk produce',
    ]);
  });

  test('resumes at the checkpoint word, with the missed checks last', () => {
    const checkpoint = {wordId: 'milk', missedChecks: [MISSED_TEA]};

    expect(formatSteps(createLessonSteps(LESSON, checkpoint))).toEqual([
      'milk present',
      'milk imitate',
      'milk recognize',
      'milk produce',
      'tea recognize',
    ]);
  });

  test('resumes at the missed checks when no word remains', () => {
    const checkpoint = {wordId: null, missedChecks: [MISSED_TEA]};

    expect(createLessonSteps(LESSON, checkpoint)).toEqual([
      createStep('recognize', 'tea', true),
    ]);
  });

  test.each([
    {wordId: 'removed', missedChecks: []},
    {wordId: null, missedChecks: [{wordId: 'removed', skill: 'produce'}]},
  ])('restarts when checkpoint %j names only a removed word', checkpoint => {
    expect(createLessonSteps(LESSON, checkpoint)).toHaveLength(8);
  });
});

describe('advanceLessonSteps', () => {
  test('appends a missed check as a retry', () => {
    const steps = [createStep('produce', 'tea'), createStep('present', 'milk')];

    expect(advanceLessonSteps(steps, {isMissed: true})).toEqual([
      createStep('present', 'milk'),
      createStep('produce', 'tea', true),
    ]);
  });

  test('does not repeat a missed retry', () => {
    const steps = [createStep('produce', 'tea', true)];

    expect(advanceLessonSteps(steps, {isMissed: true})).toEqual([]);
  });

  test('skips the imitate step of a silent learner', () => {
    const steps = createLessonSteps(LESSON, null);

    expect(advanceLessonSteps(steps, {isSilent: true})[0].type).toBe(
      'recognize',
    );
  });
});

describe('createLessonCheckpoint', () => {
  test('omits the missed checks of the word that restarts', () => {
    const steps = [
      createStep('produce', 'milk'),
      createStep('recognize', 'tea', true),
      createStep('recognize', 'milk', true),
    ];

    expect(createLessonCheckpoint('drinks', steps)).toEqual({
      lessonId: 'drinks',
      wordId: 'milk',
      missedChecks: [MISSED_TEA],
    });
  });

  test('has no word once only retries remain', () => {
    const steps = [createStep('recognize', 'tea', true)];

    expect(createLessonCheckpoint('drinks', steps).wordId).toBeNull();
  });
});
