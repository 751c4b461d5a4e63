import dayjs from 'dayjs';

import {addDays, getLocalDate} from '../domain/time';

const PERSON_LABELS = {
  listener: {man: 'to a man', woman: 'to a woman', group: 'to a group'},
  speaker: {man: 'said by a man', woman: 'said by a woman'},
};

/** Returns, for example, "1 word" or "6 words". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "today", "tomorrow", "yesterday" or, for example, "Thu 14 Jan". */
export function formatDay(timeMs, nowMs) {
  const currentDate = getLocalDate(nowMs);
  const namesByDate = {
    [addDays(currentDate, -1)]: 'yesterday',
    [currentDate]: 'today',
    [addDays(currentDate, 1)]: 'tomorrow',
  };
  const pattern = dayjs(timeMs).isSame(nowMs, 'year')
    ? 'ddd D MMM'
    : 'D MMM YYYY';
  return namesByDate[getLocalDate(timeMs)] ?? dayjs(timeMs).format(pattern);
}

export function formatClockTime(timeMs) {
  return dayjs(timeMs).format('HH:mm');
}

/** Returns, for example, "19:30", "19:30 tomorrow" or "19:30 on Thu 14 Jan". */
export function formatDueTime(timeMs, nowMs) {
  const time = formatClockTime(timeMs);
  const day = formatDay(timeMs, nowMs);
  if (day === 'today') {
    return time;
  }
  return day === 'tomorrow' ? `${time} tomorrow` : `${time} on ${day}`;
}

/** Returns, for example, "10 min", "3 h", "8 days" or "1.5 years". */
export function formatInterval(intervalDays) {
  const minutes = Math.round(intervalDays * 1440);
  const hours = Math.round(intervalDays * 24);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  if (hours < 24) {
    return `${hours} h`;
  }
  if (intervalDays < 365) {
    const precision = intervalDays < 10 ? 1 : 0;
    return formatCount(Number(intervalDays.toFixed(precision)), 'day');
  }
  return formatCount(Number((intervalDays / 365).toFixed(1)), 'year');
}

/**
 * Returns, for example, "to a woman", or null for a word with one form.
 * @param {import('../domain/wordForms').WordForm} form
 */
export function formatPerson({dependsOn, person}) {
  return dependsOn ? PERSON_LABELS[dependsOn][person] : null;
}

/** Returns the English of `word`, with the listener when `form` depends on one. */
export function formatPrompt(word, form) {
  return form.dependsOn === 'listener'
    ? `${word.english} (${formatPerson(form)})`
    : word.english;
}
