import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from './shared-file';

/** Offers the file in the system's share sheet, and resolves when that closes, used or not. */
export async function shareFile(shared: SharedFile) {
  const file = new File(Paths.cache, shared.name);
  if ('text' in shared) file.write(shared.text);
  else file.write(shared.base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: shared.type });
}
