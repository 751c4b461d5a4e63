import IconButton from './IconButton';
import PillInput from './PillInput';

/**
 * A search input with a clear button. Other props go to TextInput.
 * @param {object} props
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessible name.
 */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}) {
  return (
    <PillInput
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      enterKeyHint="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
