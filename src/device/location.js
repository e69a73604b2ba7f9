import * as Location from 'expo-location';

function convertFix({ coords: { latitude, longitude }, timestamp }) {
  return { latitude, longitude, timestampMs: timestamp };
}

/** A fix is { latitude, longitude, timestampMs }. */
export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /** Rejects if location is off, and may never settle below deck. */
  async getCurrentFix() {
    // At sea only satellites give a position: a lower accuracy uses Wi-Fi and cells, and so does Android's dialog.
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    return convertFix(await Location.getCurrentPositionAsync(options));
  },

  /** Resolves with null if the phone has none. */
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && convertFix(position);
  },
};
