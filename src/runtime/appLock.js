import { createStore } from 'zustand/vanilla';

import { isLockDue } from '../lib/lockTimeout';
import { createStoredValue } from './storedValue';

// An app that is killed in the foreground gets no event, so the time of last use is stored at this interval.
const HEARTBEAT_INTERVAL_MS = 30_000;

/**
 * The store holds { isLocked, isCovered }. Content is covered from the moment that the app stops being active until
 * the lock has been decided on its return, so neither the app switcher nor the first frame shows it.
 */
export function createAppLock({ device, sessionStore }) {
  const { appState, keyValueStore, security } = device;
  const store = createStore(() => ({ isLocked: false, isCovered: false }));
  // null while the app is locked, so that the next launch is locked too.
  const storedLastUse = createStoredValue(keyValueStore, 'lastUsedAt');
  // { wallMs, monotonicMs? } of the last use, or null while the app is in use.
  let absence = null;
  let currentState = 'active';
  let subscriptions = [];
  let heartbeatTimer;

  const hasPasscode = () => security.hasPasscode().catch(() => true);

  function saveLastUse(timestampMs) {
    storedLastUse.write(timestampMs).catch((error) => console.warn(`lastUsedAt was not stored: ${error.message}`));
  }

  function recordUse() {
    if (!absence && !store.getState().isLocked) {
      saveLastUse(Date.now());
    }
  }

  function beginAbsence() {
    recordUse();
    absence ??= { wallMs: Date.now(), monotonicMs: performance.now() };
  }

  async function lockIfDue() {
    const checkedAbsence = absence;
    const isDue =
      checkedAbsence &&
      isLockDue({
        wallElapsedMs: Date.now() - checkedAbsence.wallMs,
        monotonicElapsedMs:
          checkedAbsence.monotonicMs === undefined ? 0 : performance.now() - checkedAbsence.monotonicMs,
      });
    if (isDue && (await hasPasscode()) && absence === checkedAbsence) {
      store.setState({ isLocked: true });
      saveLastUse(null);
    }
  }

  function releaseLock() {
    absence = null;
    store.setState({ isLocked: false });
    // Android's credential screen can report success before the app is back in the foreground.
    if (currentState === 'background') {
      beginAbsence();
    } else {
      recordUse();
    }
  }

  async function handleStateChange(state) {
    currentState = state;
    if (state !== 'active') {
      store.setState({ isCovered: true });
      if (state === 'background') {
        beginAbsence();
      }
      return;
    }
    await lockIfDue();
    if (currentState === 'active') {
      absence = null;
      recordUse();
      store.setState({ isCovered: false });
    }
  }

  return {
    store,
    lockIfDue,

    /** Decides the lock from the stored time of last use; without one, the app is locked. */
    async start() {
      absence = { wallMs: (await storedLastUse.read().catch(() => null)) ?? 0 };
      subscriptions = [
        appState.subscribe(handleStateChange),
        // Signing in proves more than the passcode does, and the sign-in screen holds nothing to protect.
        sessionStore.subscribe((session, previousSession) => {
          if (session.status === 'signedOut' || previousSession.status === 'signedOut') {
            releaseLock();
          }
        }),
      ];
      heartbeatTimer = setInterval(recordUse, HEARTBEAT_INTERVAL_MS);
      await handleStateChange(appState.isForeground() ? 'active' : 'background');
      await lockIfDue();
    },

    /** Shows the phone's prompt with labels { promptMessage, cancelLabel }. Resolves with its outcome. */
    async unlock(labels) {
      const outcome = (await hasPasscode()) ? await security.authenticate(labels).catch(() => 'failed') : 'success';
      if (outcome === 'success') {
        releaseLock();
      }
      return outcome;
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(heartbeatTimer);
    },
  };
}
