// uri is always a local file, which react-native-pdf reads in place and does not copy to its cache directory.
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const FIT_BOTH = 2;

/** One page that fills its parent and takes no touches. onLoad receives the page's { width, height }. */
export function PdfPage({ uri, pageIndex, onLoad, onError }) {
  return (
    <Pdf
      key={pageIndex}
      source={{ uri }}
      page={pageIndex + 1}
      singlePage
      fitPolicy={FIT_BOTH}
      spacing={0}
      renderActivityIndicator={() => null}
      onLoadComplete={(_pageCount, _path, size) => onLoad(size)}
      onError={onError}
      style={styles.pdf}
    />
  );
}

/** The whole file, with the platform's own scrolling and zoom. */
export function PdfViewer({ uri, pageIndex, onError }) {
  return (
    <Pdf
      source={{ uri }}
      page={pageIndex + 1}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      renderActivityIndicator={() => null}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
