import { fitWithin, JPEG_MIME, PDF_MIME } from '../../src/lib/documentFiles';

function chooseFiles({ accept, multiple = false }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.onchange = () =>
      resolve([...input.files].map((file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function PdfFrame({ uri, pageIndex }) {
  const source = `${uri}#page=${pageIndex + 1}&toolbar=0&navpanes=0&view=FitH`;
  return <iframe key={source} title="PDF" src={source} style={{ width: '100%', height: '100%', border: 0 }} />;
}

/** The browser's file chooser stands in for the three pickers, and its PDF viewer for the native one. */
export const media = {
  PdfPage: PdfFrame,
  PdfViewer: PdfFrame,
  takePhoto: () => chooseFiles({ accept: 'image/*' }),
  pickPhotos: (maxCount) => chooseFiles({ accept: 'image/*', multiple: maxCount > 1 }),
  pickPdf: () => chooseFiles({ accept: PDF_MIME }),
  getPendingPhotos: async () => [],
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  async convertImage(uri, { maxSide, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = fitWithin(bitmap, maxSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: JPEG_MIME, quality })), mime: JPEG_MIME };
  },
};
