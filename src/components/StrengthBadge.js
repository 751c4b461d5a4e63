import {memo} from 'react';
import Badge from './Badge';

const STRENGTH_TONES = {new: 'info', learning: 'hint', known: 'success'};

/** @param {{strength: import('../domain/types').Strength}} props */
function StrengthBadge({strength, style}) {
  return (
    <Badge label={strength} tone={STRENGTH_TONES[strength]} style={style} />
  );
}

export default memo(StrengthBadge);
