import { Directory, File, Paths } from 'expo-file-system';

import { files } from './files';

// These run on the in-memory file system that expo-file-system supplies for Jest.
function createFile(content, ...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

const createStoredFile = (path, content) => createFile(content, Paths.document, 'seabag', path);

beforeEach(() => files.remove('user'));

test('a write creates its directories and replaces the earlier content', async () => {
  await files.writeText('user/drafts/form.json', 'first');
  await files.writeText('user/drafts/form.json', 'Ångström');

  expect(await files.readText('user/drafts/form.json')).toBe('Ångström');
  expect(await files.list('user/drafts')).toEqual(['form.json']);
});

test('a write interrupted before it was complete keeps the earlier content and frees its space', async () => {
  await files.writeText('user/form.json', 'earlier');
  createStoredFile('user/form.json.partial', 'lat');

  await files.list('user');

  expect(await files.readText('user/form.json')).toBe('earlier');
  expect(new Directory(Paths.document, 'seabag/user').list()).toHaveLength(1);
});

test('a write interrupted after it was complete is finished', async () => {
  createStoredFile('user/form.json.complete', 'later');

  expect(await files.list('user')).toEqual(['form.json']);
  expect(await files.readText('user/form.json')).toBe('later');
});

test('a read past the end returns the remaining bytes', async () => {
  await files.writeBytes('user/scan.pdf', new Uint8Array([1, 2, 3, 4, 5]));

  expect([...(await files.readBytes('user/scan.pdf', 3, 10))]).toEqual([4, 5]);
});

test('appending creates the file, then extends it', async () => {
  await files.appendBytes('user/scans/scan.download', new Uint8Array([1, 2]));
  await files.appendBytes('user/scans/scan.download', new Uint8Array([3]));

  expect([...(await files.readBytes('user/scans/scan.download', 0, 10))]).toEqual([1, 2, 3]);
});

test('a moved file has its size at the new path and size 0 at the old one', async () => {
  await files.writeText('user/scan.download', '12345');

  await files.move('user/scan.download', 'user/scan.pdf');

  expect([await files.getSize('user/scan.download'), await files.getSize('user/scan.pdf')]).toEqual([0, 5]);
});

test('a missing directory is empty', async () => {
  expect(await files.list('user/absent')).toEqual([]);
});

test.each(['user/outbox/item.json', 'user/outbox'])('removing %s deletes the file', async (path) => {
  await files.writeText('user/outbox/item.json', '{}');

  await files.remove(path);

  expect(await files.list('user/outbox')).toEqual([]);
});

test('an imported file leaves the cache directory', async () => {
  const { uri } = createFile('12345', Paths.cache, 'picked.jpg');

  expect(await files.importFile(uri, 'user/attachments/page.jpg')).toBe(5);
  expect(new File(uri).exists).toBe(false);
});
