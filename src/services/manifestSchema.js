import {z} from 'zod';

const id = z.string().min(1);

const utteranceFields = {
  romanized: z.string().min(1),
  arabicScript: z.string(),
  stressRanges: z.array(z.object({start: z.int(), end: z.int()})),
  // The key becomes a file name, so it must not be able to hold a path.
  audioKey: z.string().regex(/^[0-9a-f]{32}\.mp3$/),
  audioDurationMs: z.int().positive(),
  audioBytes: z.int().positive(),
  audioPeaks: z.array(z.number()),
  audioSpeaker: z.string(),
};

const word = z.object({
  id,
  lessonId: id,
  english: z.string().min(1),
  context: z.string().nullable(),
  formalEquivalent: z.string().nullable(),
  replyWordId: id.nullable(),
  inflectedForms: z.array(
    z.object({
      dependsOn: z.enum(['listener', 'speaker']),
      person: z.enum(['woman', 'group']),
      ...utteranceFields,
    }),
  ),
  ...utteranceFields,
});

const lesson = z.object({
  id,
  unitId: id,
  order: z.int(),
  title: z.string(),
  situation: z.string(),
  outcome: z.string(),
  wordIds: z.array(id).min(1),
  version: z.int(),
});

const dialogue = z.object({
  id,
  title: z.string(),
  situation: z.string(),
  roles: z.array(z.string()).length(2),
  lines: z
    .array(
      z.object({
        id,
        roleIndex: z.literal([0, 1]),
        english: z.string(),
        ...utteranceFields,
      }),
    )
    .min(1),
});

const unit = z.object({
  id,
  order: z.int(),
  title: z.string(),
  icon: z.string(),
  lessonIds: z.array(id).min(1),
  dialogue: dialogue.nullable(),
});

/** Returns the id of a child that is not listed exactly once by the parent that it names, if any. */
function findMismatchedId(parents, childIdsKey, children, parentIdKey) {
  const parentIdByChildId = new Map();
  for (const parent of parents) {
    for (const childId of parent[childIdsKey]) {
      if (parentIdByChildId.has(childId)) {
        return childId;
      }
      parentIdByChildId.set(childId, parent.id);
    }
  }
  for (const child of children) {
    if (parentIdByChildId.get(child.id) !== child[parentIdKey]) {
      return child.id;
    }
    parentIdByChildId.delete(child.id);
  }
  const [missingChildId] = parentIdByChildId.keys();
  return missingChildId;
}

function checkReferences({units, lessons, words}, context) {
  const lessonId = findMismatchedId(units, 'lessonIds', lessons, 'unitId');
  if (lessonId !== undefined) {
    context.addIssue(
      `lesson "${lessonId}": unit.lessonIds does not match lesson.unitId`,
    );
  }
  const wordId = findMismatchedId(lessons, 'wordIds', words, 'lessonId');
  if (wordId !== undefined) {
    context.addIssue(
      `word "${wordId}": lesson.wordIds does not match word.lessonId`,
    );
  }
}

export const manifestSchema = z
  .object({
    version: z.int(),
    units: z.array(unit).min(1),
    lessons: z.array(lesson),
    words: z.array(word),
  })
  .superRefine(checkReferences);
