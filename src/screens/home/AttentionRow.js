import { useTranslation } from 'react-i18next';

import { useContractWarningText } from '../../components/ContractWarning';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useWriteDescription } from '../../hooks/useWriteDescription';
import { getDocumentIcon, getDocumentName } from '../../lib/documents';
import { getHealthRecordIcon, getHealthRecordName } from '../../lib/health';

const DANGER_REASONS = ['refused', 'overdue', 'expired', 'rejected'];

/** Returns the { icon, title, screen, params } of an item's form, document or health record. */
function describeRecord({ reason, form, document, healthRecord, warning }, t) {
  if (form) {
    return { icon: 'create-outline', title: form.template.title, screen: 'Task', params: { formId: form.id } };
  }
  const record = document
    ? { icon: getDocumentIcon(document.type), title: getDocumentName(document, t) }
    : { icon: getHealthRecordIcon(healthRecord.kind), title: getHealthRecordName(healthRecord, t) };
  return reason === 'contract'
    ? { ...record, screen: 'Validity', params: { assignmentId: warning.assignmentId } }
    : {
        ...record,
        screen: reason === 'unconfirmed' ? 'DocumentReview' : 'Document',
        params: { documentId: document.id },
      };
}

function getSubtitle({ reason, date, outboxItem, document, hasReplacement }, { t, formatDate, formatError }) {
  switch (reason) {
    case 'refused':
      return formatError(outboxItem.refusal);
    case 'rejected':
      return document.rejectReason;
    case 'expired':
    case 'expiring':
      return hasReplacement ? t('home.renewalSent') : formatDate(date);
    default:
      return undefined;
  }
}

/** item is one of listAttentionItems. */
export function AttentionRow({ item }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openScreen = useOpenScreen();
  const describeWrite = useWriteDescription();
  const getWarningText = useContractWarningText();
  const { reason, dayCount, outboxItem, warning } = item;
  // The outbox offers both correcting and dismissing a refused write, also when its own screen is no longer permitted.
  const { icon, title, screen, params } = outboxItem
    ? { ...describeWrite(outboxItem), screen: 'Outbox', params: undefined }
    : describeRecord(item, t);
  const reasonKey = reason === 'expiring' && dayCount === 0 ? 'expiresToday' : reason;
  const text = reason === 'contract' ? getWarningText(warning) : t(`home.reasons.${reasonKey}`, { count: dayCount });

  return (
    <Row
      icon={icon}
      title={title}
      alert={{ tone: DANGER_REASONS.includes(reason) ? 'danger' : 'warning', text }}
      subtitle={getSubtitle(item, { t, ...formatters })}
      onPress={() => openScreen(screen, params)}
    >
      {warning && reason !== 'expired' && (
        <Text variant="small" color="secondary">
          {reason === 'contract'
            ? t(`validity.reasons.${warning.kind}`)
            : t('home.renewFor', { warningText: getWarningText(warning) })}
        </Text>
      )}
    </Row>
  );
}
