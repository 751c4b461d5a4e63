import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ArabicText, {LINE_HEIGHT_RATIO} from '../../components/ArabicText';
import {fitFontSize} from './fitFontSize';

const MEASUREMENT_FONT_SIZE = 100;

/**
 * Arabic script at the largest size that fits the free space. It measures each
 * word first, because `adjustsFontSizeToFit` keeps the line height and may break
 * inside a word. Give it `text` as its `key`.
 * @param {{text: string}} props
 */
export default function FittedArabicText({text}) {
  const words = text.split(' ');
  const [frame, setFrame] = useState(null);
  const [wordWidths, setWordWidths] = useState(words.map(() => null));
  const isMeasured = frame !== null && !wordWidths.includes(null);
  const fontSize = isMeasured
    ? fitFontSize({...frame, wordWidths, lineHeightRatio: LINE_HEIGHT_RATIO})
    : MEASUREMENT_FONT_SIZE;

  function storeWordWidth(wordIndex, {width}) {
    setWordWidths(widths =>
      widths.map((previousWidth, index) =>
        index === wordIndex ? width / MEASUREMENT_FONT_SIZE : previousWidth,
      ),
    );
  }

  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View aria-hidden style={styles.measurementLayer}>
        {words.map((word, index) => (
          <ArabicText
            key={index}
            fontSize={MEASUREMENT_FONT_SIZE}
            maxFontSizeMultiplier={1}
            onLayout={event => storeWordWidth(index, event.nativeEvent.layout)}>
            {word}
          </ArabicText>
        ))}
      </View>
      <View style={[styles.textLayer, !isMeasured && styles.hidden]}>
        <ArabicText
          color="textStrong"
          fontSize={fontSize}
          maxFontSizeMultiplier={1}>
          {text}
        </ArabicText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, alignSelf: 'stretch', overflow: 'hidden'},
  // Wider than any word at the measurement size, so that none wraps.
  measurementLayer: {
    position: 'absolute',
    width: 2000,
    alignItems: 'flex-start',
    opacity: 0,
  },
  textLayer: {position: 'absolute', inset: 0, justifyContent: 'center'},
  hidden: {opacity: 0},
});
