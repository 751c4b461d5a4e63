import {formatCount} from '../../components/formatText';

const SERVER_ERROR_MESSAGE = {
  title: 'Something went wrong',
  text: 'Your progress on this phone is safe. Try again in a minute.',
  isRetryable: true,
};

const MESSAGES = {
  no_connection: {
    icon: 'wifi-off',
    title: 'There’s no connection',
    text: 'Check your internet and try again.',
    isRetryable: true,
  },
  unauthorized: {
    title: 'Sign in again',
    text: 'You were signed out. Your progress is still on this phone.',
  },
  backup_conflict: {
    title: 'Nothing was replaced',
    text: 'This phone or your backup has changed. Compare them again.',
  },
  no_progress: {
    tone: 'info',
    title: 'Nothing to back up yet',
    text: 'Finish a lesson first.',
  },
  backup_not_found: {
    tone: 'info',
    title: 'No backup yet',
    text: 'This account has nothing to restore.',
  },
  newer_version: {
    title: 'Update the app to restore',
    text: 'Your backup was made by a newer Bolbol. Nothing on this phone has changed.',
  },
  malformed: {
    title: 'Your backup didn’t open',
    text: 'It seems to be damaged. Nothing on this phone has changed.',
  },
  unreadable_logs: {
    title: 'Some history didn’t open',
    text: 'Your lessons and review dates are fine.',
  },
  payload_too_large: {
    title: 'Too much to back up',
    text: 'Your history is over the size limit. It is safe on this phone.',
  },
};

function formatWait(seconds) {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/**
 * Returns the learner's message for a failed account or backup action.
 *
 * @param {{code?: string, retryAfterSeconds?: number | null}} error
 * @returns {{tone: 'error' | 'info', icon?: string, title: string, text: string, isRetryable?: boolean}}
 */
export function describeError({code, retryAfterSeconds}) {
  if (code === 'rate_limited') {
    return {
      tone: 'error',
      icon: 'timer-sand',
      title: 'Too many attempts',
      text: `Try again in ${formatWait(retryAfterSeconds ?? 60)}.`,
    };
  }
  return {tone: 'error', ...(MESSAGES[code] ?? SERVER_ERROR_MESSAGE)};
}
