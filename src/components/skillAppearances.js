/** The name, icon and accent of each skill. */
export const SKILL_APPEARANCES = {
  recognize: {title: 'Understanding', icon: 'ear-hearing', color: 'cyan'},
  produce: {title: 'Speaking', icon: 'microphone', color: 'coral'},
};
