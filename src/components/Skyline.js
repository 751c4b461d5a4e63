import {Image, StyleSheet, View} from 'react-native';

const PLAIN_SOURCE = require('../../assets/images/skyline.png');
const FADED_SOURCE = require('../../assets/images/skyline-faded.png');

/**
 * Cairo's skyline in translucent white, for a blue background. It is as wide as
 * its parent unless `style` sets a width.
 * @param {object} props
 * @param {boolean} [props.faded] Dimmer, and fading out to the left.
 */
export default function Skyline({faded = false, style}) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={faded ? FADED_SOURCE : PLAIN_SOURCE}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', aspectRatio: 390 / 150, pointerEvents: 'none'},
  image: {position: 'absolute', width: '100%', height: '100%'},
});
