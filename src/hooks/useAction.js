import { useRef, useState } from 'react';

import { useDevice } from './useAppContext';

/**
 * Wraps the asynchronous action of a button. run ignores a second tap, plays the success or failure haptic, and never
 * rejects. An action that resolves with false was cancelled, and plays none.
 */
export function useAction(action) {
  const { haptics } = useDevice();
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      if ((await action(...args)) !== false) {
        haptics.signalSuccess();
      }
      setState({ isPending: false, error: null });
    } catch (error) {
      haptics.signalFailure();
      setState({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
