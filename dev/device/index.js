import { createBackgroundTask } from './backgroundTask';
import { createEmitter } from './emitter';
import { createLocation } from './location';
import { createNotifications } from './notifications';
import { createSecurity } from './security';
import { createSharing } from './sharing';

function createAppState() {
  const emitter = createEmitter();
  let currentState = 'active';
  return {
    isForeground: () => currentState !== 'background',
    subscribe: emitter.subscribe,
    simulateChange(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}

function createNetwork(createWebSocket) {
  const emitter = createEmitter();
  return { createWebSocket, subscribe: emitter.subscribe, simulateChange: emitter.emit };
}

/**
 * The stand-ins that the preview and the tests share, in the shape of src/device/index.js. Members named simulate…
 * play the part of the phone or its user. The caller adds storage, and the capabilities that need a view.
 */
export function createStandInDevice({ createWebSocket }) {
  return {
    appState: createAppState(),
    backgroundTask: createBackgroundTask(),
    haptics: { signalSuccess() {}, signalFailure() {} },
    location: createLocation(),
    network: createNetwork(createWebSocket),
    notifications: createNotifications(),
    security: createSecurity(),
    sharing: createSharing(),
  };
}
