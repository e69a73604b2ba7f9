import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, TextButton } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useScanPack } from '../../hooks/useScans';
import { getDocumentIcon, getDocumentName } from '../../lib/documents';
import { space } from '../../theme';

const COLLAPSED_ROW_COUNT = 3;

function getSummary({ documents, storedDocuments }, t) {
  if (documents.length === 0) {
    return t('documents.pack.empty');
  }
  if (storedDocuments.length === 0) {
    return t('documents.pack.help', { count: documents.length });
  }
  return storedDocuments.length === documents.length
    ? t('documents.pack.complete')
    : t('documents.pack.progress', { stored: storedDocuments.length, total: documents.length });
}

/** Downloads the scans of the verified documents, then lists them, the passport first. */
export function ScanDownloadCard() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const pack = useScanPack();
  const [isExpanded, setIsExpanded] = useState(false);
  const { documents, storedDocuments, isDownloading } = pack;

  if (!documents) {
    return null;
  }
  const isMissingAny = storedDocuments.length < documents.length;
  return (
    <RowGroup>
      <View>
        <Row
          icon={isMissingAny || documents.length === 0 ? 'cloud-download-outline' : 'cloud-done-outline'}
          title={t('documents.pack.title')}
          subtitle={isDownloading && !isOnline ? t('documents.scan.interrupted') : getSummary(pack, t)}
          trailing={isDownloading && <TextButton label={t('documents.scan.stop')} onPress={pack.stop} />}
        >
          {isDownloading && <ProgressBar label={t('documents.scan.downloading')} fraction={pack.fraction} />}
        </Row>
        {isMissingAny && !isDownloading && (
          <View style={styles.action}>
            <ErrorCallout error={pack.error} />
            <Button
              variant="secondary"
              icon="download-outline"
              label={t('documents.scan.download', { size: formatBytes(pack.missingBytes) })}
              onPress={pack.download}
            />
          </View>
        )}
      </View>
      {storedDocuments.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((document) => (
        <Row
          key={document.id}
          icon={getDocumentIcon(document.type)}
          title={getDocumentName(document, t)}
          subtitle={[document.extracted.number, document.archivedAt && t('documents.status.archived')]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => openScreen('DocumentScan', { documentId: document.id })}
        />
      ))}
      {storedDocuments.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={
            isExpanded ? t('documents.pack.showFewer') : t('documents.pack.showAll', { total: storedDocuments.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { gap: space.sm, paddingHorizontal: 14, paddingBottom: 14 },
});
