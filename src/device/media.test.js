import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { media } from './media';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const SETTINGS = { maxSide: 2000, quality: 0.7 };
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic', 'latin1');
// The first bytes that libwebp wrote for RGBA images.
const OPAQUE_WEBP_HEADER = Buffer.from('52494646ce0700005745425056503820c207000030', 'hex');
const OPAQUE_PROFILED_WEBP_HEADER = Buffer.from('52494646340a000057454250565038580a00000020', 'hex');
const TRANSPARENT_WEBP_HEADER = Buffer.from('52494646900a000057454250565038580a00000030', 'hex');

const createPngHeader = (colorType) =>
  Buffer.from(`${'\x89PNG'.padEnd(25)}${String.fromCharCode(colorType)}`, 'latin1');

/** The decoder gives uprightSize. Returns the options of each save, and the native objects not yet released. */
function mockImage({ header = HEIC_HEADER, webpHeader, uprightSize = { width: 3024, height: 4032 } } = {}) {
  const saves = [];
  const liveObjects = new Set();
  const trackObject = (object) => {
    liveObjects.add(object);
    return Object.assign(object, { release: () => liveObjects.delete(object) });
  };
  File.mockImplementation((uri) => ({
    open: () => ({ readBytes: () => (uri.endsWith('.webp') ? webpHeader : header), close() {} }),
  }));
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = uprightSize;
    const saveAsync = async (options) => {
      saves.push({ ...size, ...options });
      return { uri: `file:///cache/converted.${options.format}` };
    };
    return trackObject({
      resize(newSize) {
        size = newSize;
        return this;
      },
      renderAsync: async () => trackObject({ ...size, saveAsync }),
    });
  });
  return { saves, liveObjects };
}

test('HEIC bytes named .jpg become a JPEG whose upright long side is maxSide', async () => {
  const { saves } = mockImage();

  await media.convertImage('file:///cache/photo.jpg', SETTINGS);

  expect(saves).toEqual([{ width: 1500, height: 2000, format: 'jpeg', compress: 0.7 }]);
});

test('a small image is converted without being enlarged', async () => {
  const { saves } = mockImage({ header: createPngHeader(2), uprightSize: { width: 800, height: 600 } });

  await media.convertImage('file:///cache/scan.png', SETTINGS);

  expect(saves).toMatchObject([{ width: 800, height: 600, format: 'jpeg' }]);
});

test('a transparent PNG stays a PNG on Android, where a JPEG of it would be black', async () => {
  mockImage({ header: createPngHeader(6), webpHeader: TRANSPARENT_WEBP_HEADER });

  const { mime } = await media.convertImage('file:///cache/scan.png', SETTINGS);

  expect(mime).toBe(Platform.select({ android: 'image/png', ios: 'image/jpeg' }));
});

test.each([
  ['without', OPAQUE_WEBP_HEADER],
  ['with', OPAQUE_PROFILED_WEBP_HEADER],
])('an opaque PNG that has an alpha channel, %s a colour profile, becomes a JPEG', async (_description, webpHeader) => {
  mockImage({ header: createPngHeader(6), webpHeader });

  expect((await media.convertImage('file:///cache/screenshot.png', SETTINGS)).mime).toBe('image/jpeg');
});

test('a conversion releases its native bitmaps', async () => {
  const { liveObjects } = mockImage();

  await media.convertImage('file:///cache/photo.jpg', SETTINGS);

  expect(liveObjects.size).toBe(0);
});

test('a denied camera rejects with camera_denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(media.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('a photo that iCloud cannot deliver rejects with file_unavailable', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_FAILED_TO_READ_IMAGE' });

  await expect(media.pickPhotos(5)).rejects.toMatchObject({ code: 'file_unavailable' });
});

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await media.pickPdf()).toEqual([]);
});

test.each([
  [null, []],
  [{ code: 'ERR_FAILED', message: 'No result.' }, []],
  [{ canceled: false, assets: [{ uri: 'file:///cache/photo.jpg' }] }, [{ uri: 'file:///cache/photo.jpg' }]],
])('the pending result %j gives the files %j', async (result, expectedFiles) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await media.getPendingPhotos()).toEqual(expectedFiles);
});
