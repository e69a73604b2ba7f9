import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { ErrorCallout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useAppContext';
import { useDocument } from '../../hooks/useDocuments';
import { useFileUri, useScanFile } from '../../hooks/useScans';
import { FILE_EXTENSIONS, isPdf } from '../../lib/documentFiles';
import { getDocumentName } from '../../lib/documents';
import { createStylesHook, space } from '../../theme';
import { DocumentPlaceholder } from './DocumentPlaceholder';
import { ScanPlaceholder, UnreadableScan } from './ScanPlaceholder';
import { ZoomableImage } from './ZoomableImage';

function StoredFile({ path, document, pageIndex }) {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice().media;
  const uri = useFileUri(path);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const onError = () => setIsUnreadable(true);

  if (isUnreadable) {
    return <UnreadableScan />;
  }
  if (!uri) {
    return null;
  }
  return isPdf(document) ? (
    <PdfViewer uri={uri} pageIndex={pageIndex} onError={onError} />
  ) : (
    <ZoomableImage uri={uri} label={t('documents.page', { number: pageIndex + 1 })} onError={onError} />
  );
}

function Scan({ document, initialPageIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDevice();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const fileCount = document.fileKeys.length;
  const fileIndex = Math.min(pageIndex, fileCount - 1);
  const file = useScanFile(document, fileIndex);
  const name = getDocumentName(document, t);
  const hasPages = fileCount > 1;

  const share = useAction(async () => {
    const fileName = `${name}${hasPages ? ` ${fileIndex + 1}` : ''}.${FILE_EXTENSIONS[document.mime]}`;
    await sharing.shareFile(file.path, { mime: document.mime, fileName });
    return false;
  });

  return (
    <ScreenFrame
      footer={
        <>
          <ErrorCallout error={share.error} />
          <Button
            icon="share-outline"
            label={t(hasPages ? 'documents.scan.sharePage' : 'documents.scan.share')}
            isDisabled={!file.path}
            isPending={share.isPending}
            onPress={share.run}
          />
        </>
      }
    >
      <View style={styles.bar}>
        {hasPages && (
          <IconButton
            icon="chevron-back"
            label={t('documents.scan.previous')}
            isDisabled={fileIndex === 0}
            onPress={() => setPageIndex(fileIndex - 1)}
          />
        )}
        <View style={styles.barText}>
          <Text variant="bodyStrong" role="heading" numberOfLines={2} style={styles.centered}>
            {name}
          </Text>
          {hasPages && (
            <Text variant="small" color="secondary" style={styles.centered}>
              {t('documents.pageOf', { number: fileIndex + 1, total: fileCount })}
            </Text>
          )}
        </View>
        {hasPages && (
          <IconButton
            icon="chevron-forward"
            label={t('documents.scan.next')}
            isDisabled={fileIndex === fileCount - 1}
            onPress={() => setPageIndex(fileIndex + 1)}
          />
        )}
      </View>
      <View style={styles.stage}>
        {file.path ? (
          <StoredFile
            key={file.path}
            path={file.path}
            document={document}
            pageIndex={isPdf(document) ? pageIndex : fileIndex}
          />
        ) : (
          <ScanPlaceholder file={file} />
        )}
      </View>
    </ScreenFrame>
  );
}

export function DocumentScanScreen({ route }) {
  const { t } = useTranslation();
  const { documentId, pageIndex = 0 } = route.params;
  const { query, document } = useDocument(documentId);

  if (!document) {
    return <DocumentPlaceholder query={query} />;
  }
  return document.fileKeys.length > 0 ? (
    <Scan key={documentId} document={document} initialPageIndex={pageIndex} />
  ) : (
    <Screen>
      <EmptyState icon="image-outline" title={t('documents.scan.none')} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  barText: { flex: 1 },
  centered: { textAlign: 'center' },
  stage: { flex: 1, backgroundColor: colors.inset },
}));
