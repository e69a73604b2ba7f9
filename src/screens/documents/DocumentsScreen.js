import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useContractWarnings } from '../../hooks/useContractWarnings';
import { useDocuments } from '../../hooks/useDocuments';
import { useUnsentUploads } from '../../hooks/useDocumentUploads';
import { useFlag } from '../../hooks/useUser';
import { getDocumentTypeName, groupByType } from '../../lib/documents';
import { DocumentRow } from './DocumentRow';
import { PaperIllustration } from './PaperIllustration';
import { DraftRow, UploadRow } from './UploadRow';

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDocuments();
  const uploads = useUnsentUploads();
  const contractWarnings = useContractWarnings();
  const hasAssignment = useFlag('joining');

  const records = (query.data ?? []).map((document) => ({ id: document.id, type: document.type, document }));
  const currentRecords = records.filter(({ document }) => !document.archivedAt);
  const warningCount = currentRecords.filter(({ id }) => contractWarnings[id]).length;
  const sections = [
    { label: t('documents.drafts'), items: uploads.filter(({ type }) => !type) },
    ...groupByType([...uploads.filter(({ type }) => type), ...currentRecords]).map(({ type, items }) => ({
      label: getDocumentTypeName(type, t),
      items,
    })),
    { label: t('documents.archive'), items: records.filter(({ document }) => document.archivedAt) },
  ];
  const addDocument = () => navigation.navigate('AddDocument');
  const openValidity = () => navigation.navigate('Validity');

  function renderRecord({ document, item, draft }) {
    if (document) {
      return <DocumentRow document={document} contractWarning={contractWarnings[document.id]} />;
    }
    return item ? <UploadRow item={item} /> : <DraftRow draft={draft} />;
  }

  return (
    <QueryList
      // What is only on this phone is shown even if the list has never loaded.
      query={uploads.length > 0 ? { ...query, data: records } : query}
      heading={{
        overline:
          currentRecords.length > 0 ? t('documents.count', { count: currentRecords.length }) : t('documents.overline'),
        title: t('documents.title'),
        action: <IconButton icon="add" variant="primary" label={t('documents.add')} onPress={addDocument} />,
      }}
      header={
        warningCount > 0 && (
          <Callout tone="warning" title={t('documents.warningCount', { count: warningCount })} onPress={openValidity} />
        )
      }
      isGrouped
      sections={sections}
      renderItem={renderRecord}
      listFooter={
        hasAssignment && warningCount === 0 && currentRecords.length > 0 ? (
          <RowGroup>
            <Row
              icon="calendar-outline"
              title={t('documents.validity')}
              subtitle={t('documents.validityHelp')}
              onPress={openValidity}
            />
          </RowGroup>
        ) : null
      }
      emptyState={
        <EmptyState
          illustration={<PaperIllustration />}
          title={t('documents.empty')}
          message={t('documents.emptyHelp')}
          action={<Button icon="camera-outline" label={t('documents.add')} onPress={addDocument} />}
        />
      }
    />
  );
}
