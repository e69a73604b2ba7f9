import NetInfo from '@react-native-community/netinfo';

import { getBaseUrl } from '../api/client';
import { PING_PATH } from '../services/session';

export function createNetwork({ apiUrl }) {
  // NetInfo's probe would poll Google every minute on a metered link. The app probes /ping itself, only while offline.
  NetInfo.configure({ reachabilityUrl: getBaseUrl(apiUrl) + PING_PATH, reachabilityShouldRun: () => false });

  return {
    /** listener receives whether the phone has any network interface up. */
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    createWebSocket: (url) => new WebSocket(url),
  };
}
