// The relative may read no English. The Egyptian Arabic is in the first person
// or impersonal, so that it suits a man and a woman alike.

/** @typedef {{arabic: string, english: string}} BilingualText */

export const LABELS = {
  start: {arabic: 'يلا نبدأ', english: 'Start'},
  record: {arabic: 'أسجّل', english: 'Record'},
  stop: {arabic: 'خلاص', english: 'Stop'},
  listen: {arabic: 'أسمع', english: 'Listen'},
  redo: {arabic: 'أعيد', english: 'Redo'},
  skip: {arabic: 'أعدّيها', english: 'Skip'},
  previous: {arabic: 'اللي قبلها', english: 'Previous'},
  next: {arabic: 'اللي بعدها', english: 'Next'},
  finish: {arabic: 'خلّصنا', english: 'Finish'},
};

export const MESSAGES = {
  greeting: {
    arabic: 'ممكن نسجّل كام كلمة بصوت حضرتك؟',
    english: 'Would you record a few words?',
  },
  pressRecord: {
    arabic: 'ندوس على الزرار الأحمر',
    english: 'Press the red button',
  },
  sayWord: {
    arabic: 'نقول الكلمة بالمصري',
    english: 'Say the word in Egyptian',
  },
  pressStop: {arabic: 'وبعدين ندوس «خلاص»', english: 'Then press Stop'},
  privacy: {
    arabic: 'الصوت بيفضل على الموبايل ده بس',
    english: 'Your voice stays on this phone',
  },
  starting: {arabic: 'ثانية واحدة', english: 'One moment'},
  recording: {arabic: 'بنسجّل دلوقتي', english: 'Recording now'},
  recorded: {arabic: 'تمام، اتسجّلت', english: 'Recorded'},
  recordingFailed: {
    arabic: 'ماتسجّلتش، نجرّب تاني',
    english: 'That didn’t record. Try again.',
  },
  playbackFailed: {
    arabic: 'الصوت ماشتغلش، نجرّب تاني',
    english: 'Couldn’t play. Try again.',
  },
  thanks: {arabic: 'ألف شكر!', english: 'Thank you so much!'},
  returnPhone: {
    arabic: 'ممكن نرجّع الموبايل دلوقتي',
    english: 'You can hand the phone back now',
  },
};

/** By a form's `dependsOn`, then its `person`. */
export const ARABIC_PERSON_LABELS = {
  listener: {
    man: 'لما نكلّم راجل',
    woman: 'لما نكلّم واحدة ست',
    group: 'لما نكلّم أكتر من واحد',
  },
  speaker: {man: 'لما راجل يقولها', woman: 'لما واحدة ست تقولها'},
};
