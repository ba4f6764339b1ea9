import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './shared-file';

const folder = () => new Directory(Paths.cache, 'shared');

/** Offers the file in the system's share sheet, and resolves when that closes, used or not. */
export async function shareFile(shared: SharedFile) {
  folder().create({ idempotent: true });
  const file = new File(folder(), shared.name);
  if ('text' in shared) file.write(shared.text);
  else file.write(shared.base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: shared.type });
}

/** Not done when the sheet closes: on Android, the app that was chosen may read the file later. */
export function removeSharedFiles(): void {
  if (folder().exists) folder().delete();
}
