import { createFiles } from '../../dev/device/storage';
import { createMedia } from '../../tests/support/media';
import { JPEG_MIME, JPEG_SETTINGS, MAX_FILE_BYTES, MAX_PAGE_BYTES } from '../lib/documentFiles';
import { createFileStore } from '../offline/fileStore';
import { createOutbox } from '../offline/outbox';
import { WRITES } from '../offline/writes';
import { createUploadDrafts } from './uploadDrafts';

const TARGET = { type: 'passport' };
const PICKED_FILES = {
  photo: Buffer.alloc(1000),
  densePhoto: Buffer.alloc(MAX_PAGE_BYTES + 1),
  pdf: Buffer.from('%PDF-1.7'),
  largestPdf: Buffer.alloc(MAX_FILE_BYTES, '%PDF-'),
  oversizedPdf: Buffer.alloc(MAX_FILE_BYTES + 1, '%PDF-'),
  empty: Buffer.alloc(0),
  html: Buffer.from('<html>Log in</html>'),
};

function setUpDrafts() {
  const disk = new Map();
  const files = createFiles(disk, { readTemporaryFile: (uri) => PICKED_FILES[uri] });
  const media = createMedia();
  let lastId = 0;
  const createId = () => String((lastId += 1));
  const drafts = createFileStore({ files, directory: 'drafts' });
  const outbox = createOutbox({ files, directory: 'outbox', createId, writes: WRITES, isOnline: () => false });
  const uploadDrafts = createUploadDrafts({ device: { files, media, createId }, drafts, outbox, directory: 'pages' });

  function pickFiles(source, ...uris) {
    media.queueFiles(...uris);
    return uploadDrafts.pickPages(TARGET, source, {});
  }

  const getPages = () => drafts.get('documentUpload-passport').pages;
  return { disk, files, media, outbox, uploadDrafts, pickFiles, getPages };
}

test.each([
  ['oversizedPdf', 'file_too_large'],
  ['empty', 'file_empty'],
  ['html', 'unsupported_file_type'],
])('the file %s is refused as %s, and nothing is stored', async (uri, code) => {
  const { disk, media, pickFiles } = setUpDrafts();

  await expect(pickFiles('pdf', uri)).rejects.toMatchObject({ code });

  expect([...disk.keys(), ...media.temporaryUris]).toEqual([]);
});

test('a PDF of exactly the size limit is accepted', async () => {
  const { pickFiles, getPages } = setUpDrafts();

  await pickFiles('pdf', 'largestPdf');

  expect(getPages()).toMatchObject([{ sizeBytes: MAX_FILE_BYTES }]);
});

test('of six photos from a picker that ignores the limit, five are kept and the limit is named', async () => {
  const { pickFiles, getPages } = setUpDrafts();

  await expect(pickFiles('photos', ...Array(6).fill('photo'))).rejects.toMatchObject({ code: 'too_many_files' });

  expect(getPages()).toHaveLength(5);
});

test.each([
  ['camera', 'photo', 'pdf'],
  ['pdf', 'pdf', 'camera'],
])('after a file from %s, photos and a PDF cannot be mixed', async (firstSource, uri, secondSource) => {
  const { pickFiles } = setUpDrafts();
  await pickFiles(firstSource, uri);

  await expect(pickFiles(secondSource)).rejects.toMatchObject({ code: 'pdf_not_alone' });
});

test('a page over the byte limit is converted again at a lower quality', async () => {
  const { files, media, pickFiles, getPages } = setUpDrafts();
  media.convertImage = async (uri, settings) => ({
    uri: settings === JPEG_SETTINGS[0] ? uri : 'photo',
    mime: JPEG_MIME,
  });

  await pickFiles('camera', 'densePhoto');

  expect(getPages()).toMatchObject([{ sizeBytes: PICKED_FILES.photo.length }]);
  expect(await files.list('pages')).toHaveLength(1);
});

test('an unreadable photo does not lose the others', async () => {
  const { media, pickFiles, getPages } = setUpDrafts();
  media.convertImage = (uri) =>
    uri === 'html' ? Promise.reject(new Error()) : Promise.resolve({ uri, mime: JPEG_MIME });

  await expect(pickFiles('photos', 'html', 'photo')).rejects.toMatchObject({ code: 'image_unreadable' });

  expect(getPages()).toHaveLength(1);
});

test('the copies that the picker made are deleted', async () => {
  const { media, pickFiles } = setUpDrafts();

  await pickFiles('photos', 'photo');

  expect([...media.temporaryUris]).toEqual([]);
});

test('a cancelled picker leaves no draft', async () => {
  const { disk, pickFiles } = setUpDrafts();

  await pickFiles('camera');

  expect([...disk.keys()]).toEqual([]);
});

test('removing the last page leaves neither its file nor a draft', async () => {
  const { disk, uploadDrafts, pickFiles } = setUpDrafts();
  await pickFiles('camera', 'photo');

  await uploadDrafts.updatePages(TARGET, () => []);

  expect([...disk.keys()]).toEqual([]);
});

test('a file that a crash left behind is deleted, and a queued one is kept', async () => {
  const { files, outbox, uploadDrafts, pickFiles } = setUpDrafts();
  await pickFiles('camera', 'photo');
  await uploadDrafts.submit(TARGET, TARGET);
  await files.importFile('photo', 'pages/orphan.jpg');

  await uploadDrafts.removeObsoleteDrafts();

  expect((await files.list('pages')).map((name) => `pages/${name}`)).toEqual([
    outbox.getItems()[0].attachments[0].path,
  ]);
});

test('a draft that reached the outbox just before a crash is not offered again', async () => {
  const { files, outbox, uploadDrafts, pickFiles, getPages } = setUpDrafts();
  await pickFiles('camera', 'photo');
  await outbox.enqueue('uploadDocument', { uploadKey: 'key' }, { attachments: getPages() });

  await uploadDrafts.removeObsoleteDrafts();

  expect(await files.list('drafts')).toEqual([]);
});
