import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  FileError,
  fitWithin,
  isPngWithAlpha,
  isWebpWithAlpha,
  JPEG_MIME,
  PDF_MIME,
  PNG_MIME,
} from '../lib/documentFiles';
import { PdfPage, PdfViewer } from './pdfViews';

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const IMAGE_HEADER_BYTES = 4096;

/** A cancelled picker has no assets, and neither has the error that getPendingResultAsync can resolve with. */
async function readAssets(pickerResult, errorCode) {
  try {
    return (await pickerResult)?.assets ?? [];
  } catch (error) {
    throw new FileError(errorCode, error);
  }
}

function readHeader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(IMAGE_HEADER_BYTES);
  } finally {
    handle.close();
  }
}

/** A decoded photo takes 48 MB of native memory, which the garbage collector does not see. */
async function withRenderedImage(context, processImage) {
  let image;
  try {
    image = await context.renderAsync();
    return await processImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function deleteTemporaryFile(uri) {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** A screenshot has an alpha channel but is opaque. libwebp writes the channel only if a pixel is transparent. */
async function hasTransparentPixel(image) {
  const { uri } = await image.saveAsync({ format: SaveFormat.WEBP, compress: 0 });
  const header = readHeader(uri);
  await deleteTemporaryFile(uri);
  return isWebpWithAlpha(header);
}

async function saveImage(image, { hasAlphaChannel, quality }) {
  // Android's JPEG encoder turns transparent pixels black, which hides black text. The server puts a PNG on white.
  const isPng = Platform.OS === 'android' && hasAlphaChannel && (await hasTransparentPixel(image));
  const { uri } = await image.saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality });
  return { uri, mime: isPng ? PNG_MIME : JPEG_MIME };
}

/** Each picker resolves with a list of temporary files { uri, name? }, empty if cancelled, or rejects with FileError. */
export const media = {
  PdfPage,
  PdfViewer,

  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      throw new FileError('camera_denied');
    }
    return readAssets(ImagePicker.launchCameraAsync(IMAGE_OPTIONS), 'camera_unavailable');
  },

  /** The system's photo picker needs no permission. */
  pickPhotos: (maxCount) =>
    readAssets(
      ImagePicker.launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
      'file_unavailable',
    ),

  /** What the camera or the photo picker returned after Android had killed the app. */
  getPendingPhotos: () => readAssets(ImagePicker.getPendingResultAsync(), 'file_unavailable'),

  pickPdf: () => readAssets(getDocumentAsync({ type: PDF_MIME, copyToCacheDirectory: true }), 'file_unavailable'),

  /** Resolves with a new temporary file { uri, mime }: upright, without metadata, and at most maxSide pixels long. */
  async convertImage(uri, { maxSide, quality }) {
    const hasAlphaChannel = isPngWithAlpha(readHeader(uri));
    // Decoding applies the EXIF orientation, so the size to fit is known only afterwards.
    return withRenderedImage(ImageManipulator.manipulate(uri), (image) =>
      withRenderedImage(ImageManipulator.manipulate(image).resize(fitWithin(image, maxSide)), (resizedImage) =>
        saveImage(resizedImage, { hasAlphaChannel, quality }),
      ),
    );
  },

  deleteTemporaryFile,
};
