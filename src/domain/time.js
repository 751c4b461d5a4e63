import dayjs from 'dayjs';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns `timeMs` as an ISO 8601 UTC string. */
export function formatDatetime(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Returns the device's local date at `timeMs`, in ASCII digits. */
export function getLocalDate(timeMs) {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

/** Adds calendar days to `date`. It computes in UTC, where every day has 24 hours. */
export function addDays(date, dayCount) {
  return formatDatetime(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns the seven dates of the week that contains `date`, Monday first. */
export function listWeekDates(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({length: 7}, (_, index) =>
    addDays(date, index - daysSinceMonday),
  );
}
