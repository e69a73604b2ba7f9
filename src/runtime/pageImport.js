import {
  checkPdf,
  FILE_EXTENSIONS,
  FileError,
  JPEG_MIME,
  JPEG_SETTINGS,
  MAX_PAGE_BYTES,
  PDF_HEADER_BYTES,
  PDF_MIME,
} from '../lib/documentFiles';

/** Each function turns a picker's temporary file into an attachment { path, mime, sizeBytes } in directory. */
export function createPageImporter({ media, files, createId, directory }) {
  async function importFile(uri, mime) {
    const path = `${directory}/${createId()}.${FILE_EXTENSIONS[mime]}`;
    return { path, mime, sizeBytes: await files.importFile(uri, path) };
  }

  return {
    async importImage({ uri }) {
      for (const settings of JPEG_SETTINGS) {
        const image = await media.convertImage(uri, settings).catch((error) => {
          throw new FileError('image_unreadable', error);
        });
        const page = await importFile(image.uri, image.mime);
        if (page.sizeBytes <= MAX_PAGE_BYTES || page.mime !== JPEG_MIME || settings === JPEG_SETTINGS.at(-1)) {
          return page;
        }
        await files.remove(page.path);
      }
    },

    async importPdf({ uri, name }) {
      const page = await importFile(uri, PDF_MIME);
      const header = page.sizeBytes > 0 ? await files.readBytes(page.path, 0, PDF_HEADER_BYTES) : [];
      checkPdf({ sizeBytes: page.sizeBytes, header });
      return { ...page, name };
    },
  };
}
