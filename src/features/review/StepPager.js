import {startTransition, useDeferredValue, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import Layer from '../../components/Layer';
import useMotionDuration from '../../components/useMotionDuration';
import {durations, spacing} from '../../config/theme';
import PreloadContext from '../../store/PreloadContext';

/**
 * Shows one step, and keeps the next one mounted and transparent. When `index`
 * increments, the first render only swaps the two; a deferred render then
 * activates the new step and unmounts the old one.
 * @param {object} props
 * @param {number} props.index It must not decrease.
 * @param {React.ReactElement[]} props.children Every step: keyed elements of a memoized component.
 */
export default function StepPager({index, children}) {
  const activeIndex = useDeferredValue(index);
  const [preloadedIndex, setPreloadedIndex] = useState(index);
  const lastIndex = Math.max(index, preloadedIndex);

  // Mounting the next step during the slide would drop frames.
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setPreloadedIndex(index + 1)),
      durations.transition,
    );
    return () => clearTimeout(timer);
  }, [index]);

  return (
    <View style={styles.pager}>
      {children.slice(activeIndex, lastIndex + 1).map((step, offset) => (
        <Page
          key={step.key}
          isVisible={activeIndex + offset === index}
          isPreloaded={offset > 0}>
          {step}
        </Page>
      ))}
    </View>
  );
}

function Page({isVisible, isPreloaded, children}) {
  const slideStyle = {
    flex: 1,
    transform: [{translateX: isVisible ? 0 : spacing.xxl}],
    transitionProperty: 'transform',
    transitionDuration: useMotionDuration(durations.transition),
  };
  return (
    <Layer isVisible={isVisible} isActive={!isPreloaded}>
      <Animated.View style={slideStyle}>
        <PreloadContext value={isPreloaded}>{children}</PreloadContext>
      </Animated.View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1, overflow: 'hidden'},
});
