import {memo} from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {useTheme} from '../config/theme';

/**
 * A decorative icon, hidden from screen readers.
 * @param {object} props
 * @param {string} props.name A MaterialCommunityIcons name.
 * @param {number} [props.size]
 * @param {import('../config/theme').ColorName} [props.color]
 */
function Icon({name, size = 24, color = 'text', style}) {
  const {colors} = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export default memo(Icon);
