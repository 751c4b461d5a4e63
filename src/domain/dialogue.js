/**
 * @typedef {import('./types').ApiSchemas['DialogueLine']} DialogueLine
 *
 * @typedef {object} DialogueTurn
 * @property {DialogueLine[]} previousLines The lines of all earlier turns.
 * @property {DialogueLine[]} cueLines The other role's lines that lead to the reply.
 * @property {DialogueLine | null} replyLine Null when the other role ends the dialogue.
 */

/**
 * Splits a dialogue into one turn for each line of the role `roleIndex`, and a
 * last turn for the lines that follow them.
 *
 * @param {DialogueLine[]} lines
 * @param {0 | 1} roleIndex
 * @returns {DialogueTurn[]}
 */
export function buildDialogueTurns(lines, roleIndex) {
  const turns = [];
  let startIndex = 0;
  lines.forEach((line, index) => {
    const isReply = line.roleIndex === roleIndex;
    if (isReply || index === lines.length - 1) {
      turns.push({
        previousLines: lines.slice(0, startIndex),
        cueLines: lines.slice(startIndex, isReply ? index : lines.length),
        replyLine: isReply ? line : null,
      });
      startIndex = index + 1;
    }
  });
  return turns;
}
