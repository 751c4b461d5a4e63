import {StyleSheet, View} from 'react-native';
import {spacing} from '../config/theme';
import AppText from './AppText';
import Card from './Card';
import {useIsLargeText} from './FontScaleContext';
import Mascot from './Mascot';
import useAnnouncement from './useAnnouncement';

/**
 * The state of a search without a match. Unlike a StateView, it fits above the keyboard.
 * @param {object} props
 * @param {string} props.title Announced to screen readers.
 * @param {string} props.text
 * @param {React.ReactNode} props.children Buttons.
 */
export default function NoResultsCard({title, text, children}) {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        {!isLargeText && <Mascot pose="listening" size={72} />}
        <View style={styles.texts}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption">{text}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  message: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});
