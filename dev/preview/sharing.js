import { createSharing } from '../device/sharing';

/** A browser has no share sheet: a file is downloaded, and a page opens in a tab from which it can be printed. */
export function createPreviewSharing(files) {
  return {
    ...createSharing(),
    async shareFile(path, { fileName }) {
      Object.assign(document.createElement('a'), { href: await files.getUri(path), download: fileName }).click();
    },
    async shareHtmlAsPdf(html) {
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
  };
}
