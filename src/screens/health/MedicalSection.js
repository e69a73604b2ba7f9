import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { PartPlaceholder } from '../../components/PartPlaceholder';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useDocuments } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectMedicalCertificate } from '../../lib/health';
import { HealthRecordRow } from './HealthRecordRow';

const UPLOAD_REASON_CODES = { submitted: 'awaiting_verification', review_needed: 'needs_confirmation' };

export function MedicalSection({ healthRecords, warnings }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const documentsQuery = useDocuments();
  const { record, document, upload } = selectMedicalCertificate({
    healthRecords,
    documents: documentsQuery.data ?? [],
  });
  const uploadReasonCode = UPLOAD_REASON_CODES[upload?.status];

  if (!record && !documentsQuery.data) {
    return <PartPlaceholder query={documentsQuery} />;
  }
  return (
    <Section label={t('health.sections.medical_exam')}>
      <RowGroup>
        {record && <HealthRecordRow record={record} warning={warnings[record.id]} />}
        {document && (
          <HealthRecordRow
            record={{ kind: 'medical_exam', title: t('health.certificate'), validUntil: document.extracted.expiryDate }}
            warning={warnings[document.id]}
            onPress={() => openScreen('Document', { documentId: document.id })}
          />
        )}
        {upload && (
          <Row
            icon="cloud-upload-outline"
            title={t('health.newUpload')}
            subtitle={uploadReasonCode && t(`health.reasons.${uploadReasonCode}`)}
            chip={<Chip tone="info" label={t('health.states.waiting')} />}
            onPress={() => openScreen('Document', { documentId: upload.id })}
          />
        )}
        {!(record || document || upload) && (
          <Row
            icon="medkit-outline"
            title={t('health.noCertificate')}
            subtitle={t('health.noCertificateHelp')}
            onPress={() => openScreen('AddDocument', { type: 'medical' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
