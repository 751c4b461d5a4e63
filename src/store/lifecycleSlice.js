import {logBackgroundError} from './logBackgroundError';

/**
 * Launches the app and follows the connection and the foreground state.
 *
 * @param {import('./createAppStore').SliceContext} context
 */
export function createLifecycleSlice({set, get, adapters, services}) {
  let closeManifestSocket = null;

  /** Keeps the manifest socket open exactly while `isNeeded`. */
  function setManifestSocket(isNeeded) {
    closeManifestSocket?.();
    closeManifestSocket = isNeeded
      ? services.apiClient.subscribeToManifestVersion(handleManifestVersion)
      : null;
  }

  /** On iOS, any write after a failed read of the record can make its loss permanent. */
  function refreshCourseIfReady() {
    if (get().launchStatus === 'ready') {
      get().refreshCourse();
    }
  }

  function handleManifestVersion(version) {
    if (version !== get().course?.version) {
      refreshCourseIfReady();
    }
  }

  function refreshOnOpen() {
    get().refreshMicrophonePermission();
    get().rescheduleReminders();
    get().refreshCourse();
  }

  function handleForegroundChange(isForeground) {
    set({isForeground});
    setManifestSocket(isForeground);
    if (isForeground && get().launchStatus === 'ready') {
      refreshOnOpen();
    }
  }

  function handleNetworkChange({isConnected, isMetered}) {
    const hasReconnected = isConnected && !get().isConnected;
    set({isConnected, isMetered});
    if (hasReconnected) {
      refreshCourseIfReady();
    }
  }

  return {
    /** @type {'loading' | 'ready' | 'unreadable' | 'newer_version'} */
    launchStatus: 'loading',
    isForeground: true,
    isConnected: true,
    isMetered: true,

    /** Launches the app. It can be called again after a failure. */
    async loadStoredState() {
      await get().loadCachedCourse();
      try {
        await get().loadRecord();
      } catch (error) {
        const isNewer = error.code === 'newer_version';
        set({launchStatus: isNewer ? 'newer_version' : 'unreadable'});
        return;
      }
      await get().loadRecordings();
      set({launchStatus: 'ready'});
      get().applyCourseToRecord();
      get().resumeSession().catch(logBackgroundError);
      refreshOnOpen();
    },

    /** @returns {() => void} A function that ends the subscriptions. */
    subscribeToDevice() {
      const unsubscribeFromNetwork =
        adapters.network.subscribe(handleNetworkChange);
      const unsubscribeFromLifecycle = adapters.lifecycle.subscribe(
        handleForegroundChange,
      );
      handleForegroundChange(true);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
        setManifestSocket(false);
      };
    },
  };
}
