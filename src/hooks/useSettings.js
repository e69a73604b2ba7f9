import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Returns [settings, updateSettings]. */
export function useSettings() {
  const { store, update } = useAppContext().settings;
  return [useStore(store), update];
}
