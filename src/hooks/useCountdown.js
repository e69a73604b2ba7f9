import { useEffect, useState } from 'react';

/** Returns [remainingSeconds, startCountdown]. It follows the clock, so time in the background counts. */
export function useCountdown(initialSeconds = 0) {
  const [{ endsAt, now }, setCountdown] = useState(() => createCountdown(initialSeconds));
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - now) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setCountdown((countdown) => ({ ...countdown, now: Date.now() })), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return [remainingSeconds, (seconds) => setCountdown(createCountdown(seconds))];
}

function createCountdown(seconds) {
  const now = Date.now();
  return { endsAt: now + seconds * 1000, now };
}
