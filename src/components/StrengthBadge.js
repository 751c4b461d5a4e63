import Badge from './Badge';

const STRENGTH_TONES = {new: 'info', learning: 'hint', known: 'success'};

/** @param {{strength: import('../domain/types').Strength}} props */
export default function StrengthBadge({strength, style}) {
  return (
    <Badge label={strength} tone={STRENGTH_TONES[strength]} style={style} />
  );
}
