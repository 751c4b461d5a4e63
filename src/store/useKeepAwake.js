import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useAdapters} from './AppContext';

/** Keeps the display on while the calling screen has focus and `isEnabled` is true. */
export default function useKeepAwake(isEnabled = true) {
  const {keepAwake} = useAdapters();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [isEnabled, keepAwake]),
  );
}
