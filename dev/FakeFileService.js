export default class FakeFileService {
  /** `{ name, content, mimeType }` of each file handed to the share sheet. */
  sharedFiles = [];
  /** Names of the shared files that `deleteCachedFiles` has not removed. */
  cachedFileNames = [];
  /** null cancels the picker. */
  nextPickedText = null;
  /** null reports the UTF-8 size of `nextPickedText`. */
  nextPickedSizeBytes = null;

  shareFile = async ({ name, content, mimeType }) => {
    this.sharedFiles.push({ name, content, mimeType });
    this.cachedFileNames.push(name);
  };

  pickFile = async () => {
    const text = this.nextPickedText;
    if (text === null) {
      return null;
    }
    return {
      sizeBytes: this.nextPickedSizeBytes ?? new TextEncoder().encode(text).length,
      readText: async () => text,
    };
  };

  deleteCachedFiles = async () => {
    this.cachedFileNames = [];
  };
}
