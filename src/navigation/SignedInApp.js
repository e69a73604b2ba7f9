import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';

import { ConfirmationProvider } from '../components/Confirmation';
import { UserScopeContext } from '../hooks/useAppContext';
import { LockGate } from '../screens/lock/LockGate';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

export function SignedInApp({ scope, navigationRef }) {
  const { isDark } = useTheme();
  return (
    <UserScopeContext value={scope}>
      <QueryClientProvider client={scope.cache.queryClient}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <LockGate>
          <ConfirmationProvider>
            <RootNavigator navigationRef={navigationRef} />
          </ConfirmationProvider>
        </LockGate>
      </QueryClientProvider>
    </UserScopeContext>
  );
}
