import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {useIsLargeText} from '../../components/FontScaleContext';
import {formatCount} from '../../components/formatText';
import Notice from '../../components/Notice';
import SoundsButton from '../../components/SoundsButton';
import {getSoundIntroduction} from '../../domain/pronunciation';
import {useAppStore} from '../../store/AppContext';

/**
 * The tip of a Present card, with a button for the word's other new sounds.
 * It renders nothing for a word that introduces no sound.
 * @param {{word: import('../../domain/types').Word}} props
 */
export default function SoundTip({word}) {
  const words = useAppStore(state => state.course.words);
  const isLargeText = useIsLargeText();
  const {tipSounds, otherNewSounds} = useMemo(
    () => getSoundIntroduction(words, word),
    [words, word],
  );
  const otherCount = otherNewSounds.length;

  return tipSounds.map((sound, index) => (
    <Notice
      key={sound.id}
      glyph={sound.symbol}
      title={sound.title}
      text={sound.tip}
      style={!isLargeText && styles.singleRow}
      actions={
        index === 0 &&
        otherCount > 0 && (
          <SoundsButton
            utterance={word}
            text={`+${otherCount}`}
            label={formatCount(otherCount, 'more new sound')}
          />
        )
      }
    />
  ));
}

const styles = StyleSheet.create({
  singleRow: {flexWrap: 'nowrap'},
});
