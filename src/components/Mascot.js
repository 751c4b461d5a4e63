import {Image} from 'react-native';

import {useTheme} from '../config/theme';

const POSE_SOURCES = {
  default: {
    plain: require('../../assets/images/mascot-default.png'),
    outlined: require('../../assets/images/mascot-default-outlined.png'),
  },
  listening: {
    plain: require('../../assets/images/mascot-listening.png'),
    outlined: require('../../assets/images/mascot-listening-outlined.png'),
  },
  celebrating: {
    plain: require('../../assets/images/mascot-celebrating.png'),
    outlined: require('../../assets/images/mascot-celebrating-outlined.png'),
  },
  asleep: {
    plain: require('../../assets/images/mascot-asleep.png'),
    outlined: require('../../assets/images/mascot-asleep-outlined.png'),
  },
};

/** @typedef {keyof typeof POSE_SOURCES} MascotPose */

/**
 * The bulbul, as a decorative image.
 * @param {object} props
 * @param {MascotPose} [props.pose]
 * @param {number} [props.size]
 * @param {boolean} [props.outlined] A pale outline for dark backgrounds;
 *   defaults to true in the dark theme.
 */
export default function Mascot({
  pose = 'default',
  size = 156,
  outlined,
  style,
}) {
  const {isDark} = useTheme();
  return (
    <Image
      aria-hidden
      source={POSE_SOURCES[pose][(outlined ?? isDark) ? 'outlined' : 'plain']}
      style={[{width: size, height: size}, style]}
    />
  );
}
