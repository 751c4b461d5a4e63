import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useAppStore} from './AppContext';

/**
 * Like `useAppStore`, but keeps its value while another screen covers this one,
 * so that a grade does not render the screens below the review.
 */
export default function useFocusedStore(selector) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(undefined);
  const value = useAppStore(state =>
    isFocused || focusedValue === undefined ? selector(state) : focusedValue,
  );
  if (value !== focusedValue) {
    setFocusedValue(value);
  }
  return value;
}
