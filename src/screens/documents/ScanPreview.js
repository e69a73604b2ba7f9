import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useScanFile } from '../../hooks/useScans';
import { isPdf } from '../../lib/documentFiles';
import { createStylesHook, radius } from '../../theme';
import { PageView } from './PageView';
import { ScanPlaceholder } from './ScanPlaceholder';

/** A page of a document that has files, zoomed to region if there is one. Pressing it opens the scan. */
export function ScanPreview({ document, pageIndex = 0, region, hasPlaceholder = true, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const file = useScanFile(document, isPdf(document) ? 0 : pageIndex);

  if (!file.path && !hasPlaceholder) {
    return null;
  }
  return (
    <View style={[styles.frame, style]}>
      {file.path ? (
        <Touchable
          label={t('documents.review.enlarge')}
          onPress={() => openScreen('DocumentScan', { documentId: document.id, pageIndex })}
          style={StyleSheet.absoluteFill}
        >
          <PageView key={file.path} path={file.path} isPdf={isPdf(document)} pageIndex={pageIndex} region={region} />
        </Touchable>
      ) : (
        <ScanPlaceholder file={file} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
