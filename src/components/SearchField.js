import {useCallback, useDeferredValue} from 'react';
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
  // Mounting the button must not delay the first results.
  const canClear = useDeferredValue(value !== '');
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);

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
        canClear && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={clearText}
          />
        )
      }
      {...inputProps}
    />
  );
}
