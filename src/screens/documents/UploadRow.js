import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/Progress';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSentBytes } from '../../hooks/useOutbox';
import { describeContent, sumSizeBytes } from '../../lib/documentFiles';
import { getDocumentIcon } from '../../lib/documents';
import { getAcknowledgedBytes } from '../../offline/outboxItems';

const STATUS_TONES = { sending: 'info', paused: 'warning', refused: 'danger' };

/** Returns the item's status, which is 'sending' during an attempt, and the fraction of its bytes that was sent. */
export function useUploadProgress(item) {
  const sentBytes = useSentBytes(item.id);
  return {
    status: item.status === 'waiting' && sentBytes !== undefined ? 'sending' : item.status,
    fraction: Math.min(1, (sentBytes ?? getAcknowledgedBytes(item)) / sumSizeBytes(item.attachments)),
  };
}

export function UploadRow({ item }) {
  const { t } = useTranslation();
  const { formatBytes, formatError } = useFormatters();
  const openScreen = useOpenScreen();
  const { status, fraction } = useUploadProgress(item);
  const { payload, attachments } = item;
  const title = payload.title || t('documents.row.newUpload');
  const content = describeContent({ mime: attachments[0].mime, fileCount: attachments.length }, t);
  const subtitle =
    status === 'sending'
      ? t('documents.row.sending', { content, percent: Math.floor(100 * fraction) })
      : `${content} · ${formatBytes(sumSizeBytes(attachments))}`;

  return (
    <Row
      icon={getDocumentIcon(payload.type)}
      title={title}
      {...(status === 'refused' ? { alert: { text: formatError(item.refusal), tone: 'danger' } } : { subtitle })}
      chip={<Chip label={t(`documents.status.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => openScreen('DocumentUpload', { uploadKey: payload.uploadKey })}
    >
      {status !== 'refused' && (status === 'sending' || fraction > 0) && (
        <ProgressBar label={title} fraction={fraction} />
      )}
    </Row>
  );
}

export function DraftRow({ draft }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Row
      icon={getDocumentIcon(draft.type)}
      title={draft.title || t('documents.row.newUpload')}
      subtitle={t('documents.row.draft')}
      chip={<Chip label={t('documents.status.draft')} />}
      onPress={() => openScreen('AddDocument', draft.target)}
    />
  );
}
