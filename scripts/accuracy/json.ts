import { existsSync, readFileSync } from 'node:fs';

import { z } from 'zod';

/** Throws one line that names the file and its first fault. */
export function readJson<Value>(file: string, schema: z.ZodType<Value>): Value {
  if (!existsSync(file)) throw new Error(`${file}: no such file`);
  try {
    // Unlike `readFileSync`'s own decoding, this drops the byte-order mark that Windows editors add.
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    throw new Error(`${file}: ${issue ? `${issue.message} at [${issue.path.join('.')}]` : 'not JSON'}`);
  }
}
