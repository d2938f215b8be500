import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileService } from './fileService';

// jest-expo backs expo-file-system with that package's in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'backup.json', content: '{"name":"Творог"}', mimeType: 'application/json' };

function mockPickedFile(content) {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a file under its name and MIME type', async () => {
  await fileService.shareFile(BACKUP);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
    mimeType: 'application/json',
  });
});

test('writes the content to the shared file', async () => {
  await fileService.shareFile(BACKUP);

  expect(await getSharedFile().text()).toBe('{"name":"Творог"}');
});

test('overwrites an earlier export of the same name', async () => {
  await fileService.shareFile(BACKUP);

  await fileService.shareFile({ ...BACKUP, content: '{}' });

  expect(await getSharedFile().text()).toBe('{}');
});

test('a cancelled picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFile()).toBeNull();
});

test('reports the size of a picked file in bytes', async () => {
  mockPickedFile('Творог');

  expect(await fileService.pickFile()).toHaveProperty('sizeBytes', 12);
});

test('reads the text of a picked file', async () => {
  mockPickedFile('Творог');

  const { readText } = await fileService.pickFile();

  expect(await readText()).toBe('Творог');
});

test('deleteCachedFiles removes an exported file', async () => {
  await fileService.shareFile(BACKUP);

  await fileService.deleteCachedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('deleteCachedFiles removes the copy of a picked file', async () => {
  const file = mockPickedFile('{}');

  await fileService.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

test('deleteCachedFiles accepts an empty cache', async () => {
  await fileService.deleteCachedFiles();

  await expect(fileService.deleteCachedFiles()).resolves.toBeUndefined();
});
