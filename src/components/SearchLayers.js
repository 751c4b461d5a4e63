import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useTheme} from '../config/theme';
import Layer from './Layer';
import {selectQuery} from './useSearchStore';

/**
 * Covers `children` with `results` while there is a query. The children stay
 * mounted, and so keep their scroll position. It belongs in `<Screen body="list">`.
 * @param {object} props
 * @param {import('./useSearchStore').SearchStore} props.searchStore
 * @param {React.ReactNode} props.results Preloaded while the keyboard opens.
 */
export default function SearchLayers({searchStore, results, children}) {
  const {colors} = useTheme();
  const hasQuery = useStore(searchStore, state => selectQuery(state) !== '');
  const shouldPreload = useDeferredValue(
    useStore(searchStore, state => state.hasBeenFocused),
  );
  const areResultsActive = useDeferredValue(hasQuery);
  return (
    <View style={styles.layers}>
      <Layer
        isVisible={!(hasQuery && areResultsActive)}
        isActive={!areResultsActive}>
        {children}
      </Layer>
      <Layer
        isVisible={hasQuery}
        isActive={areResultsActive}
        style={{backgroundColor: colors.background}}>
        {(hasQuery || shouldPreload) && results}
      </Layer>
      {/* Absorbs touches while the visible layer is not yet the active one. */}
      {hasQuery !== areResultsActive && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: {flex: 1},
});
