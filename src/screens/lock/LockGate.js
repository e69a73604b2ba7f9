import { StyleSheet, View } from 'react-native';

import { ConfirmationProvider } from '../../components/Confirmation';
import { AreOverlaysVisibleContext } from '../../components/Overlay';
import { IsContentCoveredContext, PrivacyCover } from '../../components/PrivacyCover';
import { useAppLock, useContentProtection } from '../../hooks/useAppLock';
import { LockScreen } from './LockScreen';

/** Draws the lock screen over children, which stay mounted so that their state and typed input survive. */
export function LockGate({ children }) {
  const { isLocked, isCovered } = useAppLock();
  useContentProtection();

  return (
    <View style={styles.fill}>
      <IsContentCoveredContext value={isCovered}>
        <AreOverlaysVisibleContext value={!isLocked}>
          <View collapsable={false} aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
            {children}
          </View>
        </AreOverlaysVisibleContext>
        <PrivacyCover />
      </IsContentCoveredContext>
      {isLocked && (
        <ConfirmationProvider>
          <LockScreen />
        </ConfirmationProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
