const TANJUNG_PRIOK_ANCHORAGE = { latitude: -6.0583, longitude: 106.8867 };

export function createLocation() {
  let isGranted = false;
  let isPromptAccepted = true;
  let getCurrentFix = async () => ({ ...TANJUNG_PRIOK_ANCHORAGE, timestampMs: Date.now() });
  let lastKnownFix = null;

  return {
    hasPermission: async () => isGranted,
    async requestPermission() {
      isGranted = isPromptAccepted;
      return isGranted;
    },
    getCurrentFix: () => getCurrentFix(),
    getLastKnownFix: async () => lastKnownFix,

    simulatePermission(status) {
      isPromptAccepted = status === 'granted';
      isGranted = isPromptAccepted;
    },
    /** handler replaces getCurrentFix, so it can resolve, reject or never settle. */
    simulateCurrentFix(handler) {
      getCurrentFix = handler;
    },
    simulateLastKnownFix(fix) {
      lastKnownFix = fix;
    },
  };
}
