import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache subdirectory on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Also resolves when the user cancels. The file stays cached, as the target may read it later. */
async function shareFile({ name, content, mimeType }) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Resolves to null when the user cancels. */
async function pickFile() {
  // Storage providers report inconsistent MIME types for JSON, so the caller validates the content.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) {
    return null;
  }
  const file = new File(assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

async function deleteCachedFiles() {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) {
      directory.delete();
    }
  }
}

export const fileService = { shareFile, pickFile, deleteCachedFiles };
