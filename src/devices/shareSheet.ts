import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type FileName } from './files.types';

/** The file stays in the cache afterward, since on Android the receiving app may read it after the sheet has closed. */
export async function shareFile({ stem, extension }: FileName, fill: (file: File) => unknown): Promise<void> {
  const file = new File(Paths.cache, `${stem}.${extension}`);
  if (file.exists) file.delete();
  await fill(file);
  await shareAsync(file.uri, { ...FILE_TYPES[extension], dialogTitle: stem });
}
