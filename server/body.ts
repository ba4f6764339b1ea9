import type { HonoRequest } from 'hono';

import { ApiError } from '@/types/api';

/**
 * A sender cut off in mid-stream never sees the refusal, so this much is read and dropped first. Hono's
 * `bodyLimit` stops reading, which on Node breaks that connection under this request or the next.
 */
const DISCARD_BYTES = 64 * 1024 * 1024;

/** Null if it is over the limit. */
async function readText(request: HonoRequest, maxBytes: number): Promise<string | null> {
  const declared = request.header('Content-Length');
  if (declared !== undefined) return Number(declared) > maxBytes ? null : request.text();

  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of request.raw.body ?? []) {
    bytes += chunk.length;
    if (bytes <= maxBytes) chunks.push(chunk);
    if (bytes > DISCARD_BYTES) break;
  }
  return bytes > maxBytes ? null : Buffer.concat(chunks).toString();
}

/** No body reads as `{}`. The content type is not asked for, so that a plain `curl -d` works. */
export async function readJson(request: HonoRequest, maxKib: number): Promise<unknown> {
  try {
    const text = await readText(request, maxKib * 1024);
    if (text !== null) return text.trim() === '' ? {} : (JSON.parse(text) as unknown);
  } catch {
    throw new ApiError('invalid', 'The body is not valid JSON.');
  }
  throw new ApiError('too_large', `The body is over the limit of ${maxKib} KiB.`);
}
