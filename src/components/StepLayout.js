import {ScrollView, StyleSheet} from 'react-native';

import {columnLayout, spacing} from '../config/theme';
import FadeInView from './FadeInView';
import ScreenFooter from './ScreenFooter';
import TapGuard from './TapGuard';

/**
 * The body and footer of one step of a lesson or review. It belongs in a
 * `<Screen body="list">`, whose header stays mounted from step to step.
 * @param {object} props
 * @param {string} [props.phase] Changes whenever the step replaces its controls.
 * @param {React.ReactNode} props.footer
 * @param {import('../config/theme').Tone} [props.footerTone]
 */
export default function StepLayout({phase, footer, footerTone, children}) {
  return (
    <TapGuard phase={phase} style={styles.fill}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.fill}
        contentContainerStyle={styles.content}>
        <FadeInView>{children}</FadeInView>
      </ScrollView>
      <ScreenFooter tone={footerTone}>{footer}</ScreenFooter>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    ...columnLayout,
    flexGrow: 1,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
});
