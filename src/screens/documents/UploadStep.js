import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useExtractionPolling } from '../../hooks/useDocumentUploads';
import { createStylesHook, space, useTheme } from '../../theme';
import { PaperIllustration } from './PaperIllustration';

const STEP_NUMBERS = [1, 2, 3];

/** Where an upload stands: sending, extracting, then the review. status is a key under documents.upload. */
export function UploadStep({ status, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const number = status === 'extracting' ? 2 : 1;
  const title = t(`documents.upload.${status}`);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <PaperIllustration />
        <View style={styles.steps}>
          {STEP_NUMBERS.map((stepNumber) => (
            <View key={stepNumber} style={[styles.step, stepNumber <= number && styles.reachedStep]} />
          ))}
        </View>
        <Text variant="overline" color="muted">
          {t('documents.upload.step', { number })}
        </Text>
        <Text variant="subtitle" role="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="secondary" style={styles.centered}>
          {t(`documents.upload.${status}Help`)}
        </Text>
      </View>
      {status === 'extracting' && <ActivityIndicator color={colors.accent} aria-label={title} />}
      {children}
    </View>
  );
}

export function ExtractionStep({ document }) {
  useExtractionPolling(document);
  return <UploadStep status="extracting" />;
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: space.xl, paddingTop: space.xxl },
  summary: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  centered: { textAlign: 'center' },
  steps: { flexDirection: 'row', gap: space.xs, marginTop: space.sm },
  step: { width: 32, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
}));
