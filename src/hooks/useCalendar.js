import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Returns the phone's { timeZone, today }. */
export function useCalendar() {
  return useStore(useAppContext().calendar.store);
}

export function useToday() {
  return useCalendar().today;
}
