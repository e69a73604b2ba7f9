import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { WriteStatus } from '../../components/WriteStatus';
import { useDocumentReview } from '../../hooks/useDocumentReview';
import { useDocument } from '../../hooks/useDocuments';
import { DocumentPlaceholder } from './DocumentPlaceholder';
import { DocumentScreen } from './DocumentScreen';
import { ReviewExcerpt, ReviewForm } from './ReviewForm';
import { ExtractionStep } from './UploadStep';
import { useDocumentRemoval } from './useDocumentRemoval';

function Review({ document, navigation }) {
  const { t } = useTranslation();
  const [activeName, setActiveName] = useState(null);
  const removal = useDocumentRemoval(document);
  const { form, confirmation, error } = useDocumentReview(document, {
    onConfirmed: () => navigation.popTo('Document', { documentId: document.id }),
  });

  return (
    <Screen
      footer={
        <>
          <ReviewExcerpt document={document} activeName={activeName} />
          <ErrorCallout error={error ?? removal.error} />
          <Button label={t('documents.review.confirm')} isPending={confirmation.isPending} onPress={confirmation.run} />
        </>
      }
    >
      <WriteStatus item={document.write} />
      <ReviewForm {...{ document, form, activeName, setActiveName }} />
      <TextButton label={t('documents.review.delete')} color="danger" onPress={removal.run} />
    </Screen>
  );
}

export function DocumentReviewScreen({ route, navigation }) {
  const { query, document } = useDocument(route.params.documentId);

  if (!document) {
    return <DocumentPlaceholder query={query} />;
  }
  if (document.status === 'extracting') {
    return (
      <Screen onRefresh={query.refetch}>
        <ExtractionStep document={document} />
      </Screen>
    );
  }
  return document.status === 'review_needed' ? (
    <Review key={document.id} document={document} navigation={navigation} />
  ) : (
    <DocumentScreen route={route} navigation={navigation} />
  );
}
