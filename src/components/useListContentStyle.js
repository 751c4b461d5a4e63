import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {columnLayout, spacing} from '../config/theme';

/** Returns the contentContainerStyle of a list in `<Screen body="list">`. */
export default function useListContentStyle() {
  const insets = useSafeAreaInsets();
  return {
    ...columnLayout,
    flexGrow: 1,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
