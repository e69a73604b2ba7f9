import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { HOUR_MS } from '../lib/dates';
import { sharing } from './sharing';

const mockFileUris = new Set();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const joinSegments = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');

  class File {
    constructor(...segments) {
      this.uri = joinSegments(segments);
    }
    async copy(destination) {
      if (!mockFileUris.has(this.uri)) {
        throw new Error(`No file has uri=${this.uri}.`);
      }
      mockFileUris.add(destination.uri);
    }
    async move(destination) {
      await this.copy(destination);
      mockFileUris.delete(this.uri);
    }
  }

  class Directory {
    constructor(...segments) {
      this.uri = joinSegments(segments);
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return this.listFileUris().length > 0;
    }
    listFileUris() {
      return [...mockFileUris].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      return this.listFileUris().map((uri) => new Directory(this, uri.slice(this.uri.length + 1).split('/')[0]));
    }
    create() {}
    delete() {
      this.listFileUris().forEach((uri) => mockFileUris.delete(uri));
    }
  }

  return { File, Directory, Paths: { cache: 'file:///cache', document: 'file:///documents' } };
});

const SCAN_URI = 'file:///documents/seabag/scan';
const COPY_URI = 'file:///cache/shared-copies/1000/Passport.jpg';
const shareScan = () => sharing.shareFile('scan', { mime: 'image/jpeg', fileName: 'Passport.jpg' });

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  mockFileUris.clear();
  mockFileUris.add(SCAN_URI);
});

afterEach(() => jest.useRealTimers());

test('a file is shared as a copy with the given name', async () => {
  await shareScan();

  expect(shareAsync).toHaveBeenLastCalledWith(COPY_URI, { mimeType: 'image/jpeg' });
});

test.each([
  ['kept for an hour, so that the receiver can still read it', HOUR_MS, [SCAN_URI, COPY_URI]],
  ['deleted after an hour', HOUR_MS + 1, [SCAN_URI]],
])('a copy is %s', async (_description, elapsedMs, expectedUris) => {
  await shareScan();
  jest.advanceTimersByTime(elapsedMs);

  await sharing.removeExpiredCopies();

  expect([...mockFileUris]).toEqual(expectedUris);
});

test('removeAllCopies deletes a new copy and keeps the original', async () => {
  await shareScan();

  await sharing.removeAllCopies();

  expect([...mockFileUris]).toEqual([SCAN_URI]);
});

test('a printed PDF leaves no file in the print directory', async () => {
  printToFileAsync.mockImplementation(async () => {
    mockFileUris.add('file:///cache/Print/1.pdf');
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });

  await sharing.shareHtmlAsPdf('<p>Record</p>', { fileName: 'Record.pdf' });

  expect([...mockFileUris]).toEqual([SCAN_URI, 'file:///cache/shared-copies/1000/Record.pdf']);
});
