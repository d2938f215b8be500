async function shareFile({ name, content, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

/** The browser keeps no copy of a downloaded or picked file. */
async function deleteCachedFiles() {}

export const browserFileService = { shareFile, pickFile, deleteCachedFiles };
