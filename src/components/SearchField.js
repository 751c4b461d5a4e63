import {useDeferredValue} from 'react';
import {useStore} from 'zustand';
import IconButton from './IconButton';
import PillInput from './PillInput';

/**
 * A search input with a clear button.
 * @param {object} props
 * @param {import('./useSearchStore').SearchStore} props.searchStore
 * @param {string} props.placeholder Also the accessible name.
 */
export default function SearchField({searchStore, placeholder}) {
  const {text, setText, clearText, markFocused} = useStore(searchStore);
  // Mounting the button must not delay the first results.
  const canClear = useDeferredValue(text !== '');

  return (
    <PillInput
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      enterKeyHint="search"
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      onFocus={markFocused}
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
    />
  );
}
