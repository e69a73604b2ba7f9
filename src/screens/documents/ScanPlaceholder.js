import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { space } from '../../theme';

function Notice({ icon, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={28} color="secondary" />
      <Text variant="small" color="secondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function UnreadableScan() {
  const { t } = useTranslation();
  return <Notice icon="alert-circle-outline" message={t('documents.scan.unreadable')} />;
}

/** Shown in place of a file that is not on the phone. file is the result of useScanFile. */
export function ScanPlaceholder({ file }) {
  const { t } = useTranslation();
  const { formatBytes, formatError } = useFormatters();
  const isOnline = useIsOnline();

  return file.isDownloading ? (
    <Notice
      icon="cloud-download-outline"
      message={t(isOnline ? 'documents.scan.downloading' : 'documents.scan.interrupted')}
    >
      <View style={styles.progress}>
        <ProgressBar label={t('documents.scan.downloading')} fraction={file.fraction} />
      </View>
      {file.isLarge && <TextButton label={t('documents.scan.stop')} onPress={file.stop} />}
    </Notice>
  ) : (
    <Notice icon="cloud-outline" message={file.error ? formatError(file.error) : t('documents.scan.notOnPhone')}>
      <TextButton
        label={t('documents.scan.download', { size: formatBytes(file.missingBytes) })}
        onPress={file.download}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.md },
  message: { textAlign: 'center' },
  progress: { width: '70%' },
});
