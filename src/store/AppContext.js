import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

/** Holds `{store, adapters}`. */
export const AppContext = createContext(null);

export function useAppStore(selector) {
  return useStore(useContext(AppContext).store, selector);
}

export function useAdapters() {
  return useContext(AppContext).adapters;
}
