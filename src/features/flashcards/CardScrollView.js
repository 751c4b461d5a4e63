import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {columnLayout, spacing} from '../../config/theme';

/**
 * Scrolls a card that is taller than the screen, and returns to the top when
 * `cardIndex` changes. It belongs in `<Screen body="list">`.
 */
export default function CardScrollView({cardIndex, children}) {
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({y: 0, animated: false});
  }, [cardIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      // On iOS, a bouncing scroll view would capture a slanted swipe of a card that fits.
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...columnLayout,
    flexGrow: 1,
    gap: spacing.section,
    paddingBottom: spacing.sm,
  },
});
