import ChipGroup from '../../components/ChipGroup';
import useIsNarrowLayout from '../../components/useIsNarrowLayout';

/** In a narrower window, regular chips would wrap. */
const MINIMUM_REGULAR_WIDTH = 375;
const OPTIONS = [
  {value: null, label: 'All'},
  {value: 'new', label: 'New'},
  {value: 'learning', label: 'Learning'},
  {value: 'known', label: 'Known'},
];

/**
 * @param {object} props
 * @param {import('../../domain/types').Strength | null} props.value Null for all.
 * @param {(value: import('../../domain/types').Strength | null) => void} props.onChange
 */
export default function StrengthFilter({value, onChange}) {
  const isNarrow = useIsNarrowLayout(MINIMUM_REGULAR_WIDTH);
  return (
    <ChipGroup
      label="Strength"
      compact={isNarrow}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
