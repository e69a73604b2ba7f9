import path from 'node:path';

import { View } from 'react-native';

import { FileError, JPEG_MIME } from '../../src/lib/documentFiles';

/** Returns the path of a file in dev/samples. */
export function getSamplePath(fileName) {
  return path.join(__dirname, '../../dev/samples', fileName);
}

function PdfView({ uri }) {
  return <View testID="pdf" accessibilityValue={{ text: uri }} />;
}

/**
 * Pickers that return files of this machine, unconverted. Call queueFiles(...paths) before pressing Camera, Photos or
 * PDF; with nothing queued, the picker is cancelled. temporaryUris lists the picked files not yet deleted.
 */
export function createMedia() {
  const queuedResults = [];
  const temporaryUris = new Set();
  let pendingPaths = [];

  function createTemporaryFiles(paths) {
    paths.forEach((uri) => temporaryUris.add(uri));
    return paths.map((uri) => ({ uri, name: path.basename(uri) }));
  }

  const pickFiles = async () => createTemporaryFiles((await queuedResults.shift()?.()) ?? []);

  return {
    PdfPage: PdfView,
    PdfViewer: PdfView,
    takePhoto: pickFiles,
    pickPhotos: pickFiles,
    pickPdf: pickFiles,
    getPendingPhotos: async () => createTemporaryFiles(pendingPaths.splice(0)),
    convertImage: async (uri) => ({ uri, mime: JPEG_MIME }),
    deleteTemporaryFile: async (uri) => void temporaryUris.delete(uri),

    temporaryUris,
    isPickerOpen: () => pendingPaths.length > 0,
    queueFiles: (...paths) => queuedResults.push(() => paths),
    /** code is that of a FileError, such as camera_denied or file_unavailable. */
    queueFailure: (code) => queuedResults.push(() => Promise.reject(new FileError(code))),
    /** The next picker never returns, as when Android kills the app; the next launch finds the files pending. */
    queueProcessDeath: (...paths) =>
      queuedResults.push(() => {
        pendingPaths = paths;
        return new Promise(() => {});
      }),
  };
}
