import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

/** Replaces the whole app when it cannot be shown. */
export function FailureScreen({ title, message, onRetry }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const retry = useAction(async () => {
    await onRetry();
    return false;
  });

  return (
    <ScreenFrame>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={title}
          message={message}
          action={
            <Button icon="refresh" label={t('common.tryAgain')} isPending={retry.isPending} onPress={retry.run} />
          }
        />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
