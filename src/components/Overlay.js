import { createContext, useContext } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PrivacyCover } from './PrivacyCover';

/** False while the app is locked: a native modal is drawn above every view, the lock screen included. */
export const AreOverlaysVisibleContext = createContext(true);

/** The one native modal. Render it only while it is open. onClose also handles Android's back button. */
export function Overlay({ label, onClose, children }) {
  const isVisible = useContext(AreOverlaysVisibleContext);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* iOS keeps rendering a hidden modal until it has faded out, above the lock screen. */}
      {isVisible && children}
      <PrivacyCover />
    </Modal>
  );
}
