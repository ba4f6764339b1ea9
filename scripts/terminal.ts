import path from 'node:path';

/** Rewrites one status line, on a terminal only. An empty text clears it. */
export function showProgress(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
}

/** Keeps a file name or a message on one line, whatever it holds. */
export const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

export function complain(message: string): void {
  showProgress('');
  console.error(oneLine(message));
  process.exitCode = 1;
}

/** `npm run` moves to the project's root, but a path means the folder that it was typed in. */
export function typedPath(script: string, typed: string): string {
  const isRunByNpm = process.env.npm_lifecycle_event === script;
  return path.resolve(isRunByNpm ? (process.env.INIT_CWD ?? '') : '', typed);
}

export function numberOption(name: string, typed: string, min: number, max: number): number {
  const value = Number(typed);
  if (value >= min && value <= max) return value;
  throw new Error(`--${name} takes a number from ${min} to ${max}, not "${typed}"`);
}
