import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders: string[] = [];
process.on('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** An empty folder outside the repository, removed when this process ends. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'workout-blocker-'));
  folders.push(folder);
  return folder;
}
