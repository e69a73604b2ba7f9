const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const PDF_MIME = 'application/pdf';
export const FILE_EXTENSIONS = { [JPEG_MIME]: 'jpg', [PNG_MIME]: 'png', [PDF_MIME]: 'pdf' };

// These two mirror server/documents/limits.py.
export const MAX_PAGE_COUNT = 5;
export const MAX_FILE_BYTES = 15 * MEGABYTE;

/** Above this size, a PDF is sent in chunks, an upload can be held, and a scan is downloaded only on request. */
export const LARGE_TRANSFER_BYTES = MEGABYTE;
export const PDF_HEADER_BYTES = KILOBYTE;
export const MAX_PAGE_BYTES = 390 * KILOBYTE;

/** Tried in order until a page fits MAX_PAGE_BYTES. Quality drops first, because small print needs the pixels. */
export const JPEG_SETTINGS = [
  { maxSide: 2000, quality: 0.7 },
  { maxSide: 2000, quality: 0.5 },
  { maxSide: 2000, quality: 0.3 },
  { maxSide: 1600, quality: 0.25 },
];

/** code is a key under errors in the translations. */
export class FileError extends Error {
  constructor(code, cause) {
    super(`The file cannot be added: code=${code}.`, { cause });
    this.name = 'FileError';
    this.code = code;
  }
}

export function isPdf(file) {
  return file?.mime === PDF_MIME;
}

export function sumSizeBytes(files) {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Never enlarges. */
export function fitWithin({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Throws unless a file from source ('camera', 'photos' or 'pdf') can be added to pages. */
export function checkCapacity(pages, source) {
  if (pages.some(isPdf) || (source === 'pdf' && pages.length > 0)) {
    throw new FileError('pdf_not_alone');
  }
  if (pages.length >= MAX_PAGE_COUNT) {
    throw new FileError('too_many_files');
  }
}

/** Throws for what the server would refuse only after the bytes are spent. header is the file's first bytes. */
export function checkPdf({ sizeBytes, header }) {
  if (sizeBytes === 0) {
    throw new FileError('file_empty');
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new FileError('file_too_large');
  }
  if (!String.fromCharCode(...header).includes('%PDF-')) {
    throw new FileError('unsupported_file_type');
  }
}

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 4;

/** header is the file's first bytes. */
export function isPngWithAlpha(header) {
  const text = String.fromCharCode(...header);
  return (
    text.startsWith('\x89PNG') && (Boolean(header[PNG_COLOR_TYPE_OFFSET] & PNG_ALPHA_FLAG) || text.includes('tRNS'))
  );
}

const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

/** header is the first bytes of a lossy WebP file, which has flags only in its extended format, VP8X. */
export function isWebpWithAlpha(header) {
  const isExtended = String.fromCharCode(...header.slice(8, 16)) === 'WEBPVP8X';
  return isExtended && Boolean(header[WEBP_FLAGS_OFFSET] & WEBP_ALPHA_FLAG);
}

/** Returns the pages with the one at path swapped with its predecessor. */
export function movePageEarlier(pages, path) {
  const index = pages.findIndex((page) => page.path === path);
  return index < 1 ? pages : [...pages.slice(0, index - 1), pages[index], pages[index - 1], ...pages.slice(index + 1)];
}

/** Returns "PDF" or "2 pages". */
export function describeContent({ mime, fileCount }, t) {
  return mime === PDF_MIME ? t('documents.pdf') : t('documents.pageCount', { count: fileCount });
}
