import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useConnection';
import { useDocument } from '../../hooks/useDocuments';
import { useUpload } from '../../hooks/useDocumentUploads';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { OutboxItemCard } from '../outbox/OutboxItemCard';
import { useUploadProgress } from './UploadRow';
import { ExtractionStep, UploadStep } from './UploadStep';

function SendingStep({ item }) {
  return (
    <UploadStep status={useUploadProgress(item).status}>
      <OutboxItemCard item={item} isOnOwnScreen />
    </UploadStep>
  );
}

/** Follows one upload from the outbox through extraction, then gives way to the review. */
export function DocumentUploadScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { uploadKey } = route.params;
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const { item, documentId } = useUpload(uploadKey);
  const { query, document } = useDocument(documentId);
  const isRead = useIsFocused() && Boolean(document) && document.status !== 'extracting';

  useEffect(() => {
    if (isRead) {
      navigation.replace('DocumentReview', { documentId });
    }
  }, [navigation, isRead, documentId]);

  function renderStep() {
    if (document || (documentId && !query.data)) {
      return <ExtractionStep document={document} />;
    }
    return item ? (
      <SendingStep item={item} />
    ) : (
      <EmptyState icon="trash-outline" title={t('documents.upload.gone')} message={t('documents.upload.goneHelp')} />
    );
  }

  return (
    <Screen
      hasBanner={!isOnline}
      footer={
        item?.status === 'refused' ? (
          <Button
            label={t('documents.upload.correct')}
            onPress={() => navigation.replace('AddDocument', { uploadKey })}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('documents.upload.backToList')}
            onPress={() => openScreen('Documents')}
          />
        )
      }
    >
      {renderStep()}
    </Screen>
  );
}
