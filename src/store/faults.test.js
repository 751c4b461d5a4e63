import fc from 'fast-check';

import {buildManifest, createFakeCourse, createWord} from '../../dev/fakeApi';
import {createFaultInjector} from '../../dev/testing/faultInjector';
import {createReviewLogs} from '../../dev/testing/recordBuilders';
import {createTestDevice, launchStore} from '../../dev/testing/testDevice';
import {getLessonWords} from '../domain/course';
import {findNextLesson, listDoneLessons} from '../domain/lessonStatus';
import {getReviewItemId, GRADES, SKILLS} from '../domain/scheduler';
import {createLogArchive, SEGMENT_LOG_COUNT} from '../services/logArchive';
import {SAVE_RETRY_DELAY_MS} from './recordSlice';

const CREDENTIALS = {email: 'learner@example.com', password: 'long enough'};
const PROPERTY_TIMEOUT_MS = 300_000;
const SEEDED_ITEM_ID = 'seeded:recognize';
// After two grades, the next write of the record moves these logs to a segment file.
const SEEDED_LOG_COUNT = SEGMENT_LOG_COUNT - 1;

/**
 * Each operation starts an action and returns the grades that must be stored
 * once the action is acknowledged. `run.grades` holds those acknowledged so far.
 */
const OPERATIONS = {
  grade(run, number) {
    const {record, gradeItem} = run.getState();
    const {id} = record.reviewItems[number % record.reviewItems.length];
    const grade = GRADES[number % GRADES.length];
    gradeItem(id, grade, 1000).then(receipt => (run.receipt = receipt));
    return [...run.grades, `${id} ${grade}`];
  },
  undo(run) {
    if (!run.receipt) {
      return run.grades;
    }
    run.getState().undoGrade(run.receipt);
    run.receipt = null;
    return run.grades.slice(0, -1);
  },
  completeLesson(run) {
    const {course, record, completeLesson} = run.getState();
    completeLesson(
      findNextLesson(course, record.lessonProgress) ?? course.lessons[0],
    );
    return run.grades;
  },
  publishUpdate(run, number) {
    const {units} = createFakeCourse();
    const [{words}] = units[0].lessons;
    words.splice(number % words.length, 1, createWord({id: `added-${number}`}));
    run.manifestVersion += 1;
    run.device.api.publishManifest(
      buildManifest({units, version: run.manifestVersion}),
    );
    return run.grades;
  },
  backUp(run) {
    run.getState().backUpNow();
    run.backedUpGrades = run.grades;
    return run.grades;
  },
  restore(run) {
    run.getState().restoreBackup();
    run.receipt = null;
    return run.backedUpGrades;
  },
};

async function createSignedInDevice() {
  const device = createTestDevice({
    record: {
      doneLessonCount: 1,
      settings: {autoBackup: false},
      recentLogs: createReviewLogs(SEEDED_LOG_COUNT, SEEDED_ITEM_ID),
    },
  });
  const getState = await launchStore(device);
  await getState().createAccount(CREDENTIALS);
  await getState().backUpNow();
  // Closes this store's manifest socket, so that it takes no part in the run.
  device.adapters.lifecycle.setForeground(false);
  return device;
}

/** Runs `operations` until they end or the app is killed. */
async function runOperations(operations, fault) {
  const device = await createSignedInDevice();
  const injector = createFaultInjector(device.adapters, fault);
  const getState = await launchStore(injector);
  const run = {
    device,
    getState,
    grades: [],
    backedUpGrades: [],
    manifestVersion: 1,
  };
  let pendingGrades = run.grades;
  for (const [name, number] of operations) {
    pendingGrades = OPERATIONS[name](run, number);
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);
    if (injector.state.isKilled) {
      break;
    }
    run.grades = pendingGrades;
  }
  return {
    device,
    writeCount: injector.state.writeCount,
    acceptableGrades: [run.grades, pendingGrades],
  };
}

async function verifyRelaunch({device, acceptableGrades}) {
  const {launchStatus, record, course} = (await launchStore(device))();
  const logs = await createLogArchive(device.adapters).readAllLogs(record);
  const newLogs = logs.slice(SEEDED_LOG_COUNT);
  const countLogs = item =>
    newLogs.filter(log => log.reviewItemId === item.id).length;
  const requiredItemIds = listDoneLessons(course, record.lessonProgress)
    .flatMap(lesson => getLessonWords(course, lesson))
    .flatMap(word => SKILLS.map(skill => getReviewItemId(word.id, skill)));
  const itemIds = new Set(record.reviewItems.map(item => item.id));

  expect(launchStatus).toBe('ready');
  expect(logs[SEEDED_LOG_COUNT - 1].reviewItemId).toBe(SEEDED_ITEM_ID);
  expect(acceptableGrades).toContainEqual(
    newLogs.map(log => `${log.reviewItemId} ${log.grade}`),
  );
  expect(record.reviewItems.map(item => item.reps)).toEqual(
    record.reviewItems.map(countLogs),
  );
  expect(itemIds.size).toBe(record.reviewItems.length);
  expect(requiredItemIds.filter(id => !itemIds.has(id))).toEqual([]);
}

const operationName = fc.oneof(
  {arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)), weight: 3},
  {arbitrary: fc.constant('grade'), weight: 1},
);
const operationSequence = fc.array(fc.tuple(operationName, fc.nat(99)), {
  minLength: 8,
  maxLength: 14,
});

// A failed removal of an unused file is logged, and tried again later.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each(['failure', 'kill_before', 'kill_after'])(
  'a %s at any write leaves the record whole, with every acknowledged grade',
  async kind => {
    const property = fc.asyncProperty(operationSequence, async operations => {
      const {writeCount} = await runOperations(operations, null);
      for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
        await verifyRelaunch(
          await runOperations(operations, {writeNumber, kind}),
        );
      }
    });

    await fc.assert(property, {seed: 1, numRuns: 12});
  },
  PROPERTY_TIMEOUT_MS,
);
