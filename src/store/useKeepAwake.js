import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useAdapters} from './AppContext';

/** Keeps the display on while the calling screen has focus. */
export default function useKeepAwake() {
  const {keepAwake} = useAdapters();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}
