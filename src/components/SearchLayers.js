import {useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../config/theme';
import Layer from './Layer';

/**
 * Covers `children` with `results` while there is a query. The children stay
 * mounted, and so keep their scroll position. It belongs in `<Screen body="list">`.
 * @param {object} props
 * @param {ReturnType<import('./useWordSearch').default>} props.search
 * @param {React.ReactNode} props.results Preloaded once the field has been focused.
 * @param {React.ReactNode} props.children A memoized component.
 */
export default function SearchLayers({search, results, children}) {
  const {colors} = useTheme();
  const hasQuery = search.query !== '';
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
        {(hasQuery || search.isPrepared) && results}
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
