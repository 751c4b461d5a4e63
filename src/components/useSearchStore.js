import {useState} from 'react';
import {createStore} from 'zustand';

/** @typedef {ReturnType<typeof createSearchStore>} SearchStore */

function createSearchStore(initialText) {
  return createStore(set => ({
    text: initialText,
    hasBeenFocused: false,
    setText: text => set({text}),
    clearText: () => set({text: ''}),
    markFocused: () => set({hasBeenFocused: true}),
  }));
}

export const selectQuery = state => state.text.trim();

/**
 * Returns the state that a SearchField and its SearchLayers share. The caller
 * does not subscribe to it, so a keystroke does not render the screen.
 */
export default function useSearchStore(initialText = '') {
  const [searchStore] = useState(() => createSearchStore(initialText));
  return searchStore;
}
