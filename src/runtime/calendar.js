import { createStore } from 'zustand/vanilla';

import { DATE_FORMAT, MINUTE_MS } from '../lib/dates';
import { getPhoneWallTime } from '../lib/timeZones';

/** Keeps { timeZone, today } current. Both change while the app runs: at midnight, and when the ship's clock moves. */
export function createCalendar({ locale, appState }) {
  function readCalendar() {
    const timeZone = locale.getTimeZone();
    return { timeZone, today: getPhoneWallTime(timeZone, Date.now()).format(DATE_FORMAT) };
  }

  const store = createStore(readCalendar);
  let timer;
  let unsubscribe;

  function updateCalendar() {
    const calendar = readCalendar();
    if (calendar.timeZone !== store.getState().timeZone || calendar.today !== store.getState().today) {
      store.setState(calendar);
    }
    clearTimeout(timer);
    timer = setTimeout(updateCalendar, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  return {
    store,
    start() {
      updateCalendar();
      unsubscribe = appState.subscribe(updateCalendar);
    },
    stop() {
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
