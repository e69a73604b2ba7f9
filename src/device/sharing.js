import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { HOUR_MS } from '../lib/dates';
import { sanitizeFileName } from '../lib/fileNames';
import { files } from './files';

// On Android shareAsync can resolve before the receiving app has read the file, so a copy outlives the call. Each is
// in a directory named by its creation time, and is deleted by a later share or launch, or when the session ends.
const COPY_RETENTION_MS = HOUR_MS;
const A4_SIZE_POINTS = { width: 595, height: 842 };

const getCopiesDirectory = () => new Directory(Paths.cache, 'shared-copies');

function listCopyDirectories() {
  const directory = getCopiesDirectory();
  return directory.exists ? directory.list() : [];
}

async function removeExpiredCopies() {
  listCopyDirectories()
    .filter(({ name }) => Math.abs(Date.now() - Number(name)) > COPY_RETENTION_MS)
    .forEach((directory) => directory.delete());
}

async function prepareCopy(fileName) {
  await removeExpiredCopies();
  const directory = new Directory(getCopiesDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, sanitizeFileName(fileName));
}

/** Both share functions resolve when the share sheet closes; the system does not report whether the user cancelled. */
export const sharing = {
  /** path is a path of device.files. The receiver sees fileName, which includes the extension. */
  async shareFile(path, { mime, fileName }) {
    const copy = await prepareCopy(fileName);
    await new File(await files.getUri(path)).copy(copy);
    await shareAsync(copy.uri, { mimeType: mime });
  },

  async shareHtmlAsPdf(html, { fileName }) {
    const copy = await prepareCopy(fileName);
    // Without textZoom, Android applies the phone's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    await new File(uri).move(copy);
    await shareAsync(copy.uri, { mimeType: 'application/pdf' });
  },

  removeExpiredCopies,

  async removeAllCopies() {
    listCopyDirectories().forEach((directory) => directory.delete());
  },
};
