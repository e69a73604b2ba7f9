import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useContractWarningText } from '../../components/ContractWarning';
import { Row } from '../../components/Row';
import { useToday } from '../../hooks/useCalendar';
import { useExtractionPolling } from '../../hooks/useDocumentUploads';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getDisplayedStatus, getDocumentIcon, getDocumentName } from '../../lib/documents';
import { getExpiry, isCurrentDocument } from '../../lib/expiry';

export function DocumentStatusChip({ document }) {
  const { t } = useTranslation();
  const { key, tone } = getDisplayedStatus(document, useToday());
  return <Chip label={t(`documents.status.${key}`)} tone={tone} />;
}

/** Returns a Row's { alert, subtitle } for the document's expiry. */
export function useExpiryText(document) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { expiryDate } = document.extracted;
  const { state, remainingDayCount: count } = getExpiry(expiryDate, useToday());

  if (!expiryDate) {
    return { subtitle: document.neverExpires ? t('documents.fields.neverExpires') : undefined };
  }
  const date = formatDate(expiryDate);
  if (!isCurrentDocument(document) || state === 'valid') {
    return { subtitle: t(state === 'expired' ? 'documents.row.expiredOn' : 'documents.row.expires', { date }) };
  }
  if (state === 'expired') {
    return { alert: { text: t('documents.row.expiredOn', { date }), tone: 'danger' } };
  }
  const text = count === 0 ? t('documents.row.expiresToday') : t('documents.row.daysLeft', { count });
  return { alert: { text, tone: 'warning' }, subtitle: date };
}

function useSecondLine(document, contractWarning) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const getWarningText = useContractWarningText();
  const expiryText = useExpiryText(document);
  const { status, write, archivedAt, rejectReason } = document;

  if (write?.status === 'refused') {
    return { alert: { text: formatError(write.refusal), tone: 'danger' } };
  }
  if (archivedAt) {
    return expiryText;
  }
  if (status === 'rejected') {
    return { alert: { text: rejectReason ?? t('documents.detail.rejected'), tone: 'danger' } };
  }
  if (status === 'extracting' || status === 'review_needed') {
    return { subtitle: t(status === 'extracting' ? 'documents.upload.extracting' : 'documents.row.review') };
  }
  return contractWarning && !expiryText.alert
    ? { ...expiryText, alert: { text: getWarningText(contractWarning), tone: 'warning' } }
    : expiryText;
}

export function DocumentRow({ document, contractWarning }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id: documentId, type, title, status, archivedAt, extracted } = document;
  // Under its type's label a document is told apart by its number; the archive has no such labels.
  const showsNumber = !title && !archivedAt && Boolean(extracted.number);
  const isUnreviewed = !archivedAt && (status === 'extracting' || status === 'review_needed');
  useExtractionPolling(document);

  return (
    <Row
      icon={getDocumentIcon(type)}
      title={showsNumber ? extracted.number : getDocumentName(document, t)}
      titleVariant={showsNumber ? 'mono' : 'bodyStrong'}
      {...useSecondLine(document, contractWarning)}
      chip={<DocumentStatusChip document={document} />}
      onPress={() => openScreen(isUnreviewed ? 'DocumentReview' : 'Document', { documentId })}
    />
  );
}
