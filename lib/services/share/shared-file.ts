/** `name` includes the extension, which is all that iOS reads the file's type from. */
export type SharedFile =
  | { name: string; type: 'application/json' | 'text/csv'; text: string }
  | { name: string; type: 'image/png'; base64: string };
