import {useNavigation, useRoute} from '@react-navigation/native';

import {showToast} from '../../components/AppToast';
import {describeError} from './describeError';
import {useExclusiveTask} from './useExclusiveTask';

/** Returns the route at which the learner can resolve `error`, or null. */
function findResolutionRoute({code, details}) {
  const routesByCode = {
    unauthorized: {name: 'SignIn'},
    backup_conflict: {name: 'BackupChoice', params: {summary: details}},
    unreadable_logs: {name: 'UnreadableHistory'},
  };
  return routesByCode[code] ?? null;
}

/**
 * Returns `runAction(action)` for a signed-in call. A failure opens the screen
 * that resolves it, or shows a toast.
 */
export function useAccountAction() {
  const navigation = useNavigation();
  const currentRoute = useRoute();
  const {isPending, runTask} = useExclusiveTask();

  function reportError(error, retry) {
    if (error.code === 'canceled') {
      return;
    }
    const route = findResolutionRoute(error);
    // A learner who has left this screen may be in a lesson.
    const canNavigate = route !== null && navigation.isFocused();
    if (canNavigate) {
      navigation.navigate(route.name, route.params, {pop: true});
    }
    if (!canNavigate || route.name === currentRoute.name) {
      const {tone, title, text, isRetryable} = describeError(error);
      showToast({tone, title, text, onRetry: isRetryable ? retry : undefined});
    }
  }

  function runAction(action) {
    return runTask(() =>
      action().catch(error => reportError(error, () => runAction(action))),
    );
  }

  return {isPending, runAction};
}
