import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Files } from './files.types';
import { shareFile } from './shareSheet';

export const files: Files = {
  async save(name, text) {
    await shareFile(name, (file) => {
      file.create();
      return file.write(text);
    });
    return 'OFFERED';
  },

  async pick() {
    // Mail and chat apps often change a file's type, so any file can be picked and its content decides.
    const { assets } = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
