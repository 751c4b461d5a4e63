/** The texts of each card direction, by the skill that it practises. */
export const DIRECTIONS = {
  recognize: {
    frontName: 'Listen',
    backName: 'Meaning',
    caption: 'Hear it, then recall the English',
    oppositeSkill: 'produce',
  },
  produce: {
    frontName: 'Meaning',
    backName: 'Say',
    caption: 'Read the English, then say it aloud',
    oppositeSkill: 'recognize',
  },
};

/** Returns the spoken name of a direction, such as "Listen to Meaning". */
export function formatDirection(skill) {
  const {frontName, backName} = DIRECTIONS[skill];
  return `${frontName} to ${backName}`;
}
