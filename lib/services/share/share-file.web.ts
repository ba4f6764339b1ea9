import type { SharedFile } from './shared-file';

/** Safari reads the address only once the member has agreed to the download. */
const KEEP_MS = 60_000;

/** Downloads the file. */
export async function shareFile(shared: SharedFile) {
  const content =
    'text' in shared ? shared.text : Uint8Array.from(atob(shared.base64), (byte) => byte.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([content], { type: shared.type }));
  Object.assign(document.createElement('a'), { href, download: shared.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

/** A download leaves no copy with the app. */
export function removeSharedFiles(): void {}
