import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Callout, ErrorCallout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { ContractWarning } from '../../components/ContractWarning';
import { DismissWriteButton } from '../../components/DismissWriteButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { WriteStatus } from '../../components/WriteStatus';
import { useContractWarnings } from '../../hooks/useContractWarnings';
import { useDocument } from '../../hooks/useDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useIsScanStored } from '../../hooks/useScans';
import { describeContent } from '../../lib/documentFiles';
import { DocumentPlaceholder } from './DocumentPlaceholder';
import { DocumentSummary } from './DocumentSummary';
import { ScanPreview } from './ScanPreview';
import { useDocumentRemoval } from './useDocumentRemoval';

const MAIN_ACTIONS = {
  extracting: { labelKey: 'documents.review.title', icon: 'create-outline', isReview: true },
  review_needed: { labelKey: 'documents.review.title', icon: 'create-outline', isReview: true },
  rejected: { labelKey: 'documents.detail.uploadAgain', icon: 'camera-outline' },
  verified: { labelKey: 'documents.detail.renew', icon: 'sync-outline' },
};

function StatusNotice({ document: { status, write, archivedAt, rejectReason } }) {
  const { t } = useTranslation();

  if (write) {
    return (
      <WriteStatus item={write}>
        {write.status === 'refused' && status !== 'review_needed' && <DismissWriteButton item={write} />}
      </WriteStatus>
    );
  }
  if (archivedAt) {
    return <Callout tone="neutral" icon="archive-outline" message={t('documents.detail.archived')} />;
  }
  if (status === 'rejected') {
    return <Callout tone="danger" title={t('documents.detail.rejected')} message={rejectReason} />;
  }
  return status === 'submitted' && <Callout icon="hourglass-outline" message={t('documents.detail.submitted')} />;
}

/** Shows the first page only if it is on the phone: opening a document's details spends no data. */
function ScanSection({ document, onOpen }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const isStored = useIsScanStored(document);
  const fileCount = document.fileKeys.length;

  if (fileCount === 0) {
    return <Callout tone="neutral" icon="image-outline" message={t('documents.scan.none')} />;
  }
  const content = describeContent({ mime: document.mime, fileCount }, t);
  return (
    <RowGroup>
      {isStored && <ScanPreview document={document} style={styles.preview} />}
      <Row
        icon={isStored ? 'expand-outline' : 'cloud-download-outline'}
        title={t('documents.scan.view')}
        subtitle={`${content} · ${isStored ? t('documents.scan.onPhone') : formatBytes(document.sizeBytes)}`}
        onPress={onOpen}
      />
    </RowGroup>
  );
}

function DocumentDetails({ query, document, navigation }) {
  const { t } = useTranslation();
  const removal = useDocumentRemoval(document);
  const contractWarning = useContractWarnings()[document.id];
  const { id: documentId, type, status, archivedAt } = document;
  const renewal = query.data.find((other) => other.replacesId === documentId && !other.archivedAt);
  const unsentRenewal = useOutboxItems('uploadDocument').find(({ payload }) => payload.replacesId === documentId);
  const hasRenewal = !archivedAt && Boolean(renewal ?? unsentRenewal);
  const mainAction = !archivedAt && !hasRenewal && MAIN_ACTIONS[status];

  function openRenewal() {
    if (renewal) {
      navigation.push('Document', { documentId: renewal.id });
    } else {
      navigation.push('DocumentUpload', { uploadKey: unsentRenewal.payload.uploadKey });
    }
  }

  function runMainAction() {
    if (mainAction.isReview) {
      navigation.navigate('DocumentReview', { documentId });
    } else {
      navigation.navigate('AddDocument', { type, replacesId: documentId });
    }
  }

  return (
    <Screen
      onRefresh={query.refetch}
      footer={mainAction && <Button icon={mainAction.icon} label={t(mainAction.labelKey)} onPress={runMainAction} />}
    >
      <StatusNotice document={document} />
      {hasRenewal && (
        <Callout
          icon="sync-outline"
          title={t(renewal ? 'documents.detail.hasRenewal' : 'documents.detail.hasUnsentRenewal')}
          onPress={openRenewal}
        />
      )}
      <ContractWarning warning={contractWarning} />
      <DocumentSummary document={document} />
      <ScanSection document={document} onOpen={() => navigation.navigate('DocumentScan', { documentId })} />
      <ErrorCallout error={removal.error} />
      {!(archivedAt && status === 'verified') && (
        <Button variant="secondary" icon={removal.icon} label={removal.label} onPress={removal.run} />
      )}
    </Screen>
  );
}

export function DocumentScreen({ route, navigation }) {
  const { query, document } = useDocument(route.params.documentId);
  return document ? (
    <DocumentDetails query={query} document={document} navigation={navigation} />
  ) : (
    <DocumentPlaceholder query={query} />
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderWidth: 0, borderRadius: 0 },
});
