import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Bubble from '../../components/Bubble';
import RomanizedText from '../../components/RomanizedText';
import ScriptDetails from '../../components/ScriptDetails';
import SpeakerButton from '../../components/SpeakerButton';
import {spacing, useTheme} from '../../config/theme';
import {createCourseClip} from '../../domain/audioClip';
import {
  useAudioPlayback,
  usePlaybackStatus,
} from '../../store/useAudioPlayback';

/**
 * A dialogue line with its play button. A press shows or hides its English.
 * @param {object} props
 * @param {import('../../domain/dialogue').DialogueLine} props.line
 * @param {string} props.roleName
 * @param {'left' | 'right'} props.side
 * @param {(event: object) => void} [props.onLayout]
 */
export default function LineBubble({line, roleName, side, onLayout}) {
  const {colors} = useTheme();
  const clip = createCourseClip(line);
  const status = usePlaybackStatus(clip);
  const {playClips} = useAudioPlayback();
  const [isEnglishShown, setIsEnglishShown] = useState(false);
  const isLeft = side === 'left';
  const fill = isLeft ? 'surface' : 'hintBackground';
  const borderColor = colors[status === 'playing' ? 'primary' : fill];

  return (
    <View onLayout={onLayout} style={[styles.row, !isLeft && styles.reversed]}>
      <AppPressable
        aria-expanded={isEnglishShown}
        accessibilityHint="Shows or hides the English"
        onPress={() => setIsEnglishShown(!isEnglishShown)}
        style={styles.pressable}>
        <Bubble fill={fill} side={side} style={[styles.bubble, {borderColor}]}>
          <AppText variant="label" color="textMuted">
            {roleName}
          </AppText>
          <RomanizedText utterance={line} size="medium" />
          <ScriptDetails utterance={line} />
          {isEnglishShown && <AppText>{line.english}</AppText>}
        </Bubble>
      </AppPressable>
      <SpeakerButton
        size="small"
        label={`Play ${line.romanized}`}
        status={status}
        onPress={() => playClips([clip])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  reversed: {flexDirection: 'row-reverse'},
  pressable: {flexShrink: 1},
  bubble: {borderWidth: 2, paddingHorizontal: 14, paddingVertical: spacing.sm},
});
