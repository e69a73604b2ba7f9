// A cold start of the satellite receiver, with no network to assist it, takes about this long.
export const FIX_TIMEOUT_MS = 30_000;

function waitForCurrentFix(location) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .getCurrentFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** location is device.location. Resolves with { fix }, current or else last known, or { failure: 'denied' | 'unavailable' }. */
export async function acquireFix(location, { canPrompt }) {
  try {
    const isPermitted = (await location.hasPermission()) || (canPrompt && (await location.requestPermission()));
    if (!isPermitted) {
      return { failure: 'denied' };
    }
  } catch {
    return { failure: 'unavailable' };
  }
  const fix = (await waitForCurrentFix(location)) ?? (await location.getLastKnownFix().catch(() => null));
  return fix ? { fix } : { failure: 'unavailable' };
}
