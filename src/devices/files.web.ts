import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type Files } from './files.types';

// Safari asks before it downloads, and reads the file only after the answer.
const DOWNLOAD_GRACE_MS = 300_000;

export const files: Files = {
  async save({ stem, extension }, text) {
    const href = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
    Object.assign(document.createElement('a'), { href, download: `${stem}.${extension}` }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return 'DOWNLOADED';
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
