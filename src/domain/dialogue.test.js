import {buildDialogueTurns} from './dialogue';

function createLines(...roleIndexes) {
  return roleIndexes.map((roleIndex, id) => ({id, roleIndex}));
}

function listTurnIds(lines, roleIndex) {
  return buildDialogueTurns(lines, roleIndex).map(({cueLines, replyLine}) => [
    cueLines.map(line => line.id),
    replyLine?.id ?? null,
  ]);
}

test('each reply is cued by the lines since the previous reply', () => {
  expect(listTurnIds(createLines(0, 1, 0, 0, 1), 1)).toEqual([
    [[0], 1],
    [[2, 3], 4],
  ]);
});

test('consecutive lines of the role have no cue', () => {
  expect(listTurnIds(createLines(0, 0), 0)).toEqual([
    [[], 0],
    [[], 1],
  ]);
});

test('the closing lines of the other role form a turn without a reply', () => {
  expect(listTurnIds(createLines(0, 1, 1), 0).at(-1)).toEqual([[1, 2], null]);
});

test('a turn lists the lines of the earlier turns', () => {
  const lines = createLines(0, 1, 0, 1);

  const [, secondTurn] = buildDialogueTurns(lines, 1);

  expect(secondTurn.previousLines).toEqual(lines.slice(0, 2));
});
